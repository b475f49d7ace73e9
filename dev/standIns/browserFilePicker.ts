import type { FilePicker } from '../../src/services/device';

export const browserFilePicker: FilePicker = {
  async pickFile() {
    const input = document.createElement('input');
    input.type = 'file';
    await new Promise((resolve) => {
      input.onchange = resolve;
      input.oncancel = resolve;
      input.click();
    });

    const file = input.files?.[0];
    if (!file) return null;
    return {
      name: file.name,
      byteCount: file.size,
      readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    };
  },
};

import { setStringAsync } from 'expo-clipboard';
import type { Sharing } from '../../src/services/device';
import type { MemoryMediaStore } from './memoryMediaStore';

/** Sharing a file downloads it, and sharing text copies it to the clipboard. */
export function createBrowserSharing(mediaStore: MemoryMediaStore): Sharing {
  return {
    async shareFile(uri, mimeType) {
      const { fileName, bytes } = mediaStore.getFileByUri(uri);
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
      link.download = fileName;
      link.click();
      URL.revokeObjectURL(link.href);
    },
    shareText: copyText,
    copyText,
    async openUrl(url) {
      window.open(url, '_blank', 'noopener');
    },
  };
}

async function copyText(text: string): Promise<void> {
  await setStringAsync(text);
}

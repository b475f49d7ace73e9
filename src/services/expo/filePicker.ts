import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import type { FilePicker } from '../device';
import { consumeTemporaryFile } from './temporaryFile';

export const filePicker: FilePicker = {
  async pickFile() {
    // No `type` filter: Android providers report a CSV file under many different MIME types.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (!asset) return null;

    let content: Promise<Uint8Array> | undefined;
    return {
      name: asset.name,
      // `asset.size` is absent when the provider does not report it.
      byteCount: new File(asset.uri).size,
      readBytes: () => (content ??= consumeTemporaryFile(asset.uri)),
    };
  },
};

import { Directory, File, Paths } from 'expo-file-system';
import type { MediaStore } from '../device';

// File names contain user text. These characters are path syntax or are invalid in a Java URI.
const RESERVED_CHARACTERS = /^\.+|[\\/:*?"<>|[\]^{}`]/g;

export const mediaStore: MediaStore = {
  async put(fileName, content) {
    const file = getFile(fileName);
    // The system may purge the cache directory at any time.
    file.create({ intermediates: true, overwrite: true });
    file.write(content);
    return file.uri;
  },
  async get(fileName) {
    const file = getFile(fileName);
    return file.exists ? file.bytes() : null;
  },
  async remove(fileName) {
    deleteIfExists(getFile(fileName));
  },
  async clear() {
    deleteIfExists(getDirectory());
  },
};

function getDirectory(): Directory {
  return new Directory(Paths.cache, 'media');
}

function getFile(fileName: string): File {
  return new File(getDirectory(), fileName.replace(RESERVED_CHARACTERS, '-'));
}

function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import type { FileStorage } from './types';

export function resolveFile(path: string): File {
  return new File(Paths.document, path);
}

export const fileStorage: FileStorage = {
  async readText(path) {
    const file = resolveFile(path);
    return file.exists ? file.text() : null;
  },

  async write(path, content) {
    const destination = resolveFile(path);
    destination.parentDirectory.create({ intermediates: true, idempotent: true });
    // In the cache directory, the system reclaims what an interrupted write leaves.
    const temporaryFile = new File(Paths.cache, `${randomUUID()}.tmp`);
    temporaryFile.write(content);
    await temporaryFile.move(destination, { overwrite: true });
  },

  async exists(path) {
    return resolveFile(path).exists;
  },

  async remove(path) {
    const uri = Paths.join(Paths.document, path);
    const { exists, isDirectory } = Paths.info(uri);
    if (!exists) return;
    const entry = isDirectory ? new Directory(uri) : new File(uri);
    entry.delete();
  },

  async listFileNames(path) {
    const directory = new Directory(Paths.document, path);
    if (!directory.exists) return [];
    return directory
      .list()
      .filter((entry) => entry instanceof File)
      .map((file) => file.name);
  },
};

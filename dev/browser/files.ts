import { del, delMany, get, keys, set } from 'idb-keyval';

import type { DocumentService, FileStorage, PickedFile } from '@/services/device/types';

async function listPaths(directory: string): Promise<string[]> {
  return (await keys<string>()).filter((path) => path.startsWith(`${directory}/`));
}

/** Keeps files in IndexedDB, by path. */
export const browserFiles: FileStorage = {
  readText: async (path) => (await get<string>(path)) ?? null,
  write: (path, content) => set(path, content),
  exists: async (path) => (await get(path)) !== undefined,

  async remove(path) {
    await del(path);
    await delMany(await listPaths(path));
  },

  async listFileNames(directory) {
    const paths = await listPaths(directory);
    return paths
      .map((path) => path.slice(directory.length + 1))
      .filter((name) => !name.includes('/'));
  },
};

async function downloadFile(path: string, mimeType: string): Promise<void> {
  const content = await get<BlobPart>(path);
  if (content === undefined) throw new Error(`No file at ${path}`);
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = path.slice(path.lastIndexOf('/') + 1);
  link.click();
}

function pickFile(): Promise<PickedFile | null> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const file = input.files?.[0];
      resolve(file ? { name: file.name, sizeBytes: file.size, content: file } : null);
    };
    input.click();
  });
}

/** Opening and sharing both download the file. */
export const browserDocuments: DocumentService = {
  openPdf: (path) => downloadFile(path, 'application/pdf'),
  shareFile: downloadFile,
  pickFile,
};

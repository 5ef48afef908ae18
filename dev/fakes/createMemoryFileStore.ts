import { randomUUID } from 'node:crypto';

import { detectFileType } from '../../functions/src/files/detectFileType';
import type { FileStore, StoredFile } from '../../functions/src/files/fileStore';

interface MemoryFileStore extends FileStore {
  files: Map<string, StoredFile>;
}

export function createMemoryFileStore(): MemoryFileStore {
  const files = new Map<string, StoredFile>();
  const permanentUrls = new Set<string>();
  return {
    files,
    async put(file) {
      const url = randomUUID();
      files.set(url, { ...file, mimeType: detectFileType(file.content) });
      return url;
    },
    get: async (url) => files.get(url) ?? null,
    delete: async (url) => void files.delete(url),
    async setTemporary(url, isTemporary) {
      if (isTemporary) permanentUrls.delete(url);
      else permanentUrls.add(url);
    },
    listTemporary: async ({ uploadedBy, uploadedBefore, limit }) =>
      [...files]
        .filter(([url, file]) => !permanentUrls.has(url) && file.uploadedBy === uploadedBy)
        .filter(([, file]) => file.uploadedAt < uploadedBefore)
        .sort(([, first], [, second]) => first.uploadedAt - second.uploadedAt)
        .slice(0, limit)
        .map(([url]) => url),
  };
}

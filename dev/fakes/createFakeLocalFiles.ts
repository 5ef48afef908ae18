import type { LocalFile, LocalFiles } from '@/ports/files';

import { createFakeFile } from './createFakeFile';

export interface FakeLocalFiles extends LocalFiles {
  storedFiles: Map<string, LocalFile>;
  sharedFiles: { file: LocalFile; displayName: string }[];
  downloadedFiles: { file: LocalFile; displayName: string }[];
  sharedTexts: string[];
  renderedHtml: string[];
}

export function createFakeLocalFiles(): FakeLocalFiles {
  const files: FakeLocalFiles = {
    storedFiles: new Map(),
    sharedFiles: [],
    downloadedFiles: [],
    sharedTexts: [],
    renderedHtml: [],
    async writeFile(content) {
      if (!/^[\w.-]+$/.test(content.name)) throw new RangeError(`name ${content.name} is unsafe`);
      const file = createFakeFile(content);
      files.storedFiles.set(file.name, file);
      return file;
    },
    findFile: async (name) => files.storedFiles.get(name) ?? null,
    deleteFile: async (name) => void files.storedFiles.delete(name),
    deleteAllFiles: async () => files.storedFiles.clear(),
    readBase64: async ({ uri }) => uri.slice(uri.indexOf(',') + 1),
    async renderPdf(html) {
      files.renderedHtml.push(html);
      return createFakeFile({
        name: 'print.pdf',
        mimeType: 'application/pdf',
        base64: btoa('%PDF-'),
      });
    },
    shareFile: async (file, displayName) => void files.sharedFiles.push({ file, displayName }),
    shareText: async (text) => void files.sharedTexts.push(text),
    async downloadFile(file, displayName) {
      files.downloadedFiles.push({ file, displayName });
      return true;
    },
  };
  return files;
}

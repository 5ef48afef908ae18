import type { FilePicker, LocalFile, LocalFiles } from '@/ports/files';

interface FileContent {
  name: string;
  mimeType: string;
  base64: string;
}

export interface FakeLocalFiles extends LocalFiles {
  storedFiles: Map<string, LocalFile>;
  sharedFiles: { file: LocalFile; displayName: string }[];
  downloadedFiles: { file: LocalFile; displayName: string }[];
  sharedTexts: string[];
  renderedHtml: string[];
}

export interface FakeFilePicker extends FilePicker {
  /** The files that the next pick returns. With none, the pick is cancelled. */
  setNextFiles: (files: FileContent[]) => void;
}

/** A fake file keeps its content in a data URI. */
function createFakeFile({ name, mimeType, base64 }: FileContent): LocalFile {
  return {
    name,
    mimeType,
    sizeBytes: atob(base64).length,
    uri: `data:${mimeType};base64,${base64}`,
  };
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

export function createFakeFilePicker(): FakeFilePicker {
  let nextFiles: LocalFile[] = [];
  const pickFiles = async (): Promise<LocalFile[]> => nextFiles.splice(0);
  const pickPhoto = async (): Promise<LocalFile | null> => (await pickFiles())[0] ?? null;
  return {
    pickFiles,
    pickPhoto,
    takePhoto: pickPhoto,
    setNextFiles(files) {
      nextFiles = files.map(createFakeFile);
    },
  };
}

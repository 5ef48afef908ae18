import type { FilePicker, LocalFile, LocalFiles } from '@/ports/files';

import type { FakeLocalFiles } from '../fakes/createFakeLocalFiles';

function readBrowserFile(file: File): Promise<LocalFile> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () =>
      resolve({
        uri: String(reader.result),
        name: file.name,
        mimeType: file.type,
        sizeBytes: file.size,
      });
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(file);
  });
}

const pickFiles: FilePicker['pickFiles'] = ({ mimeTypes, multiple }) =>
  new Promise((resolve) => {
    const input = document.createElement('input');
    Object.assign(input, { type: 'file', accept: mimeTypes.join(','), multiple });
    input.onchange = () => resolve(Promise.all(Array.from(input.files ?? [], readBrowserFile)));
    input.oncancel = () => resolve([]);
    input.click();
  });

async function pickPhoto(): Promise<LocalFile | null> {
  const [photo] = await pickFiles({ mimeTypes: ['image/jpeg', 'image/png'], multiple: false });
  return photo ?? null;
}

export const browserFilePicker: FilePicker = { pickFiles, pickPhoto, takePhoto: pickPhoto };

async function downloadFile({ uri }: LocalFile, displayName: string): Promise<boolean> {
  // A browser has no API that turns HTML into a PDF, so the statement stays HTML here.
  const download = uri.startsWith('data:text/html') ? `${displayName}.html` : displayName;
  Object.assign(document.createElement('a'), { href: uri, download }).click();
  return true;
}

/** Keeps files in memory, and turns the share sheet into a download. */
export function createBrowserLocalFiles(memoryFiles: FakeLocalFiles): LocalFiles {
  return {
    ...memoryFiles,
    downloadFile,
    shareFile: async (file, displayName) => void (await downloadFile(file, displayName)),
    shareText: async (text) => alert(text),
    renderPdf: (html) => readBrowserFile(new File([html], 'print.html', { type: 'text/html' })),
  };
}

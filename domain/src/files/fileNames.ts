import type { FileMimeType } from './storedFile';

const EXTENSIONS: Record<FileMimeType, string> = {
  'application/pdf': 'pdf',
  'image/jpeg': 'jpg',
  'image/png': 'png',
};

export function addFileExtension(baseName: string, mimeType: FileMimeType): string {
  return `${baseName}.${EXTENSIONS[mimeType]}`;
}

export function removeFileExtension(fileName: string): string {
  return fileName.replace(/\.(pdf|jpe?g|png)$/i, '');
}

import type { LocalFile } from '@/ports/files';

export interface FileContent {
  name: string;
  mimeType: string;
  base64: string;
}

/** A fake file keeps its content in a data URI. */
export function createFakeFile({ name, mimeType, base64 }: FileContent): LocalFile {
  return {
    name,
    mimeType,
    sizeBytes: atob(base64).length,
    uri: `data:${mimeType};base64,${base64}`,
  };
}

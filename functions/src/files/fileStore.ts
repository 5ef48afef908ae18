import type { FileMimeType } from '@larkshift/domain/files/storedFile';

import type { CallerContext } from '../core/context';

interface NewFile {
  content: Buffer;
  /** A request or a message can refer only to an "attachment", and a document to a "document". */
  usage: 'attachment' | 'document';
  uploadedBy: string;
  uploadedAt: number;
}

export interface StoredFile extends NewFile {
  mimeType: FileMimeType;
}

export interface FileStore {
  /** Returns the url of a new temporary file. Rejects content that detectFileType refuses. */
  put(file: NewFile): Promise<string>;
  /** Returns null for an unknown url and for an incomplete upload. */
  get(url: string): Promise<StoredFile | null>;
  delete(url: string): Promise<void>;
  /** Only a temporary file is a candidate for cleanup. Does nothing for an unknown url. */
  setTemporary(url: string, isTemporary: boolean): Promise<void>;
  /** Returns urls, oldest first, those of incomplete uploads included. */
  listTemporary(filter: {
    uploadedBy: string;
    uploadedBefore: number;
    limit: number;
  }): Promise<string[]>;
}

export interface FileContext extends CallerContext {
  fileStore: FileStore;
}

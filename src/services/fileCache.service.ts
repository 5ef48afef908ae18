import { addFileExtension } from '@larkshift/domain/files/fileNames';
import { FILE_MIME_TYPES, type FileMimeType } from '@larkshift/domain/files/storedFile';
import { z } from 'zod';

import type { LocalFile, LocalFiles } from '@/ports/files';

import {
  deleteStoredValue,
  getUserStorageKey,
  readStoredValue,
  writeStoredValue,
} from './localStorage.service';

/** One Firestore `in` filter takes 30 operands, so one query checks the whole cache. */
const MAX_CACHED_FILE_COUNT = 30;
const MAX_CACHE_SIZE_BYTES = 50 * 1024 * 1024;

const entrySchema = z.object({
  fileUrl: z.string(),
  mimeType: z.enum(FILE_MIME_TYPES),
  sizeBytes: z.number(),
  /** True for the user's own documents. Any other file is kept only while it is on screen. */
  isKeptOffline: z.boolean(),
});
type CacheEntry = z.infer<typeof entrySchema>;

export interface CachedFile extends LocalFile {
  mimeType: FileMimeType;
}

export interface FileCache {
  listOfflineUrls(): Promise<string[]>;
  /** Finds a file that is kept offline, and marks it as the most recently used. */
  findFile(fileUrl: string): Promise<CachedFile | null>;
  saveFile(file: Omit<CacheEntry, 'sizeBytes'> & { base64: string }): Promise<CachedFile>;
  deleteFiles(isDeleted: (entry: CacheEntry) => boolean): Promise<void>;
}

interface FileCacheOptions {
  localFiles: LocalFiles;
  employeeId: string;
  hasSessionEnded: () => boolean;
}

/** Shared by all sessions, so that an ended session's cleanup cannot overlap the next session. */
let lastOperation: Promise<unknown> = Promise.resolve();

function getFileName({ fileUrl, mimeType }: Pick<CacheEntry, 'fileUrl' | 'mimeType'>): string {
  return addFileExtension(fileUrl, mimeType);
}

/** `entries` is ordered from the most recently used. */
function selectRetainedEntries(entries: CacheEntry[]): CacheEntry[] {
  let totalSizeBytes = 0;
  return entries
    .slice(0, MAX_CACHED_FILE_COUNT)
    .filter(({ sizeBytes }) => (totalSizeBytes += sizeBytes) <= MAX_CACHE_SIZE_BYTES);
}

/** A least-recently-used cache. AsyncStorage holds the index and `localFiles` holds the content. */
export function createFileCache({
  localFiles,
  employeeId,
  hasSessionEnded,
}: FileCacheOptions): FileCache {
  const key = getUserStorageKey(employeeId, 'files');
  const index = { key, version: 1, schema: z.array(entrySchema) };

  function runSerially<Result>(run: (entries: CacheEntry[]) => Promise<Result>): Promise<Result> {
    const operation = lastOperation.then(async () => {
      if (hasSessionEnded()) throw new Error(`The session of employeeId ${employeeId} has ended`);
      return run((await readStoredValue(index)) ?? []);
    });
    lastOperation = operation.catch(() => undefined);
    return operation;
  }

  async function replaceEntries(oldEntries: CacheEntry[], entries: CacheEntry[]): Promise<void> {
    const urls = entries.map(({ fileUrl }) => fileUrl);
    for (const entry of oldEntries.filter(({ fileUrl }) => !urls.includes(fileUrl))) {
      await localFiles.deleteFile(getFileName(entry));
    }
    await writeStoredValue(index, entries);
    // A sign-out during this operation may have finished deleting before these writes.
    if (hasSessionEnded()) {
      await deleteStoredValue(index);
      for (const entry of entries) await localFiles.deleteFile(getFileName(entry));
    }
  }

  function promoteEntry(entries: CacheEntry[], entry: CacheEntry): Promise<void> {
    const otherEntries = entries.filter(({ fileUrl }) => fileUrl !== entry.fileUrl);
    return replaceEntries(entries, selectRetainedEntries([entry, ...otherEntries]));
  }

  return {
    listOfflineUrls: () =>
      runSerially(async (entries) => {
        const urls: string[] = [];
        // The system may delete cached files when the phone is short of space.
        for (const entry of entries.filter(({ isKeptOffline }) => isKeptOffline)) {
          if (await localFiles.findFile(getFileName(entry))) urls.push(entry.fileUrl);
        }
        return urls;
      }),

    findFile: (url) =>
      runSerially(async (entries) => {
        const entry = entries.find(
          ({ fileUrl, isKeptOffline }) => isKeptOffline && fileUrl === url,
        );
        const file = entry && (await localFiles.findFile(getFileName(entry)));
        if (!entry || file?.sizeBytes !== entry.sizeBytes) return null;
        await promoteEntry(entries, entry);
        return { ...file, mimeType: entry.mimeType };
      }),

    saveFile: ({ base64, ...fields }) =>
      runSerially(async (entries) => {
        const { mimeType } = fields;
        const file = await localFiles.writeFile({ name: getFileName(fields), mimeType, base64 });
        try {
          await promoteEntry(entries, { ...fields, sizeBytes: file.sizeBytes });
        } catch (error) {
          // Nothing would ever evict a file that the index lacks.
          await localFiles.deleteFile(getFileName(fields));
          throw error;
        }
        return { ...file, mimeType };
      }),

    async deleteFiles(isDeleted) {
      if (hasSessionEnded()) return;
      await runSerially(async (entries) => {
        const remainingEntries = entries.filter((entry) => !isDeleted(entry));
        if (remainingEntries.length < entries.length)
          await replaceEntries(entries, remainingEntries);
      });
    },
  };
}

import { type FileReference, getFileContract } from '@larkshift/domain/files/contracts';
import { ViolationError } from '@larkshift/domain/violations/violation';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { callFunction } from '@/services/callFunction';
import type { CachedFile } from '@/services/fileCache.service';
import { OfflineError } from '@/services/networkErrors';

import { useLockStatus } from '../lock/useLockStatus';
import type { QueryResult } from '../queries/queryResult';
import { useDependencies } from '../useDependencies';
import { OFFLINE_URLS_KEY, useFileCache } from './useFileCache';

export interface FileRequest {
  reference: FileReference;
  fileUrl: string;
  /** False downloads the file on each visit, and deletes it when the component unmounts. */
  isKeptOffline: boolean;
}

/** Takes the file from the cache, or else downloads it. */
export function useOpenedFile({
  reference,
  fileUrl,
  isKeptOffline,
}: FileRequest): QueryResult<CachedFile> {
  const { backend, connectivity } = useDependencies();
  const queryClient = useQueryClient();
  const cache = useFileCache();

  /** Resolves null when the server has no such file for this user. */
  async function loadFile(signal: AbortSignal): Promise<CachedFile | null> {
    const cachedFile = isKeptOffline ? await cache.findFile(fileUrl) : null;
    if (cachedFile) return cachedFile;
    if (!connectivity.isOnline()) throw new OfflineError();

    const content = await callFunction(backend, getFileContract, reference).catch((error) => {
      if (error instanceof ViolationError && error.violation.code === 'not_found') return null;
      throw error;
    });
    if (!content || (signal.aborted && !isKeptOffline)) return null;
    const file = await cache.saveFile({ ...content, fileUrl, isKeptOffline });
    void queryClient.invalidateQueries({ queryKey: OFFLINE_URLS_KEY });
    return file;
  }

  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ['file', reference, fileUrl],
    queryFn: ({ signal }) => loadFile(signal),
    // A link can mount the viewer behind the lock screen, and getFile marks a document as opened.
    enabled: useLockStatus() === 'unlocked',
    networkMode: 'always',
    refetchOnReconnect: true,
    staleTime: Infinity,
    gcTime: 0,
  });

  useEffect(
    () => () => {
      cache
        .deleteFiles((entry) => entry.fileUrl === fileUrl && !entry.isKeptOffline)
        .catch((cause: unknown) => console.warn('Deleting a viewed file failed', cause));
    },
    [cache, fileUrl],
  );

  const retry = (): void => void refetch();
  if (data === null) return { status: 'error', data: undefined, isDenied: true, retry };
  if (data) return { status: 'ready', data, retry };
  if (!error || isFetching) return { status: 'loading', data, retry };
  return { status: error instanceof OfflineError ? 'offline' : 'error', data, retry };
}

import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { buildDocumentsByUrlQuery } from '@/services/documents.service';

import { OFFLINE_URLS_KEY, useFileCache, useOfflineFileUrls } from '../files/useFileCache';
import { useLiveQuery } from '../queries/useLiveQuery';
import { useSession } from '../session/useSession';

function logFailure(error: unknown): void {
  console.warn('Synchronizing the file cache failed', error);
}

/** Deletes a cached document once the server confirms that it no longer exists. */
export function useDocumentCacheSync(): void {
  const { employee } = useSession();
  const queryClient = useQueryClient();
  const cache = useFileCache();
  const cachedUrls = useOfflineFileUrls();
  const { data: documents } = useLiveQuery(
    cachedUrls?.length ? buildDocumentsByUrlQuery(employee, cachedUrls) : null,
  );

  // A file that is not kept offline remains only if the app was killed while showing it.
  useEffect(() => {
    cache.deleteFiles((entry) => !entry.isKeptOffline).catch(logFailure);
  }, [cache]);

  useEffect(() => {
    if (!cachedUrls || !documents) return;
    const withdrawnUrls = cachedUrls.filter((url) =>
      documents.every(({ fileUrl }) => fileUrl !== url),
    );
    if (withdrawnUrls.length === 0) return;
    cache
      .deleteFiles(({ fileUrl }) => withdrawnUrls.includes(fileUrl))
      .then(() => queryClient.invalidateQueries({ queryKey: OFFLINE_URLS_KEY }))
      .catch(logFailure);
  }, [cache, cachedUrls, documents, queryClient]);
}

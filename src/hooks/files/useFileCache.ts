import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

import { createFileCache, type FileCache } from '@/services/fileCache.service';

import { SessionStoreContext, useSession } from '../session/useSession';
import { useDependencies } from '../useDependencies';
import { useRequiredContext } from '../useRequiredContext';

export const OFFLINE_URLS_KEY = ['offlineFileUrls'];

export function useFileCache(): FileCache {
  const { localFiles } = useDependencies();
  const employeeId = useSession().employee.id;
  const sessionStore = useRequiredContext(SessionStoreContext, 'SessionStoreContext');
  const queryClient = useQueryClient();
  return useMemo(() => {
    // Each session has its own query client, also when the same user signs in again.
    const hasSessionEnded = (): boolean => sessionStore.getState().queryClient !== queryClient;
    return createFileCache({ localFiles, employeeId, hasSessionEnded });
  }, [localFiles, employeeId, sessionStore, queryClient]);
}

/** The urls of the documents on this phone. Invalidate OFFLINE_URLS_KEY after changing them. */
export function useOfflineFileUrls(): string[] | undefined {
  const { listOfflineUrls } = useFileCache();
  return useQuery({
    queryKey: OFFLINE_URLS_KEY,
    queryFn: listOfflineUrls,
    networkMode: 'always',
    staleTime: Infinity,
  }).data;
}

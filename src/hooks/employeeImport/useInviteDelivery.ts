import { ViolationError } from '@larkshift/domain/violations/violation';
import { useState } from 'react';

import {
  buildUnsentInvitesQuery,
  type Progress,
  sendUnsentInvites,
} from '@/services/employeeImport.service';
import { countRecords } from '@/services/recordQuery';

import { useFetchedQuery } from '../queries/useFetchedQuery';
import { useServerMutation } from '../queries/useServerMutation';
import { useSession } from '../session/useSession';

export interface InviteDelivery {
  sendInvites: () => void;
  /** Null unless mails are being sent. */
  progress: Progress | null;
  /** Set once a run has sent every mail. */
  sentCount: number | undefined;
  unsentCount: number;
  isQuotaReached: boolean;
  error: Error | null;
}

export function useInviteDelivery(): InviteDelivery {
  const companyId = useSession().company.id;
  const [progress, setProgress] = useState<Progress | null>(null);
  const unsentInvites = useFetchedQuery(['unsentInviteCount'], ({ db }) =>
    countRecords(db, buildUnsentInvitesQuery(companyId)),
  );
  const { mutate, isPending, data, error } = useServerMutation<void, number>((backend) =>
    sendUnsentInvites(backend, companyId, setProgress),
  );
  const unsentCount = unsentInvites.data ?? 0;

  return {
    sendInvites: () => {
      setProgress(null);
      mutate(undefined, { onError: unsentInvites.retry });
    },
    progress: isPending ? (progress ?? { doneCount: 0, totalCount: unsentCount }) : null,
    sentCount: data,
    unsentCount,
    isQuotaReached: error instanceof ViolationError && error.violation.code === 'rate_limited',
    error,
  };
}

import { markMessagesReadContract } from '@larkshift/domain/messages/contracts';
import type { Message } from '@larkshift/domain/messages/message';
import { getThreadSide } from '@larkshift/domain/messages/threadSides';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { callFunction } from '@/services/callFunction';
import { buildMessagesQuery } from '@/services/messages.service';

import { useIsAppVisible } from '../lock/useIsAppVisible';
import { type PagedQueryResult, usePagedQuery } from '../queries/usePagedQuery';
import { useSession } from '../session/useSession';
import { useDependencies } from '../useDependencies';
import { useIsOnline } from '../useIsOnline';

/** Follows a thread, newest first, and marks the other side's messages read while it is on screen. */
export function useMessages(employeeId: string): PagedQueryResult<Message> {
  const { backend } = useDependencies();
  const { id: viewerId, companyId } = useSession().employee;
  const result = usePagedQuery(buildMessagesQuery({ id: employeeId, companyId }));
  const isFocused = useIsFocused();
  const isAppVisible = useIsAppVisible();
  const canMarkRead = useIsOnline() && isFocused && isAppVisible;

  const side = getThreadSide(employeeId, viewerId);
  const lastSentAt = result.data?.find(
    ({ fromRole, readAt }) => fromRole !== side && readAt === null,
  )?.sentAt;

  useEffect(() => {
    if (!canMarkRead || lastSentAt === undefined) return;
    // After a failure they stay unread, and the next visit repeats the call.
    callFunction(backend, markMessagesReadContract, { employeeId, lastSentAt }).catch(
      () => undefined,
    );
  }, [backend, employeeId, lastSentAt, canMarkRead]);

  return result;
}

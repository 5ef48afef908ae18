import { NO_ATTACHMENT } from '@larkshift/domain/files/storedFile';
import { MAX_MESSAGE_LENGTH, type Message } from '@larkshift/domain/messages/message';
import { useEffect, useState } from 'react';

import type { LocalFile } from '@/ports/files';
import { uploadAttachment } from '@/services/files.service';
import { sendMessage } from '@/services/messages.service';

import { useServerMutation } from '../queries/useServerMutation';
import { useSession } from '../session/useSession';
import { useDependencies } from '../useDependencies';

export interface MessageDraft {
  body: string;
  file: LocalFile | null;
}

export interface Composer {
  draft: MessageDraft;
  updateDraft: (changes: Partial<MessageDraft>) => void;
  /** The message that was sent and is not among the confirmed messages yet. */
  outgoing: MessageDraft | null;
  /** Why the draft was not sent. Editing the draft clears it. */
  error: Error | null;
  isTooLong: boolean;
  canSend: boolean;
  /** True when leaving the screen could lose what the user entered. */
  hasUnsentInput: boolean;
  sendDraft: () => void;
}

const EMPTY_DRAFT: MessageDraft = { body: '', file: null };

/** Sends one message at a time. A failed message returns to the draft, before any newer text. */
export function useComposer(employeeId: string, confirmedMessages: Message[]): Composer {
  const { localFiles } = useDependencies();
  const sender = useSession().employee;
  const [draft, setDraft] = useState(EMPTY_DRAFT);
  const { mutate, reset, data, variables, error, isPending, isSuccess } = useServerMutation(
    async (backend, { body, file }: MessageDraft) => {
      const attachment = file ? await uploadAttachment(backend, localFiles, file) : NO_ATTACHMENT;
      return sendMessage(backend, sender, { ...attachment, employeeId, body });
    },
  );

  const isConfirmed = confirmedMessages.some(({ id }) => id === data);
  useEffect(() => {
    if (isConfirmed) reset();
  }, [isConfirmed, reset]);

  const body = draft.body.trim();
  const hasContent = body !== '' || draft.file !== null;
  const isTooLong = body.length > MAX_MESSAGE_LENGTH;

  function restoreDraft(_error: unknown, failedDraft: MessageDraft): void {
    setDraft((current) => ({
      body: [failedDraft.body, current.body].filter(Boolean).join('\n'),
      file: failedDraft.file ?? current.file,
    }));
  }

  return {
    draft,
    updateDraft: (changes) => {
      if (error) reset();
      setDraft((current) => ({ ...current, ...changes }));
    },
    outgoing: isPending || (isSuccess && !isConfirmed) ? variables : null,
    error,
    isTooLong,
    canSend: hasContent && !isTooLong && !isPending,
    hasUnsentInput: hasContent || isPending,
    sendDraft: () => {
      setDraft(EMPTY_DRAFT);
      mutate({ body, file: draft.file }, { onError: restoreDraft });
    },
  };
}

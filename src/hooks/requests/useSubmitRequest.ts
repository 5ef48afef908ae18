import { type AttachmentFields, NO_ATTACHMENT } from '@larkshift/domain/files/storedFile';
import { fileRequestContract } from '@larkshift/domain/requests/contracts';
import type { RequestDraft } from '@larkshift/domain/requests/employeeRequest';
import { useRef, useState } from 'react';

import type { Backend } from '@/ports/backend';
import type { LocalFile } from '@/ports/files';
import { callFunction } from '@/services/callFunction';
import { uploadAttachment } from '@/services/files.service';
import { createRequest, WRITE_DEADLINE_MS } from '@/services/requests.service';

import { type ServerMutation, useServerMutation } from '../queries/useServerMutation';
import { useSession } from '../session/useSession';
import { useDependencies } from '../useDependencies';
import { useSubmissionId } from './useSubmissionId';

interface Submission {
  draft: Omit<RequestDraft, keyof AttachmentFields>;
  attachment: LocalFile | null;
}

type RequestSubmitter = ServerMutation<Submission, void> & {
  /** Does nothing while an earlier submission is in flight. */
  submitRequest: (submission: Submission) => void;
  /** True once the write has been unconfirmed for WRITE_DEADLINE_MS. It may still commit. */
  isStillSending: boolean;
};

/** Sends the user's own request or, for another `employeeId`, files it as HR on their behalf. */
export function useSubmitRequest(employeeId: string): RequestSubmitter {
  const { employee: author } = useSession();
  const { localFiles } = useDependencies();
  const [isStillSending, setIsStillSending] = useState(false);
  const isInFlight = useRef(false);
  const getSubmissionId = useSubmissionId();

  const createOwnRequest = async (backend: Backend, draft: RequestDraft): Promise<void> => {
    const timer = setTimeout(() => setIsStillSending(true), WRITE_DEADLINE_MS);
    try {
      await createRequest(backend, author, draft);
    } finally {
      clearTimeout(timer);
      setIsStillSending(false);
    }
  };

  const mutation = useServerMutation(async (backend, submission: Submission) => {
    const attachmentFields = submission.attachment
      ? await uploadAttachment(backend, localFiles, submission.attachment)
      : NO_ATTACHMENT;
    const draft = { ...submission.draft, ...attachmentFields };
    if (employeeId === author.id) return createOwnRequest(backend, draft);
    const requestId = getSubmissionId(submission);
    await callFunction(backend, fileRequestContract, { requestId, employeeId, draft });
  });

  const submitRequest = (submission: Submission): void => {
    if (isInFlight.current) return;
    isInFlight.current = true;
    mutation.mutate(submission, { onError: () => (isInFlight.current = false) });
  };
  return { ...mutation, submitRequest, isStillSending };
}

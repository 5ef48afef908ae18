import { decideRequestContract, type Decision } from '@larkshift/domain/requests/contracts';
import type { EmployeeRequest } from '@larkshift/domain/requests/employeeRequest';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useDecideRequests } from '@/hooks/approvals/useDecideRequests';
import { showSuccess } from '@/hooks/feedback/outcomeFeedback';
import { useSchemaForm } from '@/hooks/forms/useSchemaForm';

import { DecisionFailures } from './DecisionFailures';
import { RequestLine } from './RequestLine';

const MAX_LISTED_REQUEST_COUNT = 3;

const commentSchema = decideRequestContract.input.pick({ comment: true });

export interface PendingDecision {
  requests: EmployeeRequest[];
  decision: Decision;
}

export function DecisionSheet({
  requests,
  decision,
  onClose,
}: PendingDecision & { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit } = useSchemaForm(commentSchema, { comment: '' });
  const mutation = useDecideRequests();
  const count = requests.length;
  const moreCount = count - MAX_LISTED_REQUEST_COUNT;

  const submitDecision = handleSubmit(({ comment }) =>
    mutation.mutate(
      { requestIds: requests.map(({ id }) => id), decision, comment },
      {
        onSuccess: ({ failures }) => {
          if (failures.length > 0) return;
          showSuccess(t(`approvals.decisions.${decision}.done`, { count }));
          onClose();
        },
      },
    ),
  );

  const failures = mutation.data?.failures ?? [];
  if (failures.length > 0) {
    return (
      <Sheet
        title={t('approvals.partialTitle')}
        onClose={onClose}
        footer={<Button label={t('common.done')} onPress={onClose} />}
      >
        <DecisionFailures requests={requests} failures={failures} />
      </Sheet>
    );
  }

  return (
    <Sheet
      title={t(`approvals.decisions.${decision}.title`, { count })}
      onClose={onClose}
      footer={
        <>
          <ErrorBanner error={mutation.error} />
          <Button
            label={t(`approvals.decisions.${decision}.confirm`, { count })}
            variant={decision === 'approved' ? 'filled' : 'danger'}
            isLoading={mutation.isPending}
            onPress={submitDecision}
          />
          <Button label={t('common.cancel')} variant="tinted" onPress={onClose} />
        </>
      }
    >
      {requests.slice(0, MAX_LISTED_REQUEST_COUNT).map((request) => (
        <RequestLine key={request.id} request={request} />
      ))}
      {moreCount > 0 && <Text color="muted">{t('approvals.moreRequests', { moreCount })}</Text>}
      <FormTextField
        control={control}
        name="comment"
        label={t('approvals.comment')}
        placeholder={t('approvals.commentPlaceholder')}
        multiline
      />
    </Sheet>
  );
}

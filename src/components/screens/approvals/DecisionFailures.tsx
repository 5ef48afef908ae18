import type { EmployeeRequest } from '@larkshift/domain/requests/employeeRequest';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/Text';
import type { DecisionResult } from '@/hooks/approvals/useDecideRequests';
import { describeViolation } from '@/hooks/feedback/describeError';

import { RequestLine } from './RequestLine';

interface DecisionFailuresProps extends DecisionResult {
  /** Every request of the bulk decision, including those that were decided. */
  requests: EmployeeRequest[];
}

export function DecisionFailures({ requests, failures }: DecisionFailuresProps): ReactNode {
  const { t } = useTranslation();
  const counts = { decidedCount: requests.length - failures.length, totalCount: requests.length };
  return (
    <>
      <Text>{t('approvals.partialMessage', counts)}</Text>
      {requests.map((request) => {
        const failure = failures.find(({ requestId }) => requestId === request.id);
        const error = failure && describeViolation(failure.violation);
        return error && <RequestLine key={request.id} request={request} error={error} />;
      })}
    </>
  );
}

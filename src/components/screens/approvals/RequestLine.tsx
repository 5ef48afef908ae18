import type { EmployeeRequest } from '@larkshift/domain/requests/employeeRequest';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/Text';
import { useRequestSummary } from '@/hooks/requests/useRequestSummary';

interface RequestLineProps {
  request: EmployeeRequest;
  error?: string;
}

/** Identifies a request inside a sheet. */
export function RequestLine({ request, error }: RequestLineProps): ReactNode {
  const { t } = useTranslation();
  const summary = useRequestSummary(request, 'short');
  return (
    <Text color="muted">
      <Text variant="bodyStrong">{request.employeeName}</Text>
      {`\n${t(`common.categories.${request.category}`)} · ${summary}`}
      {error !== undefined && <Text color="danger">{`\n${error}`}</Text>}
    </Text>
  );
}

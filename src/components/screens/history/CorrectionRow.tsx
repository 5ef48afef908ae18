import type { EmployeeRequest } from '@larkshift/domain/requests/employeeRequest';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CardHeading } from '@/components/ui/CardHeading';
import { PressableRow } from '@/components/ui/PressableRow';
import { Text } from '@/components/ui/Text';
import { describeCorrection } from '@/hooks/history/describeCorrection';
import { useDayTimeFormatter } from '@/hooks/history/useDayTimeFormatter';
import { useOpenRequest } from '@/hooks/requests/useOpenRequest';
import { useSession } from '@/hooks/session/useSession';

import { RequestStatusBadge } from '../requests/RequestStatusBadge';

/** One correction of a day, with its reason and who decided it. It opens the request. */
export function CorrectionRow({ request }: { request: EmployeeRequest }): ReactNode {
  const { t } = useTranslation();
  const { timezone } = useSession().company;
  const formatDayTime = useDayTimeFormatter();
  const openRequest = useOpenRequest();
  const { status } = request;
  const { times, details } = describeCorrection(t, request, { timezone, formatDayTime });
  return (
    <PressableRow
      label={[times, t(`requests.status.${status}`), ...details].join(', ')}
      onPress={() => openRequest(request)}
    >
      <CardHeading title={times} badge={<RequestStatusBadge status={status} />} />
      <Text variant="detail" color="muted">
        {details.join('\n')}
      </Text>
    </PressableRow>
  );
}

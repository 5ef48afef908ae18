import type { EmployeeRequest } from '@larkshift/domain/requests/employeeRequest';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { describeCorrectionTrail } from '@/hooks/history/describeDay';
import { useDayTimeFormatter } from '@/hooks/history/useDayTimeFormatter';
import { useSession } from '@/hooks/session/useSession';
import { useFormatters } from '@/hooks/time/useFormatters';

import { RequestStatusBadge } from '../requests/RequestStatusBadge';

/** One correction of a day, with its reason and who decided it. It opens the request. */
export function CorrectionRow({ request }: { request: EmployeeRequest }): ReactNode {
  const { t } = useTranslation();
  const { timezone } = useSession().company;
  const { formatTime } = useFormatters();
  const formatDayTime = useDayTimeFormatter();
  const { correction, startDate: date, status } = request;
  const title = correction
    ? `${formatDayTime(correction.start, date)} – ${formatDayTime(correction.end, date)}`
    : t('corrections.didNotWork');
  const lines = [
    t('history.day.reason', { text: request.note }),
    ...describeCorrectionTrail(t, request, { timezone, formatTime }),
  ];
  return (
    <ListRow
      title={title}
      subtitle={lines.join('\n')}
      trailing={<RequestStatusBadge status={status} />}
      accessibilityLabel={[title, t(`requests.status.${status}`), ...lines].join(', ')}
      onPress={() => router.push(`/requests/${request.id}`)}
    />
  );
}

import type { EmployeeRequest } from '@larkshift/domain/requests/employeeRequest';
import { countDaysBetween } from '@larkshift/domain/time/calendarDates';
import { getLocalDate } from '@larkshift/domain/time/wallClock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CATEGORY_APPEARANCE } from '@/components/screens/requests/categoryAppearance';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { CardHeading } from '@/components/ui/CardHeading';
import { IconTile } from '@/components/ui/IconTile';
import { PressableRow } from '@/components/ui/PressableRow';
import { useOpenRequest } from '@/hooks/requests/useOpenRequest';
import { useRequestSummary } from '@/hooks/requests/useRequestSummary';
import { useSession } from '@/hooks/session/useSession';
import { useToday } from '@/hooks/time/useCurrentTime';
import { useFormatters } from '@/hooks/time/useFormatters';
import { capitalizeText } from '@/i18n/formatters';

export interface CardSelection {
  isSelected: boolean;
  onToggle: () => void;
}

interface ApprovalCardHeaderProps {
  request: EmployeeRequest;
  selection: CardSelection | null;
}

function useSubtitle({ category, startDate, createdAt }: EmployeeRequest): string {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const sentDate = getLocalDate(createdAt, useSession().company.timezone);
  const ageDays = countDaysBetween(sentDate, useToday());
  if (category === 'correction') return capitalizeText(formatDate(startDate, 'full'));
  if (ageDays <= 0) return t('approvals.sentToday');
  return ageDays === 1
    ? t('approvals.sentYesterday')
    : t('approvals.sentOn', { date: formatDate(sentDate) });
}

/** Opens the request, or toggles it while several are being selected. */
export function ApprovalCardHeader({ request, selection }: ApprovalCardHeaderProps): ReactNode {
  const { t } = useTranslation();
  const openRequest = useOpenRequest();
  const subtitle = useSubtitle(request);
  const summary = useRequestSummary(request, 'short');
  const category = t(`common.categories.${request.category}`);
  const checkbox = selection?.isSelected ? (
    <IconTile icon="checkmark-circle" tone="primary" />
  ) : (
    <IconTile icon="ellipse-outline" tone="muted" />
  );
  return (
    <PressableRow
      role={selection ? 'checkbox' : 'button'}
      aria-checked={selection?.isSelected}
      label={[request.employeeName, category, summary].join(', ')}
      onPress={selection?.onToggle ?? (() => openRequest(request))}
    >
      <CardHeading
        leading={selection ? checkbox : <Avatar fullName={request.employeeName} />}
        title={request.employeeName}
        subtitle={subtitle}
        badge={<Badge label={category} {...CATEGORY_APPEARANCE[request.category]} />}
      />
    </PressableRow>
  );
}

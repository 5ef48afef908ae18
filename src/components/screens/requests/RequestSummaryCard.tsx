import { type EmployeeRequest, isLeaveCategory } from '@larkshift/domain/requests/employeeRequest';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LeaveImpact } from '@/components/screens/approvals/LeaveImpact';
import { CorrectionComparison } from '@/components/screens/corrections/CorrectionComparison';
import { Card } from '@/components/ui/Card';
import { CardHeading } from '@/components/ui/CardHeading';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { useRequestSummary } from '@/hooks/requests/useRequestSummary';
import { useSession } from '@/hooks/session/useSession';

import { CATEGORY_APPEARANCE } from './categoryAppearance';
import { LeaveDayStrip } from './LeaveDayStrip';
import { RequestStatusBadge } from './RequestStatusBadge';

interface RequestSummaryCardProps {
  request: EmployeeRequest;
  showsLeaveImpact: boolean;
}

export function RequestSummaryCard({
  request,
  showsLeaveImpact,
}: RequestSummaryCardProps): ReactNode {
  const { t } = useTranslation();
  const isOwn = useSession().employee.id === request.employeeId;
  const summary = useRequestSummary(request, 'long');
  const { category, employeeName, note, verified } = request;
  const isCountedLeave = isLeaveCategory(category) && verified;
  return (
    <Card>
      <CardHeading
        leading={<IconTile {...CATEGORY_APPEARANCE[category]} />}
        title={t(`common.categories.${category}`)}
        subtitle={isOwn ? undefined : employeeName}
        badge={<RequestStatusBadge status={request.status} />}
      />
      {category !== 'documentation' && (
        <Text variant="heading" role="heading">
          {summary}
        </Text>
      )}
      {isCountedLeave && showsLeaveImpact && <LeaveImpact request={request} />}
      {isCountedLeave && <LeaveDayStrip leave={request} />}
      {category === 'correction' && verified && <CorrectionComparison request={request} />}
      {note !== '' && <Text selectable>{t('requests.quotedNote', { note })}</Text>}
    </Card>
  );
}

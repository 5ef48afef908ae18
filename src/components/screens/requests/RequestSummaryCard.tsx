import { type EmployeeRequest, isLeaveCategory } from '@larkshift/domain/requests/employeeRequest';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LeaveImpact } from '@/components/screens/approvals/LeaveImpact';
import { CorrectionComparison } from '@/components/screens/corrections/CorrectionComparison';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { useRequestSummary } from '@/hooks/requests/useRequestSummary';
import { useSession } from '@/hooks/session/useSession';
import { spacing } from '@/styles/tokens';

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
      <View style={styles.header}>
        <IconTile {...CATEGORY_APPEARANCE[category]} />
        <View style={styles.titles}>
          <Text variant="title">{t(`common.categories.${category}`)}</Text>
          {!isOwn && employeeName !== '' && (
            <Text variant="detail" color="muted">
              {employeeName}
            </Text>
          )}
        </View>
        <RequestStatusBadge status={request.status} />
      </View>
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

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
});

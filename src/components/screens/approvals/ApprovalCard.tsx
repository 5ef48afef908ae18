import type { Decision } from '@larkshift/domain/requests/contracts';
import { type EmployeeRequest, isLeaveCategory } from '@larkshift/domain/requests/employeeRequest';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CorrectionComparison } from '@/components/screens/corrections/CorrectionComparison';
import { AttachmentRow } from '@/components/screens/files/AttachmentRow';
import { Text } from '@/components/ui/Text';
import { useRequestSummary } from '@/hooks/requests/useRequestSummary';
import { spacing } from '@/styles/tokens';

import { ApprovalCardHeader, type CardSelection } from './ApprovalCardHeader';
import { DecisionButtons } from './DecisionButtons';
import { LeaveImpact } from './LeaveImpact';

const MAX_NOTE_LINE_COUNT = 4;

interface ApprovalCardProps {
  request: EmployeeRequest;
  /** Null unless several requests are being selected. */
  selection: CardSelection | null;
  onDecide: (decision: Decision) => void;
}

export function ApprovalCard({ request, selection, onDecide }: ApprovalCardProps): ReactNode {
  const { t } = useTranslation();
  const summary = useRequestSummary(request, 'long');
  const { category, note, attachmentUrl, employeeName } = request;
  return (
    <View style={styles.card}>
      <ApprovalCardHeader request={request} selection={selection} />
      <View style={styles.body}>
        {isLeaveCategory(category) && (
          <>
            <Text variant="heading">{summary}</Text>
            <LeaveImpact request={request} />
          </>
        )}
        {category === 'correction' && <CorrectionComparison request={request} />}
        {note !== '' && (
          <Text numberOfLines={MAX_NOTE_LINE_COUNT}>{t('requests.quotedNote', { note })}</Text>
        )}
        {attachmentUrl !== null && (
          <View style={styles.attachment}>
            <AttachmentRow record={request} />
          </View>
        )}
        {!selection && <DecisionButtons employeeName={employeeName} onDecide={onDecide} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xs },
  body: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  attachment: { marginHorizontal: -spacing.lg, marginVertical: -spacing.sm },
});

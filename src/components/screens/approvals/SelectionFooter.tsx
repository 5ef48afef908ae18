import { type Decision, MAX_BULK_DECISION_COUNT } from '@larkshift/domain/requests/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import type { RequestSelection } from '@/hooks/approvals/useRequestSelection';
import { spacing } from '@/styles/tokens';

import { DecisionButtons } from './DecisionButtons';

interface SelectionFooterProps {
  selection: RequestSelection;
  requestCount: number;
  onDecide: (decision: Decision) => void;
}

export function SelectionFooter({
  selection,
  requestCount,
  onDecide,
}: SelectionFooterProps): ReactNode {
  const { t } = useTranslation();
  const selectedCount = selection.selectedRequests.length;
  const maxCount = Math.min(requestCount, MAX_BULK_DECISION_COUNT);
  const selectAllLabel =
    maxCount < requestCount ? t('approvals.selectFirst', { maxCount }) : t('approvals.selectAll');
  const isFull = selectedCount === maxCount;
  return (
    <>
      <View style={styles.summary}>
        <Text variant="bodyStrong" aria-live="polite" style={styles.count}>
          {t('approvals.selectedCount', { selectedCount, maxCount })}
        </Text>
        <TextButton
          label={isFull ? t('approvals.clearSelection') : selectAllLabel}
          onPress={isFull ? selection.clearSelection : selection.selectAll}
        />
      </View>
      <DecisionButtons disabled={selectedCount === 0} onDecide={onDecide} />
    </>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', marginVertical: -spacing.sm },
  count: { flex: 1, paddingHorizontal: spacing.xs },
});

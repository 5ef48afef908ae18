import type { Decision } from '@larkshift/domain/requests/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { spacing } from '@/styles/tokens';

interface DecisionButtonsProps {
  /** Tells apart the buttons of several requests for a screen reader. */
  employeeName?: string;
  disabled?: boolean;
  onDecide: (decision: Decision) => void;
}

export function DecisionButtons({
  employeeName: name,
  disabled,
  onDecide,
}: DecisionButtonsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      {(['declined', 'approved'] as const).map((decision) => (
        <Button
          key={decision}
          variant={decision === 'approved' ? 'filled' : 'dangerTinted'}
          label={t(`approvals.decisions.${decision}.action`)}
          accessibilityLabel={name && t(`approvals.decisions.${decision}.actionFor`, { name })}
          disabled={disabled}
          onPress={() => onDecide(decision)}
          style={styles.button}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  button: { flex: 1 },
});

import {
  checkPasswordRequirements,
  PASSWORD_REQUIREMENTS,
} from '@larkshift/domain/account/passwordChange';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/styles/tokens';

export function PasswordRequirements({ password }: { password: string }): ReactNode {
  const { t } = useTranslation();
  const results = checkPasswordRequirements(password);
  return (
    <View style={styles.list}>
      {PASSWORD_REQUIREMENTS.map((name) => {
        const isMet = results[name];
        const color = isMet ? 'success' : 'muted';
        const requirement = t(`account.password.requirements.${name}`);
        const label = t(isMet ? 'account.password.met' : 'account.password.unmet', { requirement });
        return (
          <View key={name} accessible aria-label={label} style={styles.row}>
            <Icon name={isMet ? 'checkmark-circle' : 'ellipse-outline'} size={16} color={color} />
            <Text variant="detail" color={color}>
              {requirement}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.xs, paddingHorizontal: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/styles/tokens';

import { FieldError } from './FieldError';
import { InputBox, type InputBoxProps } from './InputBox';
import { Text } from './Text';

export interface TextFieldProps extends Omit<InputBoxProps, 'isInvalid'> {
  hint?: string;
  error?: string;
}

export function TextField({ hint, error, ...inputProps }: TextFieldProps): ReactNode {
  return (
    <View>
      <Text variant="detailStrong" color="muted" aria-hidden style={styles.label}>
        {inputProps.label}
      </Text>
      <InputBox accessibilityHint={error ?? hint} isInvalid={Boolean(error)} {...inputProps} />
      <View style={styles.messages}>
        <FieldError message={error} />
        {hint !== undefined && !error && (
          <Text variant="detail" color="muted" style={styles.hint}>
            {hint}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { paddingHorizontal: spacing.xs, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  messages: { paddingHorizontal: spacing.xs },
  hint: { paddingTop: spacing.xs },
});

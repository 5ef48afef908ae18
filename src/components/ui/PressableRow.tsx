import type { ReactNode } from 'react';
import { Pressable, type PressableProps } from 'react-native';

import { createStyles } from '@/styles/theme';
import { spacing } from '@/styles/tokens';

interface PressableRowProps extends Pick<PressableProps, 'role' | 'aria-checked' | 'onPress'> {
  label: string;
  children: ReactNode;
}

/** A Section row whose children stack at its full width. Use ListRow for a title and a value. */
export function PressableRow({ label, role = 'button', ...props }: PressableRowProps): ReactNode {
  const styles = useStyles();
  return (
    <Pressable
      role={role}
      aria-label={label}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
      {...props}
    />
  );
}

const useStyles = createStyles((colors) => ({
  row: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  pressed: { backgroundColor: colors.mutedSoft },
}));

import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '@/styles/theme';
import { MIN_TARGET_SIZE, radius } from '@/styles/tokens';

import { Touchable } from './Touchable';

export interface SwitchProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** Drawn here so that both platforms share the design's switch and a 44 pt target. */
export function Switch({ label, value, onChange, disabled = false }: SwitchProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={[styles.target, disabled && styles.disabled]}
    >
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  target: { height: MIN_TARGET_SIZE, justifyContent: 'center' },
  disabled: { opacity: 0.5 },
  track: { width: 51, padding: 2, borderRadius: radius.pill, backgroundColor: colors.switchTrack },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.successFill },
  thumb: { width: 27, height: 27, borderRadius: radius.pill, backgroundColor: colors.onHeader },
}));

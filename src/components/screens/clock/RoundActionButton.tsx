import type { ClockEventType } from '@larkshift/domain/clock/clockEvent';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { Tone } from '@/styles/colors';
import { useColors } from '@/styles/theme';
import { radius, spacing } from '@/styles/tokens';

import { EVENT_APPEARANCE } from './eventAppearance';
import { useButtonDiameters } from './useButtonDiameters';

const ICON_SIZE_RATIO = 0.28;
const PADDING_RATIO = 0.11;

const BUTTON_TONES: Record<ClockEventType, Tone> = {
  in: 'primary',
  break_start: 'warning',
  break_end: 'success',
  out: 'danger',
};

interface RoundActionButtonProps {
  type: ClockEventType;
  isPrimary: boolean;
  isCheckingLocation: boolean;
  onPress: () => void;
}

export function RoundActionButton({
  type,
  isPrimary,
  isCheckingLocation,
  onPress,
}: RoundActionButtonProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const diameter = useButtonDiameters()[isPrimary ? 'primary' : 'secondary'];
  const tone = BUTTON_TONES[type];
  const contentColor = isPrimary ? 'onFill' : tone;
  const label = t(isCheckingLocation ? 'clock.location.checking' : `clock.actions.${type}`);
  return (
    <View
      style={[
        isPrimary ? styles.primaryRing : styles.secondaryRing,
        { backgroundColor: colors[`${tone}Soft`] },
      ]}
    >
      <Touchable
        label={label}
        aria-busy={isCheckingLocation}
        onPress={onPress}
        style={[
          styles.button,
          {
            width: diameter,
            height: diameter,
            paddingHorizontal: diameter * PADDING_RATIO,
            backgroundColor: colors[isPrimary ? tone : 'surface'],
          },
        ]}
      >
        {isCheckingLocation ? (
          <ActivityIndicator aria-hidden size={32} color={colors[contentColor]} />
        ) : (
          <Icon
            name={EVENT_APPEARANCE[type].icon}
            size={Math.round(diameter * ICON_SIZE_RATIO)}
            color={contentColor}
          />
        )}
        <Text
          variant={isPrimary ? 'button' : 'bodyStrong'}
          color={contentColor}
          align="center"
          maxFontSizeMultiplier={1.3}
        >
          {label}
        </Text>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  primaryRing: { padding: spacing.sm, borderRadius: radius.pill },
  secondaryRing: { padding: 2, borderRadius: radius.pill },
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radius.pill,
  },
});

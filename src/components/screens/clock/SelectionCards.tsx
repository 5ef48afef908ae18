import { isLocationRequired } from '@larkshift/domain/clock/evaluateGeofence';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { ClockSelection } from '@/hooks/clock/useClockSelection';
import { useSession } from '@/hooks/session/useSession';
import { createStyles } from '@/styles/theme';
import { CARD_SHADOW, radius, spacing } from '@/styles/tokens';

import { CenterSheet } from './CenterSheet';

interface SelectionCardProps {
  label: string;
  value: string | undefined;
  isLocked: boolean;
  onPress: () => void;
}

function SelectionCard({ label, value, isLocked, onPress }: SelectionCardProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const valueText = value ?? t(isLocked ? 'common.none' : 'common.choose');
  return (
    <Touchable
      label={`${label}, ${valueText}`}
      disabled={isLocked}
      onPress={onPress}
      style={styles.card}
    >
      <View style={styles.texts}>
        <Text variant="detail" color="muted" numberOfLines={1} maxFontSizeMultiplier={1.4}>
          {label}
        </Text>
        <Text variant="bodyStrong" numberOfLines={1} maxFontSizeMultiplier={1.4}>
          {valueText}
        </Text>
      </View>
      {!isLocked && <Icon name="chevron-down" size={16} color="primary" />}
    </Touchable>
  );
}

export function SelectionCards({ selection }: { selection: ClockSelection }): ReactNode {
  const { t } = useTranslation();
  const { company } = useSession();
  const styles = useStyles();
  const [openSheet, setOpenSheet] = useState<'center' | 'activity' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const { centerOptions, activityOptions, center, activity, isLocked } = selection;
  if (centerOptions.length === 0 && activityOptions.length === 0) return null;

  return (
    <View style={styles.row}>
      {centerOptions.length > 0 && (
        <SelectionCard
          label={t('clock.center')}
          value={center?.name}
          isLocked={isLocked}
          onPress={() => setOpenSheet('center')}
        />
      )}
      {activityOptions.length > 0 && (
        <SelectionCard
          label={t('clock.activity')}
          value={activity?.name}
          isLocked={isLocked}
          onPress={() => setOpenSheet('activity')}
        />
      )}
      {openSheet === 'center' && <CenterSheet selection={selection} onClose={closeSheet} />}
      {openSheet === 'activity' && (
        <OptionSheet
          title={t('clock.activity')}
          options={activityOptions.map((option) => ({
            value: option.id,
            label: option.name,
            description: isLocationRequired(company, option) ? t('clock.needsLocation') : undefined,
          }))}
          value={activity?.id}
          onSelect={selection.chooseActivity}
          onClose={closeSheet}
        />
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: { flexDirection: 'row', gap: 10 },
  card: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '34%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 14,
    paddingVertical: 9,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    boxShadow: CARD_SHADOW,
  },
  texts: { flexGrow: 1, flexShrink: 1 },
}));

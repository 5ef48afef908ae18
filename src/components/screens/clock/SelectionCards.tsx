import { isLocationRequired } from '@larkshift/domain/clock/evaluateGeofence';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OptionSheet } from '@/components/ui/OptionSheet';
import type { ClockSelection } from '@/hooks/clock/useClockSelection';
import { useSession } from '@/hooks/session/useSession';

import { CenterSheet } from './CenterSheet';
import { SelectionCard } from './SelectionCard';

/** With nothing to choose, the row names the company, so that the buttons below keep their position. */
export function SelectionCards({ selection }: { selection: ClockSelection }): ReactNode {
  const { t } = useTranslation();
  const { company } = useSession();
  const [openSheet, setOpenSheet] = useState<'center' | 'activity' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const { centerOptions, activityOptions, activity, isLocked } = selection;

  const renderCard = (field: 'center' | 'activity'): ReactNode => (
    <SelectionCard
      label={t(`clock.${field}`)}
      value={selection[field]?.name ?? t(isLocked ? 'common.none' : 'common.choose')}
      onPress={isLocked ? undefined : () => setOpenSheet(field)}
    />
  );

  return (
    <View style={styles.row}>
      {centerOptions.length > 0 && renderCard('center')}
      {activityOptions.length > 0 && renderCard('activity')}
      {centerOptions.length + activityOptions.length === 0 && (
        <SelectionCard label={t('clock.company')} value={company.name} />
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

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: 10 } });

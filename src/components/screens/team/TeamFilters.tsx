import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChipGroup } from '@/components/ui/ChipGroup';
import { IconButton } from '@/components/ui/IconButton';
import { SearchField } from '@/components/ui/SearchField';
import { Text } from '@/components/ui/Text';
import { useCenterOptions } from '@/hooks/company/useCenterOptions';
import type { TeamPage } from '@/hooks/team/useTeamPage';
import type { TeamSchedule } from '@/hooks/team/useTeamSchedule';

function PageControls({ page }: { page: TeamPage }): ReactNode {
  const { t } = useTranslation();
  const { pageNumber, showPreviousPage, showNextPage } = page;
  if (!showPreviousPage && !showNextPage) return null;
  return (
    <View style={styles.pages}>
      <IconButton
        icon="arrow-back"
        label={t('team.previousPage')}
        disabled={!showPreviousPage}
        onPress={() => showPreviousPage?.()}
      />
      <Text variant="detailStrong" color="muted" aria-live="polite">
        {t('team.page', { pageNumber })}
      </Text>
      <IconButton
        icon="arrow-forward"
        label={t('team.nextPage')}
        disabled={!showNextPage}
        onPress={() => showNextPage?.()}
      />
    </View>
  );
}

/** The center filter and, for a team of several pages, the search and the page controls. */
export function TeamFilters({ schedule }: { schedule: TeamSchedule }): ReactNode {
  const { t } = useTranslation();
  const centerOptions = useCenterOptions(schedule.centerId);
  return (
    <>
      {centerOptions.length > 1 && (
        <ChipGroup
          options={[{ value: null, label: t('team.allCenters') }, ...centerOptions]}
          value={schedule.centerId}
          onChange={schedule.setCenterId}
        />
      )}
      {(schedule.page.isLargeTeam || schedule.searchText !== '') && (
        <SearchField
          label={t('team.search')}
          value={schedule.searchText}
          onChange={schedule.setSearchText}
        />
      )}
      <PageControls page={schedule.page} />
    </>
  );
}

const styles = StyleSheet.create({
  pages: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});

import { LISTED_PRESENCE_STATUSES } from '@larkshift/domain/presence/presence';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PresenceRow } from '@/components/screens/admin/PresenceRow';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { EmptyState } from '@/components/ui/EmptyState';
import { GroupedList } from '@/components/ui/GroupedList';
import { Screen } from '@/components/ui/Screen';
import { usePresenceList } from '@/hooks/admin/usePresenceList';
import { mapQueryResult } from '@/hooks/queries/queryResult';
import { useCenterNames } from '@/hooks/shifts/useCenterNames';

export default function PresenceScreen(): ReactNode {
  const { t } = useTranslation();
  const params = useLocalSearchParams();
  const status = LISTED_PRESENCE_STATUSES.find((value) => value === params.status) ?? 'working';
  const getCenterName = useCenterNames();
  const { result, loadMore } = usePresenceList(status);
  const sections = mapQueryResult(result, ({ records, personCount }) => {
    const detail = t('common.personCount', { count: personCount });
    return [{ key: status, title: t(`team.presence.${status}`), detail, items: records }];
  });

  return (
    <Screen title={t('team.presenceTitle')}>
      <GroupedList
        result={sections}
        getKey={({ employeeId }) => employeeId}
        renderRow={(record) => <PresenceRow record={record} getCenterName={getCenterName} />}
        onEndReached={loadMore}
        header={
          <ChipGroup
            options={LISTED_PRESENCE_STATUSES.map((value) => ({
              value,
              label: t(`team.presence.${value}`),
            }))}
            value={status}
            onChange={(value) => router.setParams({ status: value })}
          />
        }
        empty={
          <EmptyState
            icon="people-outline"
            title={t(`team.nobody.${status}`)}
            message={t('team.updatesLive')}
          />
        }
      />
    </Screen>
  );
}

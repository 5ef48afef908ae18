import { LISTED_PRESENCE_STATUSES } from '@larkshift/domain/shifts/getPresence';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PresenceRow } from '@/components/screens/team/PresenceRow';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { EmptyState } from '@/components/ui/EmptyState';
import { GroupedList } from '@/components/ui/GroupedList';
import { Screen } from '@/components/ui/Screen';
import { mapQueryResult } from '@/hooks/queries/queryResult';
import { useCompanyPresence } from '@/hooks/team/useCompanyPresence';

export default function PresenceScreen(): ReactNode {
  const { t } = useTranslation();
  const params = useLocalSearchParams();
  const status = LISTED_PRESENCE_STATUSES.find((value) => value === params.status) ?? 'working';
  const sections = mapQueryResult(useCompanyPresence(), (groups) => {
    const items = groups[status];
    const detail = t('common.personCount', { count: items.length });
    return [{ key: status, title: t(`team.presence.${status}`), detail, items }];
  });

  return (
    <Screen title={t('team.presenceTitle')}>
      <GroupedList
        result={sections}
        getKey={({ employeeId }) => employeeId}
        renderRow={(entry) => <PresenceRow {...entry} />}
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

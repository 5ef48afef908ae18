import type { Center } from '@larkshift/domain/company/center';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CenterRow } from '@/components/screens/company/CenterRow';
import { RestoreCenterSheet } from '@/components/screens/company/RestoreCenterSheet';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { GroupedList } from '@/components/ui/GroupedList';
import { Screen } from '@/components/ui/Screen';
import { useCenters } from '@/hooks/company/useCompanyRecords';
import { mapQueryResult } from '@/hooks/queries/queryResult';

export default function CentersScreen(): ReactNode {
  const { t } = useTranslation();
  const [centerToRestore, setCenterToRestore] = useState<Center | null>(null);
  const sections = mapQueryResult(useCenters(), (centers) => [
    { key: 'current', items: centers.filter(({ archived }) => !archived) },
    {
      key: 'archived',
      title: t('company.centers.archived'),
      items: centers.filter(({ archived }) => archived),
    },
  ]);
  const openCenter = (center: Center): void =>
    center.archived ? setCenterToRestore(center) : router.push(`/admin/centers/${center.id}`);

  return (
    <Screen
      title={t('company.centers.title')}
      footer={
        <Button
          label={t('company.centers.add')}
          onPress={() => router.push('/admin/centers/new')}
        />
      }
    >
      <GroupedList
        result={sections}
        getKey={({ id }) => id}
        renderRow={(center) => <CenterRow center={center} onPress={() => openCenter(center)} />}
        empty={
          <EmptyState
            icon="business-outline"
            title={t('company.centers.emptyTitle')}
            message={t('company.centers.emptyMessage')}
          />
        }
      />
      {centerToRestore && (
        <RestoreCenterSheet center={centerToRestore} onClose={() => setCenterToRestore(null)} />
      )}
    </Screen>
  );
}

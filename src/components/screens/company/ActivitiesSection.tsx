import type { Activity } from '@larkshift/domain/company/activity';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { QueryView } from '@/components/ui/QueryView';
import { Section } from '@/components/ui/Section';
import { Skeleton } from '@/components/ui/Skeleton';
import { useActivities } from '@/hooks/company/useCompanyRecords';

function ActivityRow({ activity }: { activity: Activity }): ReactNode {
  const { t } = useTranslation();
  const { id, name, requiresLocation, active } = activity;
  const locationKey = requiresLocation ? 'requiresLocation' : 'anywhere';
  return (
    <ListRow
      leading={
        <IconTile
          icon={requiresLocation ? 'location-outline' : 'globe-outline'}
          tone={active ? 'info' : 'muted'}
        />
      }
      title={name}
      titleColor={active ? 'text' : 'muted'}
      subtitle={t(`company.activities.${active ? locationKey : 'inactive'}`)}
      onPress={() => router.push(`/admin/activities/${id}`)}
    />
  );
}

export function ActivitiesSection(): ReactNode {
  const { t } = useTranslation();
  return (
    <QueryView result={useActivities()} skeleton={<Skeleton rowCount={2} />}>
      {(activities) => (
        <Section title={t('company.activities.title')} footer={t('company.activities.hint')}>
          {activities.map((activity) => (
            <ActivityRow key={activity.id} activity={activity} />
          ))}
          <ListRow
            leading={<IconTile icon="add" tone="primary" />}
            title={t('company.activities.add')}
            titleColor="primary"
            showsChevron={false}
            onPress={() => router.push('/admin/activities/new')}
          />
        </Section>
      )}
    </QueryView>
  );
}

import type { Employee } from '@larkshift/domain/employees/employee';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';

const LINK_TILES = {
  hours: { icon: 'time-outline', tone: 'primary' },
  shifts: { icon: 'calendar-outline', tone: 'info' },
  requests: { icon: 'file-tray-outline', tone: 'warning' },
  documents: { icon: 'folder-outline', tone: 'success' },
  messages: { icon: 'chatbubbles-outline', tone: 'primary' },
  fileLeave: { icon: 'sunny-outline', tone: 'success' },
  fileCorrection: { icon: 'create-outline', tone: 'warning' },
} as const;

function LinkRow({ name, path }: { name: keyof typeof LINK_TILES; path: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <ListRow
      leading={<IconTile {...LINK_TILES[name]} />}
      title={t(`employees.links.${name}`)}
      onPress={() => router.push(path)}
    />
  );
}

export function EmployeeRecordLinks({ employee }: { employee: Employee }): ReactNode {
  const { t } = useTranslation();
  const { id, active } = employee;
  return (
    <>
      <Section title={t('employees.person.recordsSection')}>
        <LinkRow name="hours" path={`/history?employeeId=${id}`} />
        {active && <LinkRow name="shifts" path={`/admin/shifts?employeeId=${id}`} />}
        <LinkRow name="requests" path={`/admin/employees/${id}/requests`} />
        <LinkRow name="documents" path={`/admin/documents?employeeId=${id}`} />
        <LinkRow name="messages" path={`/admin/messages/${id}`} />
      </Section>
      <Section title={t('employees.person.onBehalfSection')}>
        <LinkRow name="fileLeave" path={`/requests/new?employeeId=${id}`} />
        <LinkRow name="fileCorrection" path={`/corrections/new?employeeId=${id}`} />
      </Section>
    </>
  );
}

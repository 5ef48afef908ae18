import { type AuditArea, AUDIT_AREAS } from '@larkshift/domain/audit/auditAreas';
import type { AuditEntry } from '@larkshift/domain/audit/auditEntry';
import { getDateYear } from '@larkshift/domain/time/calendarDates';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AuditEntryRow } from '@/components/screens/audit/AuditEntryRow';
import { AuditEntrySheet } from '@/components/screens/audit/AuditEntrySheet';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { EmptyState } from '@/components/ui/EmptyState';
import { GroupedList } from '@/components/ui/GroupedList';
import { Screen } from '@/components/ui/Screen';
import { useAuditLog } from '@/hooks/audit/useAuditLog';
import { mapQueryResult } from '@/hooks/queries/queryResult';
import { useToday } from '@/hooks/time/useCurrentTime';
import { useFormatters } from '@/hooks/time/useFormatters';
import { capitalizeText } from '@/i18n/formatters';

export default function ActivityLogScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const currentYear = getDateYear(useToday());
  const [area, setArea] = useState<AuditArea | null>(null);
  const [openEntry, setOpenEntry] = useState<AuditEntry | null>(null);
  const auditLog = useAuditLog(area);

  const sections = mapQueryResult(auditLog, (days) =>
    days.map(({ date, entries }) => ({
      key: date,
      title: capitalizeText(formatDate(date, 'full')),
      detail: getDateYear(date) === currentYear ? undefined : String(getDateYear(date)),
      items: entries,
    })),
  );
  const areaOptions = [
    { value: null, label: t('common.all') },
    ...AUDIT_AREAS.map((value) => ({ value, label: t(`audit.areas.${value}`) })),
  ];

  return (
    <Screen title={t('audit.title')}>
      <GroupedList
        result={sections}
        getKey={({ id }) => id}
        renderRow={(entry) => <AuditEntryRow entry={entry} onPress={() => setOpenEntry(entry)} />}
        header={<ChipGroup options={areaOptions} value={area} onChange={setArea} />}
        empty={
          <EmptyState
            icon="reader-outline"
            title={t('audit.emptyTitle')}
            message={t('audit.emptyMessage')}
          />
        }
        onEndReached={auditLog.loadMore}
      />
      {openEntry && <AuditEntrySheet entry={openEntry} onClose={() => setOpenEntry(null)} />}
    </Screen>
  );
}

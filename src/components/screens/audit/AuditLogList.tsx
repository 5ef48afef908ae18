import type { AuditArea } from '@larkshift/domain/audit/auditAreas';
import type { AuditEntry } from '@larkshift/domain/audit/auditEntry';
import { getDateYear } from '@larkshift/domain/time/calendarDates';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { GroupedList } from '@/components/ui/GroupedList';
import { useAuditLog } from '@/hooks/audit/useAuditLog';
import { mapQueryResult } from '@/hooks/queries/queryResult';
import { useToday } from '@/hooks/time/useCurrentTime';
import { useFormatters } from '@/hooks/time/useFormatters';
import { capitalizeText } from '@/i18n/formatters';

import { AuditEntryRow } from './AuditEntryRow';

interface AuditLogListProps {
  area: AuditArea | null;
  header: ReactNode;
  onPressEntry: (entry: AuditEntry) => void;
}

export function AuditLogList({ area, header, onPressEntry }: AuditLogListProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const currentYear = getDateYear(useToday());
  const auditLog = useAuditLog(area);
  const sections = mapQueryResult(auditLog, (days) =>
    days.map(({ date, entries }) => ({
      key: date,
      title: capitalizeText(formatDate(date, 'full')),
      detail: getDateYear(date) === currentYear ? undefined : String(getDateYear(date)),
      items: entries,
    })),
  );

  return (
    <GroupedList
      result={sections}
      getKey={({ id }) => id}
      renderRow={(entry) => <AuditEntryRow entry={entry} onPress={() => onPressEntry(entry)} />}
      header={header}
      empty={
        <EmptyState
          icon="reader-outline"
          title={t('audit.emptyTitle')}
          message={t('audit.emptyMessage')}
        />
      }
      onEndReached={auditLog.loadMore}
    />
  );
}

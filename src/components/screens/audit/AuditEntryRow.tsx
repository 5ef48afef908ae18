import { type AuditArea, AUDIT_AREAS_BY_ACTION } from '@larkshift/domain/audit/auditAreas';
import type { AuditEntry } from '@larkshift/domain/audit/auditEntry';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/time/useFormatters';
import type { Tone } from '@/styles/colors';

import { formatAuditValue } from './formatAuditValue';

const AREA_TILES: Record<AuditArea, { icon: IconName; tone: Tone }> = {
  people: { icon: 'people-outline', tone: 'primary' },
  requests: { icon: 'checkmark-done-outline', tone: 'warning' },
  shifts: { icon: 'calendar-outline', tone: 'info' },
  holidays: { icon: 'flag-outline', tone: 'warning' },
  documents: { icon: 'document-text-outline', tone: 'success' },
  payroll: { icon: 'stats-chart-outline', tone: 'danger' },
  company: { icon: 'settings-outline', tone: 'muted' },
};

interface AuditEntryRowProps {
  entry: AuditEntry;
  onPress: () => void;
}

export function AuditEntryRow({ entry, onPress }: AuditEntryRowProps): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { month, employeeCount } = { ...entry.before, ...entry.after };
  const describeSubject = (): string => {
    if (entry.subjectName) return entry.subjectName;
    if (month) return formatAuditValue('month', month, formatters);
    return typeof employeeCount === 'number'
      ? t('common.personCount', { count: employeeCount })
      : '';
  };

  const title = t(`audit.actions.${entry.action}`);
  const subject = describeSubject();
  const byline = t('audit.byline', {
    name: entry.actorName,
    time: formatters.formatTime(entry.createdAt),
  });
  return (
    <ListRow
      leading={<IconTile {...AREA_TILES[AUDIT_AREAS_BY_ACTION[entry.action]]} />}
      title={title}
      accessibilityLabel={[title, subject, byline].filter(Boolean).join(', ')}
      onPress={onPress}
    >
      {subject !== '' && <Text numberOfLines={2}>{subject}</Text>}
      <Text variant="detail" color="muted">
        {byline}
      </Text>
    </ListRow>
  );
}

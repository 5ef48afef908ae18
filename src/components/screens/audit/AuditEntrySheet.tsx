import type { AuditEntry } from '@larkshift/domain/audit/auditEntry';
import { getLocalDate } from '@larkshift/domain/time/wallClock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FieldRow } from '@/components/ui/FieldRow';
import { Icon } from '@/components/ui/Icon';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useSession } from '@/hooks/session/useSession';
import { useFormatters } from '@/hooks/time/useFormatters';
import { spacing } from '@/styles/tokens';

import { type AuditChange, listAuditChanges } from './listAuditChanges';

function ChangeRow({ change: { label, previousText, text } }: { change: AuditChange }): ReactNode {
  const { t } = useTranslation();
  if (previousText === null) return <FieldRow label={label} value={text} />;
  return (
    <View
      accessible
      role="group"
      aria-label={t('audit.change', { label, before: previousText, after: text })}
      style={styles.change}
    >
      <Text variant="detailStrong" color="muted">
        {label}
      </Text>
      <View style={styles.values}>
        <Text variant="label" color="muted" style={styles.previous}>
          {previousText}
        </Text>
        <Icon name="arrow-forward" size={16} />
        <Text variant="title">{text}</Text>
      </View>
    </View>
  );
}

interface AuditEntrySheetProps {
  entry: AuditEntry;
  onClose: () => void;
}

export function AuditEntrySheet({ entry, onClose }: AuditEntrySheetProps): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const date = getLocalDate(entry.createdAt, useSession().company.timezone);
  const dateText = formatters.formatDate(date, 'shortWithYear');
  const changes = listAuditChanges(entry, formatters);

  return (
    <Sheet title={t(`audit.actions.${entry.action}`)} onClose={onClose} isGrouped>
      {entry.subjectName !== '' && <Text variant="title">{entry.subjectName}</Text>}
      {changes.length > 0 && (
        <Section>
          {changes.map((change) => (
            <ChangeRow key={change.label} change={change} />
          ))}
        </Section>
      )}
      <Section>
        <FieldRow label={t('audit.actor')} value={entry.actorName} />
        <FieldRow
          label={t('audit.time')}
          value={`${dateText}, ${formatters.formatTime(entry.createdAt)}`}
        />
        {entry.reason !== '' && <FieldRow label={t('audit.reason')} value={entry.reason} />}
      </Section>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  change: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  values: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  previous: { textDecorationLine: 'line-through' },
});

import type { EventSummary } from '@larkshift/domain/corrections/summarizeEvents';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useDayTimeFormatter } from '@/hooks/history/useDayTimeFormatter';
import { formatDuration } from '@/i18n/formatters';

interface DayVersionSummaryProps {
  kind: 'recorded' | 'requested';
  date: string;
  summary: EventSummary;
  align?: 'right';
}

export function DayVersionSummary({
  kind,
  date,
  summary,
  align,
}: DayVersionSummaryProps): ReactNode {
  const { t } = useTranslation();
  const formatDayTime = useDayTimeFormatter();
  const { start, end, workedMinutes, breakMinutes } = summary;
  const isRequested = kind === 'requested';
  const endText = end === null ? t('history.noEnd') : formatDayTime(end, date);
  const emptyText = t(isRequested ? 'corrections.didNotWork' : 'history.flags.no_entries');
  return (
    <View accessible>
      <Text variant="detail" color="muted" align={align}>
        {t(`corrections.comparison.${kind}`)}
        {workedMinutes > 0 && ` · ${formatDuration(workedMinutes)}`}
      </Text>
      <Text variant="bodyStrong" color={isRequested ? 'text' : 'muted'} align={align} tabular>
        {start === null ? emptyText : `${formatDayTime(start, date)} – ${endText}`}
      </Text>
      {breakMinutes > 0 && (
        <Text variant="detail" color="muted" align={align}>
          {t('history.break', { minutes: breakMinutes })}
        </Text>
      )}
    </View>
  );
}

import { LEAVE_CATEGORIES } from '@larkshift/domain/requests/employeeRequest';
import type { TimesheetRow } from '@larkshift/domain/timesheets/contracts';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { BadgeRow } from '@/components/ui/BadgeRow';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { formatDuration, formatSignedDuration } from '@/i18n/formatters';
import type { Tone } from '@/styles/colors';
import { useIsLargeText } from '@/styles/useIsLargeText';

interface PersonTimesheetRowProps {
  row: TimesheetRow;
  month: string;
  isBlocked: boolean;
}

export function PersonTimesheetRow({ row, month, isBlocked }: PersonTimesheetRowProps): ReactNode {
  const { t } = useTranslation();
  // At large text sizes ListRow moves its trailing element below the texts.
  const align = useIsLargeText() ? undefined : 'right';
  const { employeeId, fullName, totals, flaggedDayCount } = row;
  const workedText = formatDuration(totals.workedMinutes);
  const differenceText = formatSignedDuration(totals.differenceMinutes);
  const scheduledText = t('timesheets.row.scheduled', { minutes: totals.scheduledMinutes });
  const leaveTexts = LEAVE_CATEGORIES.filter((category) => totals.leaveDays[category] > 0).map(
    (category) =>
      `${t(`common.categories.${category}`)}: ${t('common.dayCount', { count: totals.leaveDays[category] })}`,
  );

  const badges: { label: string; tone: Tone }[] = [];
  if (isBlocked) badges.push({ label: t('timesheets.row.blocked'), tone: 'danger' });
  if (flaggedDayCount > 0) {
    badges.push({
      label: t('timesheets.row.flagged', { count: flaggedDayCount }),
      tone: 'warning',
    });
  }
  if (!row.active) badges.push({ label: t('timesheets.row.leaver'), tone: 'muted' });

  return (
    <ListRow
      leading={<Avatar fullName={fullName} />}
      title={fullName}
      subtitle={[scheduledText, ...leaveTexts].join('\n')}
      trailing={
        <View>
          <Text variant="bodyStrong" align={align} tabular>
            {workedText}
          </Text>
          {totals.differenceMinutes !== 0 && (
            <Text
              variant="detail"
              color={totals.differenceMinutes > 0 ? 'success' : 'muted'}
              align={align}
              tabular
            >
              {differenceText}
            </Text>
          )}
        </View>
      }
      accessibilityLabel={[
        fullName,
        t('timesheets.row.figures', { workedText, differenceText }),
        scheduledText,
        ...leaveTexts,
        ...badges.map(({ label }) => label),
      ].join(', ')}
      onPress={() => router.push(`/history?employeeId=${employeeId}&month=${month}`)}
    >
      <BadgeRow>
        {badges.map((badge) => (
          <Badge key={badge.label} {...badge} />
        ))}
      </BadgeRow>
    </ListRow>
  );
}

import type { EmployeeRequest } from '@larkshift/domain/requests/employeeRequest';
import { isNightShift } from '@larkshift/domain/shifts/isNightShift';
import type { ScheduleDay } from '@larkshift/domain/shifts/scheduleDay';
import type { Shift } from '@larkshift/domain/shifts/shift';
import { endsNextDay, getShiftDetails } from '@larkshift/domain/shifts/shiftDetails';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { BadgeRow } from '@/components/ui/BadgeRow';
import { DateTile } from '@/components/ui/DateTile';
import { ListRow } from '@/components/ui/ListRow';
import { RowDivider } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useSession } from '@/hooks/session/useSession';
import { useCenterNames } from '@/hooks/shifts/useCenterNames';
import { useToday } from '@/hooks/time/useCurrentTime';
import { useFormatters } from '@/hooks/time/useFormatters';
import { formatDuration } from '@/i18n/formatters';
import type { Tone } from '@/styles/colors';

import { describeLeave } from './describeLeave';

interface ScheduleDayRowsProps {
  day: ScheduleDay;
  onPressShift?: (shift: Shift) => void;
}

function getLeaveTone({ status }: EmployeeRequest): Tone {
  return status === 'pending' ? 'warning' : 'success';
}

function ShiftRow({
  day,
  shift,
  onPressShift,
}: ScheduleDayRowsProps & { shift: Shift }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatTimeRange } = useFormatters();
  const details = getShiftDetails(shift, useSession().company.timezone);
  const centerName = useCenterNames()(shift.centerId);
  const isToday = day.date === useToday();
  const { leave, holiday } = day;
  const isNight = isNightShift(details);
  const timeRange = formatTimeRange(shift);
  const duration = formatDuration(shift.theoreticalMinutes);
  const label = [
    formatDate(day.date, 'full'),
    timeRange,
    endsNextDay(details) && t('shifts.endsNextDay'),
    duration,
    centerName,
    shift.note,
    leave && describeLeave(leave),
    holiday?.name,
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <View accessible={!onPressShift} aria-label={onPressShift ? undefined : label}>
      <ListRow
        leading={<DateTile date={day.date} isToday={isToday} />}
        title={endsNextDay(details) ? `${timeRange} +1` : timeRange}
        subtitle={centerName}
        accessibilityLabel={label}
        onPress={onPressShift && (() => onPressShift(shift))}
        trailing={
          <Badge
            label={duration}
            tone={isNight ? 'info' : 'primary'}
            icon={isNight ? 'moon' : undefined}
          />
        }
      >
        {shift.note !== '' && <Text variant="detail">{shift.note}</Text>}
        <BadgeRow>
          {leave && <Badge label={describeLeave(leave)} tone={getLeaveTone(leave)} />}
          {holiday && <Badge label={holiday.name} tone="muted" />}
        </BadgeRow>
      </ListRow>
    </View>
  );
}

function FreeDayRow({ day: { date, leave, holiday } }: { day: ScheduleDay }): ReactNode {
  const { t } = useTranslation();
  const isToday = date === useToday();
  const badge = leave
    ? ({ label: t('shifts.marks.leave'), tone: getLeaveTone(leave) } as const)
    : holiday && ({ label: t('shifts.marks.holiday'), tone: 'muted' } as const);
  return (
    <ListRow
      leading={<DateTile date={date} isToday={isToday} />}
      title={leave ? describeLeave(leave) : (holiday?.name ?? t('shifts.noShift'))}
      titleColor="muted"
      trailing={badge && <Badge {...badge} />}
    />
  );
}

/** One row per shift, or one row for a day without shifts. */
export function ScheduleDayRows({ day, onPressShift }: ScheduleDayRowsProps): ReactNode {
  if (day.shifts.length === 0) return <FreeDayRow day={day} />;
  return day.shifts.map((shift, index) => (
    <Fragment key={index}>
      {index > 0 && <RowDivider />}
      <ShiftRow day={day} shift={shift} onPressShift={onPressShift} />
    </Fragment>
  ));
}

import { planReminders, type Reminder } from '@larkshift/domain/reminders/planReminders';
import { hashKey } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import type { LocalNotification } from '@/ports/localNotifications';

import { useOwnClockEvents } from '../clock/useOwnClockEvents';
import { useNotificationPermission } from '../notifications/useNotificationPermission';
import { useLeaveRequests } from '../requests/useLeaveRequests';
import { useSession } from '../session/useSession';
import { useUpcomingShifts } from '../shifts/useUpcomingShifts';
import { useServerClock, useToday } from '../time/useCurrentTime';
import { useFormatters } from '../time/useFormatters';
import { useDependencies } from '../useDependencies';
import { useReminderSettings } from './useReminderSettings';

/** Keeps the phone's scheduled notifications equal to the plan. endSession cancels them. */
export function useReminderSchedule(): void {
  const { t } = useTranslation();
  const { localNotifications } = useDependencies();
  const { employee, company, serverOffsetMs } = useSession();
  const { language, formatTime } = useFormatters();
  const getNow = useServerClock();
  const today = useToday();
  const { settings } = useReminderSettings();
  const { permission } = useNotificationPermission();
  const openSession = useOwnClockEvents().state?.openSession ?? null;
  const { data: shifts } = useUpcomingShifts();
  const lastShiftDate = shifts?.at(-1)?.date ?? today;
  const { data: leave = [] } = useLeaveRequests(employee, {
    startDate: today,
    endDate: lastShiftDate > today ? lastShiftDate : today,
  });

  function buildNotification({ type, shift, at }: Reminder): LocalNotification & { at: number } {
    const time = formatTime(type === 'shift_start' ? shift.start : shift.end);
    return {
      id: `${type}-${shift.id}`,
      title: t(`account.reminders.notifications.${type}.title`, { time }),
      body: t(`account.reminders.notifications.${type}.body`),
      path: '/',
      at,
    };
  }

  // Until the shifts load, the schedule from the previous launch stays in place.
  const input =
    shifts && settings && permission === 'granted'
      ? { shifts, leave, openSession, settings, serverOffsetMs }
      : null;
  const inputHash = hashKey([input, language, company.timezone, today]);

  const scheduleReminders = useEffectEvent(() => {
    if (!input) return;
    localNotifications
      .replaceScheduled(planReminders({ ...input, now: getNow() }).map(buildNotification))
      .catch((error: unknown) => console.warn('Scheduling the reminders failed', error));
  });
  useEffect(() => scheduleReminders(), [inputHash]);
}

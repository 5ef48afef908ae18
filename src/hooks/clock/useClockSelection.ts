import { selectCenter } from '@larkshift/domain/clock/evaluateGeofence';
import { rankClockInCenterIds } from '@larkshift/domain/clock/planClockIn';
import type { Activity } from '@larkshift/domain/company/activity';
import type { Center } from '@larkshift/domain/company/center';
import { useState } from 'react';

import type { ClockDay } from './useClockDay';

export interface ClockSelection {
  /** Empty when the company does not allocate by center. */
  centerOptions: Center[];
  activityOptions: Activity[];
  /** The open session's center and activity, or else those that the next clock-in will use. */
  center: Center | null;
  activity: Activity | null;
  isLocked: boolean;
  chooseCenter: (centerId: string) => void;
  chooseActivity: (activityId: string) => void;
}

/** A choice lasts for one work date, so that each day starts from its own shift's center. */
function useDailyChoice(date: string): [string | null, (id: string) => void] {
  const [choice, setChoice] = useState<{ date: string; id: string } | null>(null);
  return [choice?.date === date ? choice.id : null, (id) => setChoice({ date, id })];
}

export function useClockSelection({
  settings,
  status,
  state,
  date,
  now,
}: ClockDay): ClockSelection {
  const { company, centers, activities } = settings;
  const [centerId, chooseCenter] = useDailyChoice(date);
  const [activityId, chooseActivity] = useDailyChoice(date);
  const centerOptions = centers.filter((center) => company.allocateByCenter && !center.archived);
  const activityOptions = activities.filter((activity) => activity.active);
  const choices = { centerOptions, activityOptions, chooseCenter, chooseActivity };

  const session = status === 'off' ? null : state?.openSession;
  if (session) {
    return {
      ...choices,
      center: centers.find(({ id }) => id === session.centerId) ?? null,
      activity: activities.find(({ id }) => id === session.activityId) ?? null,
      isLocked: true,
    };
  }
  const rankedCenterIds = rankClockInCenterIds(settings, { at: now, centerId });
  const onlyCenter = centerOptions.length === 1 ? centerOptions[0] : undefined;
  return {
    ...choices,
    center: selectCenter(centerOptions, rankedCenterIds, null) ?? onlyCenter ?? null,
    activity:
      activityOptions.find(({ id }) => id === activityId) ??
      activityOptions.find((activity) => activity.requiresLocation) ??
      activityOptions[0] ??
      null,
    isLocked: false,
  };
}

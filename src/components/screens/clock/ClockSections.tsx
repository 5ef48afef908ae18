import { isLocationRequired } from '@larkshift/domain/clock/evaluateGeofence';
import type { ReactNode } from 'react';

import { useClockDay } from '@/hooks/clock/useClockDay';
import { useClockSelection } from '@/hooks/clock/useClockSelection';

import { ClockControls } from './ClockControls';
import { ClockProblems } from './ClockProblems';
import { ClockTabSkeleton } from './ClockTabSkeleton';
import { DayEntries } from './DayEntries';
import { SelectionCards } from './SelectionCards';
import { SyncNotices } from './SyncNotices';
import { TimerCard } from './TimerCard';

/** Whatever can appear or disappear comes after the buttons, so that they never move. */
export function ClockSections(): ReactNode {
  const day = useClockDay();
  const selection = useClockSelection(day);
  if (day.isLoading) return <ClockTabSkeleton />;
  return (
    <>
      <TimerCard day={day} />
      <SelectionCards selection={selection} />
      <ClockControls day={day} selection={selection} />
      <SyncNotices day={day} />
      <ClockProblems day={day} />
      <DayEntries
        day={day}
        checksLocation={isLocationRequired(day.settings.company, selection.activity)}
      />
    </>
  );
}

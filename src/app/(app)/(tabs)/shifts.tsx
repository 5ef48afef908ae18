import { type ReactNode, useState } from 'react';

import { OwnSchedule } from '@/components/screens/shifts/OwnSchedule';
import { TeamSchedules } from '@/components/screens/team/TeamSchedules';
import { TeamSwitch } from '@/components/screens/team/TeamSwitch';
import { useSession } from '@/hooks/session/useSession';
import { useScheduleParams } from '@/hooks/shifts/useScheduleParams';

function Schedules({ linkedDate }: { linkedDate: string | undefined }): ReactNode {
  const hasTeam = useSession().employee.role !== 'employee';
  const [showsTeam, setShowsTeam] = useState(false);
  const teamSwitch = hasTeam && <TeamSwitch value={showsTeam} onChange={setShowsTeam} />;
  return hasTeam && showsTeam ? (
    <TeamSchedules teamSwitch={teamSwitch} />
  ) : (
    <OwnSchedule linkedDate={linkedDate} teamSwitch={teamSwitch} />
  );
}

export default function ShiftsTab(): ReactNode {
  const { date } = useScheduleParams();
  // The tab stays mounted, so a notification's date resets it through the key.
  return <Schedules key={date} linkedDate={date} />;
}

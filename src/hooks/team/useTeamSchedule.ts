import type { Employee } from '@larkshift/domain/employees/employee';
import { groupByEmployee } from '@larkshift/domain/records/groupByEmployee';
import { groupTeamByCenter } from '@larkshift/domain/shifts/groupTeamByCenter';
import type { ScheduleRecords } from '@larkshift/domain/shifts/scheduleDay';
import { sortShifts } from '@larkshift/domain/shifts/sortShifts';
import { getDateYear } from '@larkshift/domain/time/calendarDates';
import { useState } from 'react';

import { buildTeamShiftsQuery } from '@/services/shifts.service';
import { buildApprovedRequestsQuery } from '@/services/team.service';

import { useCenters, useHolidays } from '../company/useCompanyRecords';
import { combineQueryResults, mapQueryResult, type QueryResult } from '../queries/queryResult';
import { useLiveQuery } from '../queries/useLiveQuery';
import { useSession } from '../session/useSession';
import { type SchedulePeriod, useSchedulePeriod } from './useSchedulePeriod';
import { type TeamPage, useTeamPage } from './useTeamPage';

export interface MemberSchedule extends ScheduleRecords {
  employee: Employee;
}

interface CenterGroup {
  /** Null for the members with no default center and no shift. */
  center: { id: string; name: string } | null;
  members: MemberSchedule[];
}

export interface TeamSchedule {
  groups: QueryResult<CenterGroup[]>;
  /** The ids of the page's members, before a small team's center filter. */
  employeeIds: string[];
  period: SchedulePeriod;
  page: TeamPage;
  centerId: string | null;
  setCenterId: (centerId: string | null) => void;
  searchText: string;
  setSearchText: (searchText: string) => void;
}

/** The shifts and approved leave of one page of the user's team, with the state of its filters. */
export function useTeamSchedule(): TeamSchedule {
  const companyId = useSession().company.id;
  const [centerId, setCenterId] = useState<string | null>(null);
  const [searchText, setSearchText] = useState('');
  const period = useSchedulePeriod();
  const page = useTeamPage(centerId, searchText);
  const { range } = period;
  const employeeIds = (page.members.data ?? []).map(({ id }) => id);

  const result = combineQueryResults({
    employees: page.members,
    centers: useCenters(),
    holidays: useHolidays(getDateYear(range.startDate), getDateYear(range.endDate)),
    shifts: useLiveQuery(buildTeamShiftsQuery(companyId, range, employeeIds)),
    requests: useLiveQuery(buildApprovedRequestsQuery(companyId, range, employeeIds)),
  });

  const groups = mapQueryResult(result, ({ employees, centers, holidays, ...records }) => {
    const shifts = groupByEmployee(sortShifts(records.shifts));
    const requests = groupByEmployee(records.requests);
    const members = employees.map((employee) => ({
      employee,
      defaultCenterId: employee.defaultCenterId,
      shifts: shifts.get(employee.id) ?? [],
      requests: requests.get(employee.id) ?? [],
      holidays,
    }));
    const membersByCenter = groupTeamByCenter(members, centerId);
    return [...centers, null].map((center) => ({
      center,
      members: membersByCenter.get(center?.id ?? null) ?? [],
    }));
  });

  return { groups, employeeIds, period, page, centerId, setCenterId, searchText, setSearchText };
}

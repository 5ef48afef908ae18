import type { Employee } from '../employees/employee';
import { filterHolidaysByEmployee } from '../holidays/filterHolidaysByEmployee';
import type { Holiday } from '../holidays/holiday';
import { getWeekday, isDateInRange } from '../time/calendarDates';
import type { EmployeeRequest } from './employeeRequest';
import { getSickFraction } from './getSickFraction';

/** Decides which dates are working dates for one employee. */
export interface WorkCalendar {
  /** 1 is Monday and 7 is Sunday. */
  workWeekdays: readonly number[];
  pastWorkWeekdays?: Employee['pastWorkWeekdays'];
  holidayDates: readonly string[];
  /** Active leave. A date that it covers keeps the status that it was counted with. */
  countedLeave?: EmployeeRequest[];
}

interface CalendarRecords {
  employee: Employee;
  holidays: Holiday[];
  /** Omit them to evaluate every date again, after a change of holidays, weekdays or center. */
  requests?: EmployeeRequest[];
}

export function getWorkCalendar({ employee, holidays, requests }: CalendarRecords): WorkCalendar {
  return {
    workWeekdays: employee.workWeekdays,
    pastWorkWeekdays: employee.pastWorkWeekdays,
    holidayDates: filterHolidaysByEmployee(holidays, employee).map(({ date }) => date),
    countedLeave: requests,
  };
}

/** Returns the leave that counts `date` if it is a working date. */
function findCountingLeave(leave: EmployeeRequest[], date: string): EmployeeRequest | undefined {
  const coveringLeave = leave.filter((request) => isDateInRange(date, request));
  const isPreferred = ({ category, status }: EmployeeRequest): boolean =>
    getSickFraction(coveringLeave, date) === 1
      ? category === 'sick' && status === 'approved'
      : category === 'vacation';
  return coveringLeave.find(isPreferred) ?? coveringLeave[0];
}

export function isWorkingDate(date: string, calendar: WorkCalendar): boolean {
  const { workWeekdays, pastWorkWeekdays = [], holidayDates, countedLeave = [] } = calendar;
  const countingLeave = findCountingLeave(countedLeave, date);
  if (countingLeave) return countingLeave.countedDates.includes(date);

  const pastWeekdays = pastWorkWeekdays.find(({ lastDate }) => date <= lastDate)?.weekdays;
  return (pastWeekdays ?? workWeekdays).includes(getWeekday(date)) && !holidayDates.includes(date);
}

import type { ShiftDetails } from '@larkshift/domain/shifts/shiftDetails';
import type { ShiftPattern } from '@larkshift/domain/shifts/shiftPattern';
import { addDaysToDate, getWeekRange } from '@larkshift/domain/time/calendarDates';
import { DAY_MS, HOUR_MS } from '@larkshift/domain/time/durations';
import { toInstant } from '@larkshift/domain/time/wallClock';

import { getCollection, listRecords } from '../../functions/src/core/collections';
import type { CallerContext } from '../../functions/src/core/context';
import { handleEditShifts } from '../../functions/src/shifts/handleEditShifts';
import { handleSaveShiftPlan } from '../../functions/src/shifts/handleSaveShiftPlan';
import { createCallerContext } from '../fixtures/context';
import { createRandomId } from '../fixtures/records';
import type { CenterKey, PersonKey } from './companyProfile';
import type { SeedData } from './seedData';

const PLANNED_DAY_COUNT = 42;

const HOURS = {
  day: { startTime: '09:00', endTime: '17:30', theoreticalMinutes: 480 },
  late: { startTime: '12:30', endTime: '21:00', theoreticalMinutes: 480 },
  night: { startTime: '22:00', endTime: '06:00', theoreticalMinutes: 450 },
};

type Assignment = [person: PersonKey, center: CenterKey, hours: keyof typeof HOURS];

const WEEKLY_ASSIGNMENTS: Assignment[] = [
  ['elena', 'office', 'day'],
  ['david', 'office', 'day'],
  ['sofia', 'office', 'day'],
  ['hugo', 'office', 'day'],
  ['marco', 'warehouse', 'day'],
  ['lucia', 'warehouse', 'day'],
  ['amara', 'warehouse', 'day'],
  ['priya', 'warehouse', 'day'],
  ['jonas', 'warehouse', 'night'],
  ['omar', 'warehouse', 'night'],
  ['carmen', 'store', 'day'],
  ['tomas', 'store', 'day'],
  ['inmaculada', 'store', 'day'],
  ['mei', 'store', 'day'],
  ['pau', 'store', 'late'],
];

/** These people have a shift today on any weekday. The overlap rule skips one that exists. */
const SCHEDULED_TODAY: PersonKey[] = ['lucia', 'marco', 'amara', 'priya', 'tomas', 'jonas'];

/** dayIndex counts from next Monday, which is 0. */
const EDITS: { assignment: Assignment; dayIndex: number; note: string }[] = [
  { assignment: ['lucia', 'store', 'day'], dayIndex: 2, note: 'Covering deliveries at the store' },
  { assignment: ['lucia', 'warehouse', 'night'], dayIndex: 10, note: 'Stock count' },
  { assignment: ['lucia', 'warehouse', 'night'], dayIndex: 11, note: 'Stock count' },
  { assignment: ['amara', 'warehouse', 'late'], dayIndex: 1, note: 'Late container at dock 3' },
];

function buildDetails(
  { centers }: SeedData,
  [, center, hours]: Assignment,
  note = '',
): ShiftDetails {
  return { centerId: centers[center].id, ...HOURS[hours], note };
}

/** The standing schedule predates the inboxes' contents, so it sends no notification. */
function createSilentContext(seedData: SeedData, now: number): CallerContext {
  const context = createCallerContext(seedData.people.elena, now);
  return { ...context, pushSender: { send: () => undefined } };
}

async function seedAssignment(seedData: SeedData, assignment: Assignment): Promise<void> {
  const { company, people, today, historyStartDate } = seedData;
  const [personKey] = assignment;
  const { id, workWeekdays } = people[personKey];
  const plannedAt = toInstant({ date: historyStartDate, time: '10:00' }, company.timezone) - DAY_MS;
  const savePattern = (startDate: string, repeat: ShiftPattern['repeat']): Promise<unknown> =>
    handleSaveShiftPlan(createSilentContext(seedData, plannedAt), {
      changeId: createRandomId(),
      employeeIds: [id],
      source: { type: 'pattern', startDate, repeat, details: buildDetails(seedData, assignment) },
      includesHolidays: repeat === null,
      includesLeave: true,
    });

  const endDate = addDaysToDate(today, PLANNED_DAY_COUNT);
  await savePattern(historyStartDate, { weekdays: workWeekdays, endDate });
  if (SCHEDULED_TODAY.includes(personKey)) await savePattern(today, null);
}

async function seedEdits(seedData: SeedData): Promise<void> {
  const { people, now, today } = seedData;
  const nextMonday = addDaysToDate(getWeekRange(today, 1).endDate, 1);
  for (const [index, { assignment, dayIndex, note }] of EDITS.entries()) {
    const context = createCallerContext(people.elena, now - DAY_MS + index * HOUR_MS);
    const date = addDaysToDate(nextMonday, dayIndex);
    const shiftsQuery = getCollection(context.db, 'shifts')
      .where('employeeId', '==', people[assignment[0]].id)
      .where('date', '==', date);
    // There is no shift to edit when the date is a holiday.
    for (const shift of listRecords(await shiftsQuery.get())) {
      await handleEditShifts(context, {
        changeId: createRandomId(),
        shiftId: shift.id,
        scope: 'one',
        date,
        details: buildDetails(seedData, assignment, note),
      });
    }
  }
}

export async function seedShifts(seedData: SeedData): Promise<void> {
  // In sequence: the emulator locks a whole collection for a query in a transaction.
  for (const assignment of WEEKLY_ASSIGNMENTS) await seedAssignment(seedData, assignment);
  await seedEdits(seedData);
}

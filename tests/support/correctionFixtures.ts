import { getWorkDayId } from '@larkshift/domain/clock/workDay';

import { createCallerContext } from '../../dev/fixtures/context';
import { handleDecideRequest } from '../../functions/src/requests/handleDecideRequest';
import { recordClockDay } from './recordClockDay';
import { readRecord } from './serverRecords';

const WORK_DATE = '2026-11-02';

/** Returns a Madrid time in November 2026, by default on WORK_DATE. */
export function getInstant(time, dayOfMonth = 2) {
  return Date.parse(`2026-11-${String(dayOfMonth).padStart(2, '0')}T${time}+01:00`);
}

/** Each event is written "type HH:mm". */
export function recordEvents(employee, events, dayOfMonth = 2) {
  return recordClockDay(
    employee,
    events
      .map((event) => event.split(' '))
      .map(([type, time]) => ({ type, at: getInstant(time, dayOfMonth) })),
  );
}

/** Each interval is a pair of HH:mm times on WORK_DATE. Without one, the day was not worked. */
export function buildCorrectionDraft(...intervals) {
  const [span, ...breaks] = intervals.map(([start, end]) => ({
    start: getInstant(start),
    end: getInstant(end),
  }));
  const correction = span ? { ...span, breaks } : null;
  return { category: 'correction', startDate: WORK_DATE, note: 'I forgot.', correction };
}

export function approveRequest(approver, request, now) {
  const decision = { requestId: request.id, decision: 'approved', comment: '' };
  return handleDecideRequest(createCallerContext(approver, now), decision);
}

export function readWorkDay(employee, date = WORK_DATE) {
  return readRecord('workDays', getWorkDayId(employee.id, date));
}

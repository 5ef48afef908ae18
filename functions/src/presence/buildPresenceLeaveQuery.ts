import type { Company } from '@larkshift/domain/company/company';
import { PRESENCE_HORIZON_MS } from '@larkshift/domain/presence/presenceRecord';
import type { EmployeeRequest } from '@larkshift/domain/requests/employeeRequest';
import { addDaysToDate } from '@larkshift/domain/time/calendarDates';
import { getLocalDate } from '@larkshift/domain/time/wallClock';
import type { Query } from 'firebase-admin/firestore';

import type { ServerContext } from '../core/context';
import { buildRequestsInRangeQuery } from '../requests/buildRequestsInRangeQuery';

/** Starts yesterday, because the leave of that date excuses a night shift that is still running. */
export function buildPresenceLeaveQuery(
  { db, now }: ServerContext,
  { id, timezone }: Company,
): Query<EmployeeRequest> {
  const startDate = addDaysToDate(getLocalDate(now, timezone), -1);
  const endDate = getLocalDate(now + PRESENCE_HORIZON_MS, timezone);
  const query = buildRequestsInRangeQuery(db, id, { startDate, endDate });
  return query.where('status', '==', 'approved');
}

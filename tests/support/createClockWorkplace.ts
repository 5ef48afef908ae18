import { toInstant, toWallClock } from '@larkshift/domain/time/wallClock';

import {
  createTestCenter,
  createTestCompany,
  createTestEmployee,
} from '../../dev/fixtures/records';
import { getTimezoneAtHour } from './getTimezoneAtHour';
import { findRecords } from './serverRecords';

/** A company with one center and one employee, in a timezone where it is now `localHour` o'clock. */
export async function createClockWorkplace(
  { localHour = 18, ...companyOverrides } = {},
  employeeOverrides = {},
) {
  const timezone = getTimezoneAtHour(localHour);
  const company = await createTestCompany({ timezone, ...companyOverrides });
  const center = await createTestCenter(company);
  const employee = await createTestEmployee(company, {
    defaultCenterId: center.id,
    ...employeeOverrides,
  });
  const today = toWallClock(Date.now(), timezone).date;
  return {
    company,
    center,
    employee,
    today,
    getInstant: (time, date = today) => toInstant({ date, time }, timezone),
    findEvents: (fields = {}) => findRecords('clockEvents', { employeeId: employee.id, ...fields }),
  };
}

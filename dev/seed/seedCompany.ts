import { randomUUID } from 'node:crypto';

import type { Activity } from '@larkshift/domain/company/activity';
import type { Center } from '@larkshift/domain/company/center';
import {
  addDaysToDate,
  addMonthsToMonth,
  getDateMonth,
} from '@larkshift/domain/time/calendarDates';
import { HOUR_MS } from '@larkshift/domain/time/durations';
import { getLocalDate, toInstant } from '@larkshift/domain/time/wallClock';

import { createCompany } from '../../functions/src/company/createCompany';
import { handleSaveActivity } from '../../functions/src/company/handleSaveActivity';
import { handleSaveCenter } from '../../functions/src/company/handleSaveCenter';
import { handleUpdateCompany } from '../../functions/src/company/handleUpdateCompany';
import type { CallerContext } from '../../functions/src/core/context';
import { loadCompany, loadCompanyRecord } from '../../functions/src/core/loadRecords';
import { createCallerContext, createTestContext } from '../fixtures/context';
import { NEW_COMPANY_CODE, SEED_COMPANY_CODE, TEST_LOGINS } from '../testLogins';
import { type CenterKey, CENTERS, PEOPLE, SEED_TIMEZONE } from './companyProfile';
import type { SeedData } from './seedData';
import { completeFirstSignIn, seedPeople, seedStaffChanges } from './seedPeople';

const SETUP_DAYS_BEFORE_HISTORY = 30;

async function seedNewCompany(createdAt: number): Promise<void> {
  const { email } = TEST_LOGINS.newCompanyHr;
  const { administrator } = await createCompany(createTestContext(createdAt), {
    name: 'Northwind Bakery',
    code: NEW_COMPANY_CODE,
    timezone: SEED_TIMEZONE,
    administrator: { fullName: 'Nora Lind', email, employeeNo: 'HR-1' },
  });
  await completeFirstSignIn(administrator);
}

async function addCenter(context: CallerContext, key: CenterKey): Promise<Center> {
  const id = randomUUID();
  await handleSaveCenter(context, { id, ...CENTERS[key] });
  return loadCompanyRecord(context, 'centers', id);
}

async function addActivity(
  context: CallerContext,
  fields: Pick<Activity, 'name' | 'requiresLocation'>,
): Promise<Activity> {
  const id = randomUUID();
  await handleSaveActivity(context, { id, active: true, ...fields });
  return loadCompanyRecord(context, 'activities', id);
}

export async function seedCompany(now: number): Promise<SeedData> {
  const today = getLocalDate(now, SEED_TIMEZONE);
  const historyStartDate = `${addMonthsToMonth(getDateMonth(today), -2)}-01`;
  const setupDate = addDaysToDate(historyStartDate, -SETUP_DAYS_BEFORE_HISTORY);
  const createdAt = toInstant({ date: setupDate, time: '09:00' }, SEED_TIMEZONE);
  await seedNewCompany(now - 25 * HOUR_MS);

  const [fullName, employeeNo] = PEOPLE.elena;
  const { administrator } = await createCompany(createTestContext(createdAt), {
    name: 'Harbour Foods',
    code: SEED_COMPANY_CODE,
    timezone: SEED_TIMEZONE,
    administrator: { fullName, employeeNo, email: TEST_LOGINS.hr.email },
  });
  const createContextAfter = (hourCount: number): CallerContext =>
    createCallerContext(administrator, createdAt + hourCount * HOUR_MS);

  const context = createContextAfter(1);
  await handleUpdateCompany(context, {
    changes: { allocateByCenter: true, locationPolicy: 'block' },
  });
  const centers = {
    warehouse: await addCenter(context, 'warehouse'),
    store: await addCenter(context, 'store'),
    office: await addCenter(context, 'office'),
  };
  const activities = {
    onSite: await addActivity(context, { name: 'On site', requiresLocation: true }),
    delivery: await addActivity(context, { name: 'Delivery round', requiresLocation: false }),
    remote: await addActivity(context, { name: 'Remote work', requiresLocation: false }),
  };
  const people = await seedPeople(createContextAfter(2), centers);
  await seedStaffChanges(createContextAfter(3), { centers, now });

  const company = await loadCompany(context, administrator.companyId);
  return { company, centers, activities, people, now, today, historyStartDate };
}

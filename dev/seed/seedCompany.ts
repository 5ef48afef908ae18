import { addMonthsToMonth, getDateMonth } from '@larkshift/domain/time/calendarDates';
import { getLocalDate } from '@larkshift/domain/time/wallClock';

import {
  createTestActivity,
  createTestCenter,
  createTestCompany,
  createTestEmployee,
} from '../fixtures/records';
import { NEW_COMPANY_CODE, SEED_COMPANY_CODE, TEST_LOGINS } from '../testLogins';
import { CENTERS, DEPARTMENTS, PEOPLE, type PersonKey, SEED_TIMEZONE } from './companyProfile';
import type { SeedData } from './seedData';

export async function seedCompany(now: number): Promise<SeedData> {
  const newCompany = await createTestCompany({ name: 'Northwind Bakery', code: NEW_COMPANY_CODE });
  await createTestEmployee(newCompany, {
    fullName: 'Nora Lind',
    role: 'hr',
    email: TEST_LOGINS.newCompanyHr.email,
  });

  const company = await createTestCompany({
    code: SEED_COMPANY_CODE,
    allocateByCenter: true,
    locationPolicy: 'block',
  });
  const centers = {
    warehouse: await createTestCenter(company, CENTERS.warehouse),
    store: await createTestCenter(company, CENTERS.store),
    office: await createTestCenter(company, CENTERS.office),
  };
  const activities = {
    onSite: await createTestActivity(company),
    delivery: await createTestActivity(company, {
      name: 'Delivery round',
      requiresLocation: false,
    }),
    remote: await createTestActivity(company, { name: 'Remote work', requiresLocation: false }),
  };
  const people = {} as SeedData['people'];
  for (const [key, [fullName, employeeNo, position, center, role, manager]] of Object.entries(
    PEOPLE,
  )) {
    people[key as PersonKey] = await createTestEmployee(company, {
      fullName,
      employeeNo,
      position,
      role,
      email: `${key}@example.com`,
      department: DEPARTMENTS[center],
      defaultCenterId: centers[center].id,
      manager: manager ? people[manager] : undefined,
    });
  }
  const today = getLocalDate(now, SEED_TIMEZONE);
  const historyStartDate = `${addMonthsToMonth(getDateMonth(today), -2)}-01`;
  return { company, centers, activities, people, now, today, historyStartDate };
}

import { randomUUID } from 'node:crypto';

import { DEFAULT_WORK_WEEKDAYS, type Employee } from '@larkshift/domain/employees/employee';
import {
  DEFAULT_EMPLOYEE_DETAILS,
  type Invitee,
} from '@larkshift/domain/employees/employeeDetails';
import { DAY_MS, MINUTE_MS } from '@larkshift/domain/time/durations';

import { getCollection } from '../../functions/src/core/collections';
import type { CallerContext } from '../../functions/src/core/context';
import { loadCompanyRecord } from '../../functions/src/core/loadRecords';
import { createInvitedEmployee } from '../../functions/src/employees/createInvitedEmployee';
import { handleDeactivateEmployee } from '../../functions/src/employees/handleDeactivateEmployee';
import { handleUpdateEmployee } from '../../functions/src/employees/handleUpdateEmployee';
import { createTestContext } from '../fixtures/context';
import { TEST_PASSWORD } from '../testLogins';
import { DEPARTMENTS, PEOPLE, type PersonKey } from './companyProfile';
import type { SeedData } from './seedData';

const WORK_WEEKDAYS: Record<string, number[]> = { mei: [3, 4, 5, 6, 7], pau: [2, 3, 4, 5, 6] };

/** Does what the person would: sets the password, then signs in a day after the invite. */
export async function completeFirstSignIn({ id, invitedAt }: Employee): Promise<void> {
  const { auth, db } = createTestContext();
  await auth.updateUser(id, { password: TEST_PASSWORD });
  await getCollection(db, 'employees')
    .doc(id)
    .update({ firstSignInAt: new Date(invitedAt + DAY_MS) });
}

function inviteStaffMember(
  context: CallerContext,
  fields: Pick<Invitee, 'fullName' | 'email' | 'employeeNo'> & Partial<Invitee>,
): Promise<Employee> {
  return createInvitedEmployee(context, randomUUID(), { ...DEFAULT_EMPLOYEE_DETAILS, ...fields });
}

/** Invites PEOPLE, apart from the caller, who is the first administrator and exists already. */
export async function seedPeople(
  context: CallerContext,
  centers: SeedData['centers'],
): Promise<SeedData['people']> {
  const ids = new Map<string, string>();
  for (const [key, person] of Object.entries(PEOPLE)) {
    const [fullName, employeeNo, position, center, role, manager] = person;
    const stepContext = { ...context, now: context.now + ids.size * 2 * MINUTE_MS };
    const job = { position, department: DEPARTMENTS[center], defaultCenterId: centers[center].id };
    let employee = context.caller;
    if (manager === null) {
      await handleUpdateEmployee(stepContext, { employeeId: employee.id, changes: job });
    } else {
      employee = await inviteStaffMember(stepContext, {
        ...job,
        fullName,
        employeeNo,
        role,
        email: `${key}@example.com`,
        managerId: ids.get(manager) ?? null,
        workWeekdays: WORK_WEEKDAYS[key] ?? DEFAULT_WORK_WEEKDAYS,
      });
    }
    await completeFirstSignIn(employee);
    ids.set(key, employee.id);
  }

  // Later invites changed the managers' reportIds, so the records are read again.
  const loadPerson = (key: PersonKey): Promise<Employee> =>
    loadCompanyRecord(context, 'employees', ids.get(key) ?? key);
  return {
    elena: await loadPerson('elena'),
    david: await loadPerson('david'),
    marco: await loadPerson('marco'),
    carmen: await loadPerson('carmen'),
    lucia: await loadPerson('lucia'),
    amara: await loadPerson('amara'),
    jonas: await loadPerson('jonas'),
    priya: await loadPerson('priya'),
    omar: await loadPerson('omar'),
    tomas: await loadPerson('tomas'),
    inmaculada: await loadPerson('inmaculada'),
    mei: await loadPerson('mei'),
    pau: await loadPerson('pau'),
    sofia: await loadPerson('sofia'),
    hugo: await loadPerson('hugo'),
  };
}

/** Adds a person who left before the history starts, and a new hire who has not signed in. */
export async function seedStaffChanges(
  context: CallerContext,
  { centers, now }: Pick<SeedData, 'centers' | 'now'>,
): Promise<void> {
  const job = {
    position: 'Sales assistant',
    department: DEPARTMENTS.store,
    defaultCenterId: centers.store.id,
  };
  const leaver = await inviteStaffMember(context, {
    ...job,
    fullName: 'Iker Salas',
    email: 'iker@example.com',
    employeeNo: 'E-0064',
  });
  await completeFirstSignIn(leaver);
  await handleDeactivateEmployee(
    { ...context, now: context.now + 7 * DAY_MS },
    { employeeId: leaver.id, removesUpcomingShifts: true },
  );

  const newHire = await inviteStaffMember(
    { ...context, now: now - 2 * DAY_MS },
    { ...job, fullName: 'Aitana Roig', email: 'aitana@example.com', employeeNo: 'E-0150' },
  );
  await handleUpdateEmployee(
    { ...context, now: now - DAY_MS },
    { employeeId: newHire.id, changes: { workWeekdays: [5, 6, 7], annualLeaveDays: 13.5 } },
  );
}

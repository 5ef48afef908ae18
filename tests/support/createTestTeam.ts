import { createTestCompany, createTestEmployee } from '../../dev/fixtures/records';

/** A company with an HR administrator, a manager and the manager's report. */
export async function createTestTeam({ companyFields = {}, employeeFields = {} } = {}) {
  const company = await createTestCompany(companyFields);
  const [hr, manager] = await Promise.all([
    createTestEmployee(company, { fullName: 'Elena Ruiz', role: 'hr' }),
    createTestEmployee(company, { fullName: 'Marco Bianchi', role: 'manager' }),
  ]);
  const employee = await createTestEmployee(company, { manager, ...employeeFields });
  return { company, hr, manager, employee };
}

import { spawnSync } from 'node:child_process';

import { createRandomId, createTestCompany } from '../../../dev/fixtures/records';
import { parseCreateCompanyOptions } from '../../../scripts/parseCreateCompanyOptions';
import { findAccount } from '../../support/employeeAccounts';
import { findRecords } from '../../support/serverRecords';

function buildArguments(overrides) {
  const options = {
    name: 'Northwind Bakery',
    code: createRandomId(),
    timezone: 'Europe/Madrid',
    'admin-name': 'Nora Lind',
    'admin-email': `${createRandomId()}@example.com`,
    ...overrides,
  };
  return Object.entries(options).flatMap(([name, value]) => (value ? [`--${name}`, value] : []));
}

function runCommand(overrides) {
  const args = ['run', '--silent', 'create-company', '--', ...buildArguments(overrides)];
  return spawnSync('npm', args, { encoding: 'utf8', env: process.env });
}

test('creates a company with its HR administrator and prints the set-password link', async () => {
  const code = createRandomId();
  const { stdout } = runCommand({ code });

  expect(stdout).toMatch(/^http:\/\/\S+mode=resetPassword\S+$/m);
  const [company] = await findRecords('companies', { code: code.toUpperCase() });
  expect(await findRecords('employees', { companyId: company.id })).toMatchObject([
    { fullName: 'Nora Lind', role: 'hr', active: true },
  ]);
});

test('refuses a code that is in use in any letter case, and leaves no account', async () => {
  const { code } = await createTestCompany();
  const email = `${createRandomId()}@example.com`;

  expect(runCommand({ code: code.toLowerCase(), 'admin-email': email })).toMatchObject({
    status: 1,
    stderr: `create-company: --code ${code} belongs to another company\n`,
  });
  expect(await findAccount(email)).toBeUndefined();
});

test.each([
  [{ name: undefined }, '--name is missing: expected the company name'],
  [{ code: 'a b' }, '--code "a b" is invalid: expected the sign-in code'],
  [{ timezone: 'Mars/Olympus' }, '--timezone "Mars/Olympus" is invalid: expected an IANA timezone'],
  [{ 'admin-email': 'nora' }, '--admin-email "nora" is invalid'],
  [{ colour: 'blue' }, "Unknown option '--colour'"],
])('names the option that is wrong in %j', (overrides, expectedMessage) => {
  expect(() => parseCreateCompanyOptions(buildArguments(overrides), 'demo-project')).toThrow(
    expectedMessage,
  );
});

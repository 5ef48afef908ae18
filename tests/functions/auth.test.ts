import { createTestCompany } from '../../dev/fixtures/records';
import { checkCompanyCode } from '../../functions/src/auth';
import { runCallable } from '../support/serverRecords';

test('checkCompanyCode ignores letter case and surrounding spaces', async () => {
  const code = ` ${(await createTestCompany()).code.toLowerCase()} `;
  expect(await runCallable(checkCompanyCode, null, { code })).toEqual({ exists: true });
});

test('checkCompanyCode refuses the 121st call of a minute from one address', async () => {
  const checkCode = () =>
    checkCompanyCode.run({
      data: { code: 'UNKNOWN' },
      rawRequest: { headers: { 'x-forwarded-for': 'rate-limit-test' } },
    });
  await Promise.all(Array.from({ length: 120 }, checkCode));
  await expect(checkCode()).rejects.toMatchObject({ code: 'resource-exhausted' });
});

test('checkCompanyCode reveals only whether the code exists', async () => {
  expect(await runCallable(checkCompanyCode, null, { code: 'UNKNOWN' })).toEqual({
    exists: false,
  });
});

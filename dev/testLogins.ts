export const TEST_PASSWORD = 'larkshift1';

export const SEED_COMPANY_CODE = 'HARBOUR';

/** A company as create-company leaves it, which shows the setup checklist and the empty states. */
export const NEW_COMPANY_CODE = 'NEWCO';

export const TEST_LOGINS = {
  employee: { companyCode: SEED_COMPANY_CODE, email: 'lucia@example.com' },
  nightWorker: { companyCode: SEED_COMPANY_CODE, email: 'jonas@example.com' },
  longName: { companyCode: SEED_COMPANY_CODE, email: 'inmaculada@example.com' },
  manager: { companyCode: SEED_COMPANY_CODE, email: 'marco@example.com' },
  hr: { companyCode: SEED_COMPANY_CODE, email: 'elena@example.com' },
  newCompanyHr: { companyCode: NEW_COMPANY_CODE, email: 'nora@example.com' },
};

export type TestLoginName = keyof typeof TEST_LOGINS;

import type { Scenario } from '../scenario';

const OWN_LIST = { login: 'employee', path: '/documents' } as const;

export const scenarios: Scenario[] = [
  { name: 'documents', ...OWN_LIST, hasQueryStates: true },
  { name: 'documents-empty', ...OWN_LIST, login: 'newCompanyHr' },
  {
    name: 'documents-no-results',
    ...OWN_LIST,
    prepare: (page) => page.getByRole('searchbox').fill('1999'),
  },
];

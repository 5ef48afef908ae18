import type { Scenario } from '../scenario';

export const scenarios: Scenario[] = [
  { name: 'admin-home', login: 'hr', path: '/admin', hasQueryStates: true },
  { name: 'admin-setup', login: 'newCompanyHr', path: '/admin' },
  { name: 'presence', login: 'hr', path: '/admin/presence?status=working', hasQueryStates: true },
  { name: 'presence-empty', login: 'newCompanyHr', path: '/admin/presence?status=not_in' },
];

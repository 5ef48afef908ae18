import type { Scenario } from '../scenario';

const REMINDERS = { login: 'employee', path: '/reminders' } as const;

export const scenarios: Scenario[] = [
  { name: 'notifications', login: 'employee', path: '/notifications', hasQueryStates: true },
  {
    name: 'notifications-empty',
    login: 'newCompanyHr',
    path: '/notifications',
    settings: { notificationPermission: 'undetermined' },
  },
  { name: 'reminders', ...REMINDERS },
  {
    name: 'reminders-permission-denied',
    ...REMINDERS,
    settings: { notificationPermission: 'denied' },
  },
];

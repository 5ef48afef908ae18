import { formatDate, formatMonth, formatTimeOfDay } from '@/i18n/formatters';

import { listAuditChanges } from '../listAuditChanges';

const formatters = {
  language: 'en',
  formatDate: (date, style) => formatDate('en', date, style),
  formatMonth: (month) => formatMonth('en', month),
  formatNumber: (value) => value.toLocaleString('en'),
  formatTimeOfDay: (time) => formatTimeOfDay(time, false),
};

test.each([
  ['active', false, 'No'],
  ['category', 'sick', 'Sick leave'],
  ['days', -2.5, '-2.5'],
  ['documentType', 'payslip', 'Payslip'],
  ['locationPolicy', 'block', 'Only at the center'],
  ['managerName', null, 'None'],
  ['month', '2026-12', 'December 2026'],
  ['note', '', 'None'],
  ['radiusM', 1500, '1,500 m'],
  ['role', 'hr', 'HR administrator'],
  ['startDate', '2027-03-15', '15 Mar 2027'],
  ['status', 'declined', 'Declined'],
  ['theoreticalMinutes', 450, '7\u00a0h\u00a030\u00a0m'],
  ['timeRange', '22:00 – 06:00', '10:00 PM – 6:00 AM'],
  ['timezone', 'America/New_York', 'America/New York'],
  ['workWeekdays', [1, 2, 3, 4, 5], 'Mon – Fri'],
  ['workWeekdays', [1, 3, 7], 'Mon, Wed, Sun'],
  ['year', 2027, '2027'],
])('shows %s %j as %j', (field, value, expectedText) => {
  const [change] = listAuditChanges({ before: {}, after: { [field]: value } }, formatters);
  expect(change.text).toBe(expectedText);
});

test('lists a changed value before a value that stayed the same', () => {
  const entry = {
    before: { category: 'vacation', status: 'pending' },
    after: { category: 'vacation', status: 'approved' },
  };
  expect(listAuditChanges(entry, formatters)).toEqual([
    { label: 'Status', previousText: 'Pending', text: 'Approved' },
    { label: 'Category', previousText: null, text: 'Vacation' },
  ]);
});

import { i18n } from '@/i18n/i18n';

import { describeNotification } from '../describeNotification';

test.each([
  [{ type: 'request_pending', employeeName: 'Lucía' }, 'Lucía · Vacation'],
  [{ type: 'request_approved' }, 'Vacation: your request was approved.'],
  [{ type: 'request_declined' }, 'Vacation: open it to see why.'],
  [{ type: 'request_filed', filedByName: 'Elena' }, 'Vacation: filed by Elena.'],
  [{ type: 'leave_shortened' }, 'Vacation: it now ends earlier.'],
  [{ type: 'leave_revoked' }, 'Vacation: it is no longer approved.'],
  [{ type: 'leave_recounted', days: 1 }, 'Vacation: it now counts 1 day.'],
  [{ type: 'document_added', title: 'Payslip <b>' }, 'Payslip <b>'],
  [{ type: 'message_received', senderName: 'Elena' }, 'Elena wrote to you.'],
  [
    { type: 'shifts_changed', change: 'removed', startDate: '2027-01-11' },
    'Shifts were removed, starting 11 Jan.',
  ],
])('describes %j', (content, expectedBody) => {
  const { body } = describeNotification(i18n.t, { category: 'vacation', ...content });
  expect(body).toBe(expectedBody);
});

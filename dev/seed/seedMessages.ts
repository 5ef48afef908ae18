import type { Employee } from '@larkshift/domain/employees/employee';
import { addDaysToDate } from '@larkshift/domain/time/calendarDates';
import { MINUTE_MS } from '@larkshift/domain/time/durations';
import { toInstant } from '@larkshift/domain/time/wallClock';

import { getCollection } from '../../functions/src/core/collections';
import { handleMarkMessagesRead } from '../../functions/src/messages/handleMarkMessagesRead';
import { handleMessageWritten } from '../../functions/src/messages/handleMessageWritten';
import { createCallerContext, createTestContext } from '../fixtures/context';
import { createTestMessage } from '../fixtures/messages';
import type { PersonKey } from './companyProfile';
import type { SeedData } from './seedData';
import { uploadSeedPdf } from './uploadSeedPdf';

type SeedMessage = [sender: PersonKey, daysAgo: number, time: string, body: string, file?: string];

/** A reply implies that its sender has read the thread. A thread's last messages stay unread. */
const THREADS: [employee: PersonKey, messages: SeedMessage[]][] = [
  [
    'lucia',
    [
      [
        'lucia',
        2,
        '15:31',
        'Hello, I need an employment certificate for a rental application. Could I have it this week?',
      ],
      ['elena', 2, '15:48', 'Of course. Should it mention your salary?'],
      ['lucia', 2, '16:05', 'Yes, please. This is the form they sent me.', 'rental-form.pdf'],
      ['elena', 1, '09:20', 'It is ready in your Documents tab.'],
    ],
  ],
  [
    'marco',
    [
      [
        'elena',
        6,
        '10:02',
        'Two forklift licences in your team expire in spring. Shall I book the course?',
      ],
      ['marco', 6, '11:40', 'Yes, please. A Tuesday works best for us.'],
      ['elena', 5, '08:55', 'Booked. I will send the details as soon as I have them.'],
    ],
  ],
  [
    'jonas',
    [
      [
        'jonas',
        1,
        '06:12',
        'Good morning. Is the night supplement on this payslip or the next one?',
      ],
      ['jonas', 1, '06:14', 'I mean the two extra nights that I covered for Omar.'],
    ],
  ],
  [
    'inmaculada',
    [['inmaculada', 3, '18:27', 'I have changed banks. Where do I send the new account number?']],
  ],
  [
    'amara',
    [
      ['amara', 9, '13:10', 'Can I carry three vacation days over to next year?'],
      ['david', 9, '14:32', 'Yes, up to five. Tell us in December and we will add them.'],
    ],
  ],
];

async function markNotificationsRead(reader: Employee, threadId: string, at: number) {
  const { docs } = await getCollection(createTestContext().db, 'notifications')
    .where('employeeId', '==', reader.id)
    .get();
  for (const snapshot of docs) {
    const { content } = snapshot.data();
    if (content.type !== 'message_received' || content.threadEmployeeId !== threadId) continue;
    await snapshot.ref.update({ readAt: new Date(at) });
  }
}

async function seedThread(
  { company, people, today }: SeedData,
  employeeId: string,
  messages: SeedMessage[],
): Promise<void> {
  for (const [senderKey, daysAgo, time, body, fileName] of messages) {
    const sender = people[senderKey];
    const sentAt = toInstant({ date: addDaysToDate(today, -daysAgo), time }, company.timezone);
    const readAt = sentAt - MINUTE_MS;
    const readerContext = createCallerContext(sender, readAt);
    await handleMarkMessagesRead(readerContext, { employeeId, lastSentAt: readAt });
    await markNotificationsRead(sender, employeeId, readAt);

    const attachment =
      fileName &&
      (await uploadSeedPdf(sender, {
        fileName,
        issuer: 'Turia Lettings',
        text: 'Please confirm the applicant’s position, start date and gross annual salary.',
      }));
    const message = await createTestMessage(sender, { employeeId, body, sentAt, ...attachment });
    await handleMessageWritten(createTestContext(sentAt), message.id);
  }
}

export async function seedMessages(seedData: SeedData): Promise<void> {
  await Promise.all(
    THREADS.map(([key, messages]) => seedThread(seedData, seedData.people[key].id, messages)),
  );
}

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

/** Covers the notifications of the earlier seed steps too, so that only recent ones are unread. */
async function markOldNotificationsRead({ company, today, now }: SeedData): Promise<void> {
  const { db } = createTestContext();
  const cutoff = toInstant({ date: addDaysToDate(today, -1), time: '00:00' }, company.timezone);
  const { docs } = await getCollection(db, 'notifications')
    .where('companyId', '==', company.id)
    .get();
  const batch = db.batch();
  for (const snapshot of docs) {
    if (snapshot.data().createdAt < cutoff) batch.update(snapshot.ref, { readAt: new Date(now) });
  }
  await batch.commit();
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
  // In sequence, because on the emulator a transaction's query locks the whole collection.
  for (const [key, messages] of THREADS) {
    await seedThread(seedData, seedData.people[key].id, messages);
  }
  await markOldNotificationsRead(seedData);
}

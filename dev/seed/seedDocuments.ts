import type { DocumentDraft } from '@larkshift/domain/documents/contracts';
import type { Employee } from '@larkshift/domain/employees/employee';
import {
  addMonthsToMonth,
  getDateMonth,
  getMonthRange,
} from '@larkshift/domain/time/calendarDates';
import { DAY_MS, HOUR_MS } from '@larkshift/domain/time/durations';
import { toInstant } from '@larkshift/domain/time/wallClock';
import type { PDFDocument } from 'pdf-lib';

import { formatDate } from '@/i18n/formatters';

import { getCollection } from '../../functions/src/core/collections';
import { loadCompanyRecord } from '../../functions/src/core/loadRecords';
import { getDocumentNotificationId } from '../../functions/src/documents/getDocumentNotificationId';
import { handleUploadDocument } from '../../functions/src/documents/handleUploadDocument';
import { addFileStore } from '../../functions/src/files/addFileStore';
import { handleGetFile } from '../../functions/src/files/handleGetFile';
import { createCallerContext } from '../fixtures/context';
import { renderLetterPdf } from './renderLetterPdf';
import { renderPayslipPdf } from './renderPayslipPdf';
import type { SeedData } from './seedData';

interface SeedDocument extends Omit<DocumentDraft, 'employeeId'> {
  pdf: PDFDocument;
  uploadedAt: number;
  isOpened: boolean;
}

async function addDocument(
  { people, now }: SeedData,
  employee: Employee,
  { pdf, uploadedAt, isOpened, ...draft }: SeedDocument,
): Promise<void> {
  const { documentId } = await handleUploadDocument(
    addFileStore(createCallerContext(people.elena, uploadedAt)),
    { ...draft, employeeId: employee.id, base64: await pdf.saveAsBase64() },
  );
  if (!isOpened) return;
  const context = addFileStore(createCallerContext(employee, Math.min(uploadedAt + DAY_MS, now)));
  await handleGetFile(context, { collectionName: 'documents', recordId: documentId });
  const document = await loadCompanyRecord(context, 'documents', documentId);
  await getCollection(context.db, 'notifications')
    .doc(getDocumentNotificationId(document))
    .update({ readAt: new Date(context.now) });
}

async function addPayslip(
  seedData: SeedData,
  employee: Employee,
  monthsAgo: number,
): Promise<void> {
  const { company, people, today } = seedData;
  const period = addMonthsToMonth(getDateMonth(today), -monthsAgo);
  const date = getMonthRange(period).endDate;
  await addDocument(seedData, employee, {
    type: 'payslip',
    title: `${formatDate('en', date, 'monthName')} payslip`,
    period,
    pdf: await renderPayslipPdf(company.name, employee, period),
    uploadedAt: toInstant({ date, time: '10:00' }, company.timezone),
    isOpened: ![people.omar, people.pau, people.hugo].includes(employee),
  });
}

async function addContract(seedData: SeedData, employee: Employee): Promise<void> {
  const { company, people, now } = seedData;
  const title = 'Contract renewal';
  const pages = [
    `${company.name} and ${employee.fullName} agree to renew their contract of employment.\n\n` +
      `1. Position\n${employee.position} in the ${employee.department} department.\n\n` +
      '2. Term\nThe contract is permanent, with no further probation period.\n\n' +
      '3. Working time\n40 hours a week, in the shifts that the company publishes.',
    `4. Vacation\n${employee.annualLeaveDays} working days a calendar year.\n\n` +
      '5. Notice\nEither party gives 15 days of written notice.\n\n' +
      `Signed by ${people.elena.fullName} for the company, and by ${employee.fullName}.`,
  ];
  await addDocument(seedData, employee, {
    type: 'contract',
    title,
    period: null,
    pdf: await renderLetterPdf({ issuer: company.name, title, pages }),
    uploadedAt: now - 70 * DAY_MS,
    isOpened: true,
  });
}

async function addCertificate(seedData: SeedData, employee: Employee): Promise<void> {
  const { company, people, now } = seedData;
  const title = 'Employment certificate';
  const text =
    `To whom it may concern,\n\n${employee.fullName} is employed by ${company.name} as ` +
    `${employee.position}, on a permanent full-time contract.\n\n` +
    `We issue this certificate at the employee's request.\n\n` +
    `${people.elena.fullName}\n${people.elena.position}`;
  await addDocument(seedData, employee, {
    type: 'certificate',
    title,
    period: null,
    pdf: await renderLetterPdf({ issuer: company.name, title, pages: [text] }),
    uploadedAt: now - 5 * HOUR_MS,
    isOpened: false,
  });
}

/** Only uploads of one date overlap: the cleanup deletes an unfinished upload from a day earlier. */
export async function seedDocuments(seedData: SeedData): Promise<void> {
  const { lucia, marco, elena } = seedData.people;
  const mainLogins = [lucia, marco, elena];
  for (const monthsAgo of [4, 3, 2, 1]) {
    const recipients = monthsAgo === 1 ? Object.values(seedData.people) : mainLogins;
    await Promise.all(recipients.map((employee) => addPayslip(seedData, employee, monthsAgo)));
  }
  await Promise.all(mainLogins.map((employee) => addContract(seedData, employee)));
  await addCertificate(seedData, lucia);
}

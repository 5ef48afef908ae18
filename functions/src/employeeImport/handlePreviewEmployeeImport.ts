import type { ImportPreview } from '@larkshift/domain/employeeImport/contracts';
import { planEmployeeImport } from '@larkshift/domain/employeeImport/planEmployeeImport';
import { emailSchema } from '@larkshift/domain/records/fieldSchemas';
import type { UserRecord } from 'firebase-admin/auth';
import pMap from 'p-map';

import { getCollection, listRecords } from '../core/collections';
import type { CallerContext } from '../core/context';
import { isUncommittedAccount } from '../employees/commitWithNewAccount';
import { readImportFile } from './readImportFile';

/** The limit of Auth's getUsers. */
const EMAILS_PER_LOOKUP = 100;
const LOOKUP_CONCURRENCY = 4;

/** The import takes over an account that an interrupted invite left, so its address is available. */
async function findUnavailableEmails(
  context: CallerContext,
  emails: string[],
): Promise<Set<string>> {
  const unavailableEmails = new Set<string>();
  for (let index = 0; index < emails.length; index += EMAILS_PER_LOOKUP) {
    const identifiers = emails.slice(index, index + EMAILS_PER_LOOKUP).map((email) => ({ email }));
    const { users } = await context.auth.getUsers(identifiers);
    const checkUser = async ({ uid, email }: UserRecord): Promise<void> => {
      if (email && !(await isUncommittedAccount(context, uid))) unavailableEmails.add(email);
    };
    await pMap(users, checkUser, { concurrency: LOOKUP_CONCURRENCY });
  }
  return unavailableEmails;
}

/** Writes nothing. */
export async function handlePreviewEmployeeImport(
  context: CallerContext,
  { base64 }: { base64: string },
): Promise<ImportPreview> {
  const { db, caller } = context;
  const { header, rows } = await readImportFile(Buffer.from(base64, 'base64'));
  const [existingPeople, centers] = await Promise.all([
    getCollection(db, 'employees')
      .where('companyId', '==', caller.companyId)
      .get()
      .then(listRecords),
    getCollection(db, 'centers').where('companyId', '==', caller.companyId).get().then(listRecords),
  ]);

  const existingEmails = new Set(existingPeople.map(({ email }) => email));
  const newEmails = rows
    .flatMap((row) => emailSchema.safeParse(row.getText('email')).data ?? [])
    .filter((email) => !existingEmails.has(email));
  const unavailableEmails = await findUnavailableEmails(context, newEmails);
  return planEmployeeImport({ header, rows, centers, existingPeople, unavailableEmails });
}

import { createHash, randomUUID } from 'node:crypto';

import { MINUTE_MS } from '@larkshift/domain/time/durations';
import { ViolationError } from '@larkshift/domain/violations/violation';

import { getCollection } from '../core/collections';
import type { ServerContext } from '../core/context';
import { hasAuthErrorCode } from './hasAuthErrorCode';

/** Firebase generates no uid with a hyphen, so only this module's accounts have the prefix. */
const UID_PREFIX = 'invite-';

/** Exceeds the longest function timeout, so an older account belongs to no running invite. */
const MIN_ORPHAN_AGE_MS = 10 * MINUTE_MS;

interface NewAccount {
  /** Equal keys give equal uids, so a retry resumes with the account that it created earlier. */
  idempotencyKey: string;
  email: string;
}

async function hasEmployeeRecord({ db }: ServerContext, uid: string): Promise<boolean> {
  return (await getCollection(db, 'employees').doc(uid).get()).exists;
}

/** An invite whose process ended before its commit leaves an account without a record. */
export async function isUncommittedAccount(context: ServerContext, uid: string): Promise<boolean> {
  return uid.startsWith(UID_PREFIX) && !(await hasEmployeeRecord(context, uid));
}

async function createAccount(context: ServerContext, uid: string, email: string): Promise<void> {
  const { auth, now } = context;
  try {
    // The person replaces this password through the set-password link.
    await auth.createUser({ uid, email, password: randomUUID() });
  } catch (error) {
    if (hasAuthErrorCode(error, 'auth/uid-already-exists')) return;
    if (!hasAuthErrorCode(error, 'auth/email-already-exists')) throw error;

    const holder = await auth.getUserByEmail(email);
    if (holder.uid === uid) return;
    const isOrphan =
      now - Date.parse(holder.metadata.creationTime) > MIN_ORPHAN_AGE_MS &&
      (await isUncommittedAccount(context, holder.uid));
    if (!isOrphan) throw new ViolationError('email_in_use', { email });
    await auth.deleteUser(holder.uid);
    await createAccount(context, uid, email);
  }
}

/**
 * Creates a Firebase Auth account, then runs `commitRecords`, which must write the employee record
 * with the account's uid as its id. If that record is not written, the account is deleted again.
 */
export async function commitWithNewAccount<Result>(
  context: ServerContext,
  { idempotencyKey, email }: NewAccount,
  commitRecords: (uid: string) => Promise<Result>,
): Promise<Result> {
  const uid = UID_PREFIX + createHash('sha256').update(idempotencyKey).digest('hex').slice(0, 24);
  await createAccount(context, uid, email);
  try {
    return await commitRecords(uid);
  } catch (error) {
    // A commit can succeed and still report an error, when its response is lost.
    if (!(await hasEmployeeRecord(context, uid))) await context.auth.deleteUser(uid);
    throw error;
  }
}

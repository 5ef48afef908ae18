import type { Employee } from '@larkshift/domain/employees/employee';
import type { PushSender } from '@larkshift/domain/notifications/pushGateway';
import { type App, getApps, initializeApp } from 'firebase-admin/app';
import { type Auth, getAuth } from 'firebase-admin/auth';
import { type Firestore, getFirestore } from 'firebase-admin/firestore';

import { createFirestorePushSender } from '../notifications/createFirestorePushSender';
import type { RecordWriter } from './collections';

/** Everything that a handler takes from its environment, the current time included. */
export interface ServerContext {
  db: Firestore;
  auth: Auth;
  pushSender: PushSender<RecordWriter>;
  now: number;
}

export interface CallerContext extends ServerContext {
  /** Active, and in a role that the callable's contract allows. */
  caller: Employee;
}

export function createServerContext(app: App, now: number): ServerContext {
  const db = getFirestore(app);
  return { db, auth: getAuth(app), pushSender: createFirestorePushSender(db), now };
}

export function createInvocationContext(): ServerContext {
  const now = Date.now();
  // firebase-functions registers an app of its own, under another name, to verify tokens.
  const defaultApp = getApps().find((app) => app.name === '[DEFAULT]') ?? initializeApp();
  return createServerContext(defaultApp, now);
}

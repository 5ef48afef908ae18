import { initializeApp } from 'firebase/app';
import { connectFirestoreEmulator, getFirestore, setLogLevel } from 'firebase/firestore';

import { EMULATOR_PORTS } from '../../dev/emulators/emulatorSettings';
import { createRandomId } from '../../dev/fixtures/records';

// The SDK logs each operation that the security rules deny.
setLogLevel('silent');

/** Returns a client Firestore on the handlers' project, subject to the security rules. */
export function connectAsEmployee({ id }) {
  const app = initializeApp({ projectId: process.env.GCLOUD_PROJECT }, createRandomId());
  const db = getFirestore(app);
  const mockUserToken = { sub: id };
  connectFirestoreEmulator(db, '127.0.0.1', EMULATOR_PORTS.test.firestore, { mockUserToken });
  return db;
}

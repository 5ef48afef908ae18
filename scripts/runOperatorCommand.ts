import { deleteApp, initializeApp } from 'firebase-admin/app';

import { createServerContext, type ServerContext } from '../functions/src/core/context';

function prepareEmulatorEnvironment(): void {
  const firestoreHost = process.env.FIRESTORE_EMULATOR_HOST;
  const authHost = process.env.FIREBASE_AUTH_EMULATOR_HOST;
  // With only one, an account and its records would be written to different backends.
  if (Boolean(firestoreHost) !== Boolean(authHost)) {
    throw new Error('set both FIRESTORE_EMULATOR_HOST and FIREBASE_AUTH_EMULATOR_HOST, or neither');
  }
  // The emulators need no credentials, so Google's auth library must not probe for any.
  if (firestoreHost) process.env.METADATA_SERVER_DETECTION = 'none';
}

/** Uses Application Default Credentials, or the emulators when both of their variables are set. */
export async function runOperatorCommand(
  projectId: string,
  runCommand: (context: ServerContext) => Promise<void>,
): Promise<void> {
  prepareEmulatorEnvironment();
  const app = initializeApp({ projectId });
  try {
    await runCommand(createServerContext(app, Date.now()));
  } finally {
    await deleteApp(app);
  }
}

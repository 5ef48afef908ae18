import developmentConfig from '../../firebase.json';
import testConfig from '../../firebase.test.json';

/** The "demo-" prefix stops the Firebase tools from contacting any real project. */
export const PROJECT_ID = 'demo-larkshift';

export interface EmulatorPorts {
  auth: number;
  firestore: number;
  functions: number;
  hub: number;
}

function readPorts({ emulators }: typeof developmentConfig | typeof testConfig): EmulatorPorts {
  const { auth, firestore, functions, hub } = emulators;
  return { auth: auth.port, firestore: firestore.port, functions: functions.port, hub: hub.port };
}

/** Two sets, so that tests can run beside `npm run dev` and never touch its data. */
export const EMULATOR_PORTS = {
  development: readPorts(developmentConfig),
  test: readPorts(testConfig),
};

/** The variables that point firebase-admin at the emulators. */
export function getEmulatorEnvironment(ports: EmulatorPorts): Record<string, string> {
  return {
    FIREBASE_AUTH_EMULATOR_HOST: `127.0.0.1:${ports.auth}`,
    FIRESTORE_EMULATOR_HOST: `127.0.0.1:${ports.firestore}`,
    GCLOUD_PROJECT: PROJECT_ID,
    // Without this, Google's auth library probes the cloud metadata address.
    METADATA_SERVER_DETECTION: 'none',
  };
}

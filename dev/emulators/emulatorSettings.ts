import developmentConfig from '../../firebase.json';
import testConfig from '../../firebase.test.json';

/** The "demo-" prefix stops the Firebase tools from contacting any real project. */
export const PROJECT_ID = 'demo-larkshift';

/** The Functions emulator does not serve this project, so a trigger runs only when a test calls it. */
export const HANDLER_PROJECT_ID = 'demo-larkshift-handlers';

export interface EmulatorPorts {
  auth: number;
  firestore: number;
  functions: number;
  hub: number;
  inspector: number;
}

function readPorts(
  { emulators }: typeof developmentConfig | typeof testConfig,
  inspector: number,
): EmulatorPorts {
  const { auth, firestore, functions, hub } = emulators;
  return {
    auth: auth.port,
    firestore: firestore.port,
    functions: functions.port,
    hub: hub.port,
    inspector,
  };
}

/** Two sets, so that tests can run beside `npm run dev` and never touch its data. */
export const EMULATOR_PORTS = {
  development: readPorts(developmentConfig, 9229),
  test: readPorts(testConfig, 19229),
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

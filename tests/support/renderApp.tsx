import AsyncStorage from '@react-native-async-storage/async-storage';
import { cleanupAsync, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { deleteApp } from 'firebase/app';
import { doc, getDocFromServer } from 'firebase/firestore';

import { createSecurePersistence } from '@/adapters/createSecurePersistence';
import { DependenciesContext } from '@/hooks/useDependencies';
import { applyDeadline } from '@/services/networkErrors';

import { createEmulatorBackend } from '../../dev/emulators/createEmulatorBackend';
import { EMULATOR_PORTS } from '../../dev/emulators/emulatorSettings';
import { createFakeDevice } from '../../dev/fakes/createFakeDevice';
import { createFakePushGateway } from '../../dev/fakes/createFakePushGateway';
import { createFakeSecureStorage } from '../../dev/fakes/createFakeSecureStorage';
import { FakePdfViewer } from '../../dev/fakes/FakePdfViewer';
import { TEST_PASSWORD } from '../../dev/testLogins';

const FLUSH_TIMEOUT_MS = 3000;

let openBackend = null;

/** The state that outlives the app's process, apart from AsyncStorage. */
export function createTestPhone() {
  return { ...createFakeDevice(), secureStorage: createFakeSecureStorage() };
}

/**
 * The emulator never drops the listeners of a closed connection, and runs their queries again on
 * each later write. A read on the same connection returns only after their removal has arrived.
 */
async function flushListenerRemovals({ db }) {
  const read = getDocFromServer(doc(db, 'companies/none'));
  await applyDeadline(read, FLUSH_TIMEOUT_MS).catch(() => undefined);
}

export async function closeApp() {
  await cleanupAsync();
  if (!openBackend) return;
  await flushListenerRemovals(openBackend);
  await deleteApp(openBackend.auth.app);
  openBackend = null;
}

/** Launches the app, ending any earlier launch. Pass the same `phone` again for a restart. */
export async function renderApp({
  phone = createTestPhone(),
  path = '/',
  ports = EMULATOR_PORTS.test,
} = {}) {
  await closeApp();
  const backend = createEmulatorBackend({
    host: '127.0.0.1',
    ports,
    persistence: createSecurePersistence(phone.secureStorage),
  });
  openBackend = backend;
  const pushGateway = createFakePushGateway(backend);
  render(
    <DependenciesContext value={{ ...phone, backend, pushGateway, PdfViewer: FakePdfViewer }}>
      <ExpoRoot context={getMockContext('src/app')} location={path} />
    </DependenciesContext>,
  );
  return { phone, backend, pushGateway };
}

/** The cache is written shortly after a change, so a test that restarts must wait for it. */
export function waitUntilSaved(employee, expectedText) {
  const key = `larkshift.user.${employee.id}.queries`;
  return waitFor(async () => expect(await AsyncStorage.getItem(key)).toContain(expectedText));
}

export async function submitSignIn({ companyCode, email, password = TEST_PASSWORD }) {
  fireEvent.changeText(await screen.findByLabelText('Company code'), companyCode);
  fireEvent.changeText(screen.getByLabelText('E-mail'), email);
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
}

/** Launches the app and signs in through the form. Resolves on the Clock tab. */
export async function signInAs(company, employee, { phone = createTestPhone() } = {}) {
  const app = await renderApp({ phone });
  await submitSignIn({ companyCode: company.code, email: employee.email });
  await screen.findByLabelText('Profile');
  return app;
}

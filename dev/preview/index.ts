import '@expo/metro-runtime';
import '@fontsource-variable/inter/wght.css';
import './preview.css';

import { browserLocalPersistence } from 'firebase/auth';

import { registerApp } from '@/registerApp';

import { createEmulatorBackend } from '../emulators/createEmulatorBackend';
import { EMULATOR_PORTS } from '../emulators/emulatorSettings';
import { createFakePushGateway } from '../fakes/createFakePushGateway';
import { createPreviewDevice } from './createPreviewDevice';
import { usePreviewSettings } from './previewSettingsStore';

const backend = createEmulatorBackend({
  host: '127.0.0.1',
  ports: EMULATOR_PORTS[usePreviewSettings.getState().emulators],
  persistence: browserLocalPersistence,
});

registerApp({
  ...createPreviewDevice(),
  backend,
  pushGateway: createFakePushGateway(backend),
  PdfViewer: () => null,
});

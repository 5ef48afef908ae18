import '@expo/metro-runtime';
import './preview.css';

import { browserLocalPersistence } from 'firebase/auth';

import { registerApp } from '@/registerApp';

import { createEmulatorBackend } from '../emulators/createEmulatorBackend';
import { EMULATOR_PORTS } from '../emulators/emulatorSettings';
import { createFakePushGateway } from '../fakes/createFakePushGateway';
import { browserFilePicker, createBrowserLocalFiles } from './browserFiles';
import { createPreviewDevice } from './createPreviewDevice';
import { loadPreviewFont } from './loadPreviewFont';
import { PreviewFrame } from './PreviewFrame';
import { PreviewPdfViewer } from './PreviewPdfViewer';
import { usePreviewSettings } from './previewSettingsStore';
import { simulateFontScale } from './simulateFontScale';

const device = createPreviewDevice();
const backend = createEmulatorBackend({
  host: '127.0.0.1',
  ports: EMULATOR_PORTS[usePreviewSettings.getState().emulators],
  persistence: browserLocalPersistence,
});

loadPreviewFont();
simulateFontScale();
registerApp(
  {
    ...device,
    backend,
    filePicker: browserFilePicker,
    localFiles: createBrowserLocalFiles(device.localFiles),
    pushGateway: createFakePushGateway(backend),
    PdfViewer: PreviewPdfViewer,
  },
  PreviewFrame,
);

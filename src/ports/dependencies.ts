import type { PushGateway } from '@larkshift/domain/notifications/pushGateway';
import type { ComponentType } from 'react';

import type { Backend } from './backend';
import type { Biometrics } from './biometrics';
import type { Connectivity } from './connectivity';
import type { DateTimePickerProps } from './dateTimePicker';
import type { FilePicker, LocalFiles, PdfViewerProps } from './files';
import type { LocalNotifications } from './localNotifications';
import type { LocationProvider } from './location';

/** Everything that an entry point hands to the app. */
export interface Dependencies {
  backend: Backend;
  biometrics: Biometrics;
  connectivity: Connectivity;
  filePicker: FilePicker;
  localFiles: LocalFiles;
  localNotifications: LocalNotifications;
  location: LocationProvider;
  pushGateway: PushGateway;
  /** The phone's own clock, in epoch milliseconds. It may be wrong. */
  getDeviceTime: () => number;
  /** Opens the app's page in the system settings, where its permissions are. */
  openSettings: () => Promise<void>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  PdfViewer: ComponentType<PdfViewerProps>;
}

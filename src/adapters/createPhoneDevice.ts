import { Linking } from 'react-native';

import type { Dependencies } from '@/ports/dependencies';

import { biometrics } from './biometrics';
import { createConnectivity } from './createConnectivity';
import { createLocalNotifications } from './createLocalNotifications';
import { filePicker } from './filePicker';
import { localFiles } from './localFiles';
import { locationProvider } from './locationProvider';
import { NativeDateTimePicker } from './NativeDateTimePicker';
import { NativePdfViewer } from './NativePdfViewer';

export function createPhoneDevice(): Omit<Dependencies, 'backend' | 'pushGateway'> {
  return {
    biometrics,
    connectivity: createConnectivity(),
    filePicker,
    localFiles,
    localNotifications: createLocalNotifications(),
    location: locationProvider,
    getDeviceTime: Date.now,
    openSettings: () => Linking.openSettings(),
    DateTimePicker: NativeDateTimePicker,
    PdfViewer: NativePdfViewer,
  };
}

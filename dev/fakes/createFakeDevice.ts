import type { Dependencies } from '@/ports/dependencies';

import { createFakeBiometrics, type FakeBiometrics } from './createFakeBiometrics';
import { createFakeConnectivity, type FakeConnectivity } from './createFakeConnectivity';
import { createFakeFilePicker, type FakeFilePicker } from './createFakeFilePicker';
import { createFakeLocalFiles, type FakeLocalFiles } from './createFakeLocalFiles';
import {
  createFakeLocalNotifications,
  type FakeLocalNotifications,
} from './createFakeLocalNotifications';
import { createFakeLocation, type FakeLocation } from './createFakeLocation';
import { FakeDateTimePicker } from './FakeDateTimePicker';

export interface FakeDevice extends Omit<Dependencies, 'backend' | 'PdfViewer' | 'pushGateway'> {
  biometrics: FakeBiometrics;
  connectivity: FakeConnectivity;
  filePicker: FakeFilePicker;
  localFiles: FakeLocalFiles;
  localNotifications: FakeLocalNotifications;
  location: FakeLocation;
  getOpenSettingsCount: () => number;
  /** Makes the phone's clock fast (positive) or slow (negative). */
  setClockOffset: (offsetMs: number) => void;
}

export function createFakeDevice(): FakeDevice {
  let clockOffsetMs = 0;
  let openSettingsCount = 0;
  const getDeviceTime = (): number => Date.now() + clockOffsetMs;
  return {
    biometrics: createFakeBiometrics(),
    connectivity: createFakeConnectivity(),
    filePicker: createFakeFilePicker(),
    localFiles: createFakeLocalFiles(),
    localNotifications: createFakeLocalNotifications(),
    location: createFakeLocation(getDeviceTime),
    getDeviceTime,
    async openSettings() {
      openSettingsCount += 1;
    },
    getOpenSettingsCount: () => openSettingsCount,
    DateTimePicker: FakeDateTimePicker,
    setClockOffset(offsetMs) {
      clockOffsetMs = offsetMs;
    },
  };
}

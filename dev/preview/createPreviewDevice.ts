import { createFakeDevice, type FakeDevice } from '../fakes/createFakeDevice';
import { CENTERS } from '../seed/companyProfile';
import type { PreviewSettings } from './previewSettings';
import { usePreviewSettings } from './previewSettingsStore';

function applyLocation({ location: provider }: FakeDevice, { location }: PreviewSettings): void {
  if (location === 'at_workplace') provider.moveTo(CENTERS.warehouse, 30);
  else if (location === 'far_away') provider.moveTo(CENTERS.warehouse, 1020);
  else if (location === 'checking') provider.setReader(() => new Promise(() => undefined));
  else provider.setReader(() => ({ status: location }));
}

/** A fake device that follows the preview's controls. */
export function createPreviewDevice(): FakeDevice {
  const device = createFakeDevice();
  const applySettings = (settings: PreviewSettings): void => {
    applyLocation(device, settings);
    device.connectivity.setOnline(settings.isOnline);
    device.biometrics.enrolledType = settings.biometrics === 'none' ? null : 'face_id';
    device.biometrics.isRecognized = settings.biometrics === 'recognized';
    device.localNotifications.permission = settings.notificationPermission;
    device.setClockOffset(settings.clockOffsetMs);
  };
  applySettings(usePreviewSettings.getState());
  usePreviewSettings.subscribe(applySettings);
  return device;
}

import type { EmulatorPorts } from './emulatorSettings';

export async function setTriggersEnabled(ports: EmulatorPorts, isEnabled: boolean): Promise<void> {
  const action = isEnabled ? 'enableBackgroundTriggers' : 'disableBackgroundTriggers';
  const response = await fetch(`http://127.0.0.1:${ports.hub}/functions/${action}`, {
    method: 'PUT',
  });
  if (!response.ok) throw new Error(`${action} failed with HTTP status ${response.status}`);
}

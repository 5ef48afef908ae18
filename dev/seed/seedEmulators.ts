import { type EmulatorPorts, getEmulatorEnvironment } from '../emulators/emulatorSettings';
import { seedClockHistory } from './seedClockHistory';
import { seedCompany } from './seedCompany';
import { seedCorrections } from './seedCorrections';
import { seedDocuments } from './seedDocuments';
import { seedHolidays } from './seedHolidays';
import { seedMessages } from './seedMessages';
import { seedRequests } from './seedRequests';
import { seedShifts } from './seedShifts';
import { seedTimesheets } from './seedTimesheets';

const SEED_STEPS = [
  seedHolidays,
  seedShifts,
  seedRequests,
  seedClockHistory,
  seedCorrections,
  seedDocuments,
  seedMessages,
  seedTimesheets,
];

async function setTriggersEnabled(ports: EmulatorPorts, isEnabled: boolean): Promise<void> {
  const action = isEnabled ? 'enableBackgroundTriggers' : 'disableBackgroundTriggers';
  const response = await fetch(`http://127.0.0.1:${ports.hub}/functions/${action}`, {
    method: 'PUT',
  });
  if (!response.ok) throw new Error(`${action} failed with HTTP status ${response.status}`);
}

/** Fills empty emulators. The steps call the trigger handlers themselves, with a past `now`. */
export async function seedEmulators(ports: EmulatorPorts): Promise<void> {
  Object.assign(process.env, getEmulatorEnvironment(ports));
  await setTriggersEnabled(ports, false);
  try {
    const seedData = await seedCompany(Date.now());
    for (const runStep of SEED_STEPS) await runStep(seedData);
  } finally {
    await setTriggersEnabled(ports, true);
  }
}

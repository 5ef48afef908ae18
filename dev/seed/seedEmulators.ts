import { type EmulatorPorts, getEmulatorEnvironment } from '../emulators/emulatorSettings';
import { setTriggersEnabled } from '../emulators/setTriggersEnabled';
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

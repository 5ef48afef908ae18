import { readdirSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import type { Scenario } from './scenario';

const SCENARIO_DIRECTORY = path.join(__dirname, 'scenarios');

/** Returns the scenarios whose name or file name matches `pattern`. */
export async function loadScenarios(pattern: RegExp): Promise<Scenario[]> {
  const matches: Scenario[] = [];
  for (const fileName of readdirSync(SCENARIO_DIRECTORY)) {
    const fileUrl = pathToFileURL(path.join(SCENARIO_DIRECTORY, fileName)).href;
    const { scenarios }: { scenarios: Scenario[] } = await import(fileUrl);
    matches.push(...scenarios.filter(({ name }) => pattern.test(name) || pattern.test(fileName)));
  }
  return matches;
}

import pMap from 'p-map';
import type { Browser } from 'playwright-core';

import { TEST_LOGINS, type TestLoginName } from '../testLogins';
import { type CaptureOptions, captureScenario } from './captureScenario';
import {
  closePreviewPage,
  createPreviewPage,
  signInThroughForm,
  type StorageState,
} from './previewBrowser';
import type { Scenario } from './scenario';

const CONCURRENCY = 5;

/** Returns a signed-in browser state without saved queries, so each scenario loads its own. */
async function createSignedInState(
  browser: Browser,
  previewUrl: string,
  login: TestLoginName,
): Promise<StorageState> {
  const page = await createPreviewPage(browser, { previewUrl });
  await signInThroughForm(page, TEST_LOGINS[login]);
  const storageState = await page.context().storageState();
  await closePreviewPage(page);
  for (const origin of storageState.origins) {
    origin.localStorage = origin.localStorage.filter(({ name }) => !name.endsWith('.queries'));
  }
  return storageState;
}

/** Returns the problems found: failed steps, page errors and inaccessible controls. */
export async function captureScenarios(
  browser: Browser,
  scenarios: Scenario[],
  options: CaptureOptions,
): Promise<string[]> {
  const storageStates = new Map<TestLoginName | null, StorageState>();
  for (const login of new Set(scenarios.map((scenario) => scenario.login))) {
    if (!login) continue;
    storageStates.set(login, await createSignedInState(browser, options.previewUrl, login));
  }

  const problems = new Set<string>();
  await pMap(
    scenarios,
    (scenario) =>
      captureScenario({
        ...options,
        browser,
        scenario,
        storageState: storageStates.get(scenario.login),
        reportProblem: (problem) => problems.add(`${scenario.name}: ${problem}`),
      }),
    { concurrency: CONCURRENCY },
  );
  return [...problems];
}

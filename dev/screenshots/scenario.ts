import type { Page } from 'playwright-core';

import type { PreviewSettings } from '../preview/previewSettings';
import type { TestLoginName } from '../testLogins';

/** Returns the text of a translation key in the page's language, without interpolation. */
export type Translate = (key: string) => string;

export type ScenarioStep = (page: Page, translate: Translate) => Promise<void>;

export interface Scenario {
  name: string;
  /** Null for a screen that is shown before sign-in. */
  login: TestLoginName | null;
  path: string;
  settings?: Partial<PreviewSettings>;
  /**
   * Brings the screen into its state. It runs once per language and before the dark capture, so it
   * finds controls through `translate`. To leave the seed unchanged, record clock events offline.
   */
  prepare?: ScenarioStep;
  /** Also captures the URL that `prepare` ends on with no saved data: loading, error and offline. */
  hasQueryStates?: boolean;
  /** Runs before the query states are captured, so it can use only controls that need no data. */
  prepareQueryStates?: ScenarioStep;
}

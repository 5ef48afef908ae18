import type { Page } from 'playwright-core';

import type { PreviewSettings } from '../preview/previewSettings';
import type { TestLoginName } from '../testLogins';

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
  prepare?: (page: Page, translate: (key: string) => string) => Promise<void>;
  /** Also captures the screen with no saved data: loading, error and offline. */
  hasQueryStates?: boolean;
}

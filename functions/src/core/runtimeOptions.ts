import { FUNCTIONS_REGION } from '@larkshift/domain/records/functionsRegion';
import type { GlobalOptions } from 'firebase-functions/options';

/** maxInstances bounds both the cost of a traffic spike and the per-instance rate limits. */
export const RUNTIME_OPTIONS = {
  region: FUNCTIONS_REGION,
  memory: '1GiB',
  maxInstances: 10,
} satisfies GlobalOptions;

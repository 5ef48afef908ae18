import { getPresenceSummaryContract } from '@larkshift/domain/presence/contracts';

import { createCallable } from '../core/createCallable';
import { handleGetPresenceSummary } from './handleGetPresenceSummary';

export const getPresenceSummary = createCallable(
  getPresenceSummaryContract,
  handleGetPresenceSummary,
);

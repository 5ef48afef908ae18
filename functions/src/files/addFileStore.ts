import type { CallerContext } from '../core/context';
import { createFirestoreFileStore } from './createFirestoreFileStore';
import type { FileContext } from './fileStore';

/** The one place that selects the deployed FileStore. */
export function addFileStore(context: CallerContext): FileContext {
  return { ...context, fileStore: createFirestoreFileStore(context.db) };
}

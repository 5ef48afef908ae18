import type { CollectionName } from '@larkshift/domain/records/collectionSchemas';
import type { CloudEvent, CloudFunction } from 'firebase-functions';
import { onDocumentWritten } from 'firebase-functions/firestore';

import { createInvocationContext, type ServerContext } from './context';
import { RUNTIME_OPTIONS } from './runtimeOptions';

/**
 * Runs `handler` after each write to the collection. Delivery is at least once and unordered, so
 * the handler receives only the record's id and must read the current state itself.
 */
export function createTrigger(
  collectionName: CollectionName,
  handler: (context: ServerContext, recordId: string) => Promise<void>,
): CloudFunction<CloudEvent<unknown>> {
  const document = `${collectionName}/{recordId}` as const;
  return onDocumentWritten({ ...RUNTIME_OPTIONS, document, retry: true }, (event) =>
    handler(createInvocationContext(), event.params.recordId),
  );
}

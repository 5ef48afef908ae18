import { hashKey } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

/**
 * Returns a function that gives the same id for the same form content. A retry after a lost reply
 * then stores nothing twice, and edited content is not mistaken for a retry.
 */
export function useSubmissionId(): (content: object) => string {
  const [idsByContent] = useState(() => new Map<string, string>());
  return (content) => {
    const contentKey = hashKey([content]);
    const id = idsByContent.get(contentKey) ?? randomUUID();
    idsByContent.set(contentKey, id);
    return id;
  };
}

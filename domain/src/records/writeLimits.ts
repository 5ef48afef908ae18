/** An author who reaches a limit within this time is blocked for the same time. */
export const WRITE_LIMIT_WINDOW_MINUTES = 10;

/**
 * The collections that the app writes directly. Their triggers count each author's recent records,
 * and set `blockField` on the author's employee record, which the security rules already read.
 */
export const WRITE_LIMITS = {
  requests: {
    maxCount: 100,
    authorField: 'employeeId',
    instantField: 'createdAt',
    blockField: 'requestBlockEndsAt',
  },
  messages: {
    maxCount: 200,
    authorField: 'senderId',
    instantField: 'sentAt',
    blockField: 'messageBlockEndsAt',
  },
} as const;
export type RateLimitedCollection = keyof typeof WRITE_LIMITS;

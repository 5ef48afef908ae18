import {
  type ViolationCode,
  ViolationError,
  violationSchema,
} from '@larkshift/domain/violations/violation';
import { FirebaseError } from 'firebase/app';

import { UnreachableError } from './networkErrors';

const VIOLATION_CODES: Record<string, ViolationCode> = {
  'auth/invalid-credential': 'invalid_credentials',
  'auth/quota-exceeded': 'rate_limited',
  'auth/too-many-requests': 'rate_limited',
  'auth/user-disabled': 'account_inactive',
  'auth/user-not-found': 'invalid_credentials',
  'auth/wrong-password': 'invalid_credentials',
  'permission-denied': 'forbidden',
};

// A callable reports a lost connection as "internal", and a failed token refresh as
// "unauthenticated".
const NETWORK_ERROR_CODES = [
  'auth/network-request-failed',
  'functions/deadline-exceeded',
  'functions/internal',
  'functions/unauthenticated',
  'functions/unavailable',
  'unavailable',
];

/** Returns a ViolationError or an UnreachableError where one applies, and otherwise `error`. */
export function convertFirebaseError(error: unknown): unknown {
  if (!(error instanceof FirebaseError)) return error;

  const violation = violationSchema.safeParse('details' in error ? error.details : null).data;
  if (violation) return new ViolationError(violation.code, violation.params);

  const violationCode = VIOLATION_CODES[error.code];
  if (violationCode) return new ViolationError(violationCode);

  return NETWORK_ERROR_CODES.includes(error.code) ? new UnreachableError(error.code) : error;
}

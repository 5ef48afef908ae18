// The Admin SDK runs a transaction again when the service reports that it "has expired". The
// emulator words that error differently, so this gives the tests the service's behaviour.
import { Firestore } from 'firebase-admin/firestore';

const EMULATOR_EXPIRY_MESSAGE = 'Transaction is invalid or closed';
const MAX_ATTEMPT_COUNT = 5;

const { runTransaction } = Firestore.prototype;

Firestore.prototype.runTransaction = async function runEmulatorTransaction(...args) {
  for (let attemptCount = 1; ; attemptCount += 1) {
    try {
      return await runTransaction.apply(this, args);
    } catch (error) {
      const hasExpired = String(error).includes(EMULATOR_EXPIRY_MESSAGE);
      if (!hasExpired || attemptCount === MAX_ATTEMPT_COUNT) throw error;
    }
  }
};

import type { SecureStorage } from '@/ports/secureStorage';

const KEY_PATTERN = /^[\w.-]+$/;
const MAX_VALUE_BYTES = 2048;

function validateKey(key: string): string {
  if (!KEY_PATTERN.test(key)) throw new RangeError(`key ${key} does not match ${KEY_PATTERN}`);
  return key;
}

/** Enforces the limits of expo-secure-store. */
export function createFakeSecureStorage(values = new Map<string, string>()): SecureStorage {
  return {
    getItem: async (key) => values.get(validateKey(key)) ?? null,
    async setItem(key, value) {
      const byteCount = new TextEncoder().encode(value).length;
      if (byteCount > MAX_VALUE_BYTES) {
        throw new RangeError(`value of ${byteCount} bytes exceeds ${MAX_VALUE_BYTES}`);
      }
      values.set(validateKey(key), value);
    },
    removeItem: async (key) => void values.delete(validateKey(key)),
  };
}

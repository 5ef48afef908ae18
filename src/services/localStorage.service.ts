import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

/** A disposable value on the phone. The clock event queue is not one, and has its own storage. */
export interface StoredValue<Value> {
  key: string;
  /** Increase on an incompatible change of `schema`; the stored value is then discarded. */
  version: number;
  schema: z.ZodType<Value>;
}

const USER_KEY_PREFIX = 'larkshift.user.';

/** Sign-out deletes every key that this function returns. */
export function getUserStorageKey(employeeId: string, name: string): string {
  return `${USER_KEY_PREFIX}${employeeId}.${name}`;
}

/** Returns null for a value that is missing, unreadable, damaged or of another version. */
export async function readStoredValue<Value>({
  key,
  version,
  schema,
}: StoredValue<Value>): Promise<Value | null> {
  const envelopeSchema = z.object({ version: z.literal(version), value: z.unknown() });
  try {
    const envelope = envelopeSchema.parse(JSON.parse((await AsyncStorage.getItem(key)) ?? 'null'));
    return schema.parse(envelope.value);
  } catch {
    return null;
  }
}

export function writeStoredValue<Value>(
  { key, version }: StoredValue<Value>,
  value: Value,
): Promise<void> {
  return AsyncStorage.setItem(key, JSON.stringify({ version, value }));
}

export function deleteStoredValue({ key }: { key: string }): Promise<void> {
  return AsyncStorage.removeItem(key);
}

export async function deleteUserStorage(): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  const userKeys = keys.filter((key) => key.startsWith(USER_KEY_PREFIX));
  if (userKeys.length > 0) await AsyncStorage.multiRemove(userKeys);
}

import { createFakeSecureStorage } from '../../../dev/fakes/createFakeSecureStorage';
import { createChunkedStorage } from '../createChunkedStorage';

const FIREBASE_KEY = 'firebase:authUser:key:[DEFAULT]';

test("round-trips a value of over 2 KB under Firebase's key", async () => {
  const storage = createChunkedStorage(createFakeSecureStorage());
  await storage.setItem(FIREBASE_KEY, 'ñ😀'.repeat(2000));
  expect(await storage.getItem(FIREBASE_KEY)).toBe('ñ😀'.repeat(2000));
});

test('returns null for a missing key', async () => {
  expect(await createChunkedStorage(createFakeSecureStorage()).getItem(FIREBASE_KEY)).toBeNull();
});

test('keeps the previous value when a write fails partway', async () => {
  const secureStorage = createFakeSecureStorage();
  const storage = createChunkedStorage(secureStorage);
  await storage.setItem(FIREBASE_KEY, 'a'.repeat(1200));
  const { setItem } = secureStorage;
  secureStorage.setItem = jest
    .fn()
    .mockImplementationOnce(setItem)
    .mockRejectedValue(new Error('full'));

  await expect(storage.setItem(FIREBASE_KEY, 'b'.repeat(1200))).rejects.toThrow('full');

  expect(await storage.getItem(FIREBASE_KEY)).toBe('a'.repeat(1200));
});

test('leaves no chunk after an overwrite and a removal', async () => {
  const values = new Map();
  const storage = createChunkedStorage(createFakeSecureStorage(values));
  await storage.setItem(FIREBASE_KEY, 'a'.repeat(3000));
  await storage.setItem(FIREBASE_KEY, 'b');
  await storage.removeItem(FIREBASE_KEY);
  expect(values.size).toBe(0);
});

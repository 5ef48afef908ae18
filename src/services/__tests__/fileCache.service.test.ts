import AsyncStorage from '@react-native-async-storage/async-storage';

import { createFakeLocalFiles } from '../../../dev/fakes/createFakeLocalFiles';
import { createFileCache } from '../fileCache.service';

const MEGABYTE = 1024 * 1024;

let localFiles;
let hasSessionEnded;
let cache;

beforeEach(async () => {
  await AsyncStorage.clear();
  localFiles = createFakeLocalFiles();
  hasSessionEnded = false;
  cache = createFileCache({ localFiles, employeeId: 'e1', hasSessionEnded: () => hasSessionEnded });
});

function saveFile(fileUrl, { sizeBytes = 3, isKeptOffline = true } = {}) {
  const base64 = Buffer.alloc(sizeBytes).toString('base64');
  return cache.saveFile({ fileUrl, mimeType: 'application/pdf', base64, isKeptOffline });
}

test('evicts the least recently opened file beyond 30 files', async () => {
  await Promise.all(Array.from({ length: 30 }, (_, index) => saveFile(`url${index}`)));
  await cache.findFile('url0');
  await saveFile('url30');
  expect(localFiles.storedFiles.size).toBe(30);
  expect(localFiles.storedFiles.has('url1.pdf')).toBe(false);
});

test('evicts the least recently opened file beyond 50 MB', async () => {
  for (const url of ['a', 'b', 'c', 'd', 'e']) await saveFile(url, { sizeBytes: 10 * MEGABYTE });
  await saveFile('f');
  expect(await cache.listOfflineUrls()).toEqual(['f', 'e', 'd', 'c', 'b']);
});

test('never serves a file that is not kept offline', async () => {
  await saveFile('a', { isKeptOffline: false });
  expect(await cache.findFile('a')).toBeNull();
});

test('does not list a file that the system deleted', async () => {
  await saveFile('a');
  await localFiles.deleteFile('a.pdf');
  expect(await cache.listOfflineUrls()).toEqual([]);
});

test('does not serve a truncated file', async () => {
  await saveFile('a', { sizeBytes: 6 });
  await localFiles.writeFile({ name: 'a.pdf', mimeType: 'application/pdf', base64: 'AAAA' });
  expect(await cache.findFile('a')).toBeNull();
});

test('leaves no file when the index cannot be written', async () => {
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('Storage is full'));
  await expect(saveFile('a')).rejects.toThrow('Storage is full');
  expect(localFiles.storedFiles.size).toBe(0);
});

test('writes nothing for a download that ends after sign-out', async () => {
  hasSessionEnded = true;
  await expect(saveFile('a')).rejects.toThrow('has ended');
  expect([...localFiles.storedFiles.keys(), ...(await AsyncStorage.getAllKeys())]).toEqual([]);
});

test('leaves nothing when the user signs out while the file is being written', async () => {
  const { writeFile } = localFiles;
  localFiles.writeFile = (content) => {
    hasSessionEnded = true;
    return writeFile(content);
  };
  await saveFile('a');
  expect([...localFiles.storedFiles.keys(), ...(await AsyncStorage.getAllKeys())]).toEqual([]);
});

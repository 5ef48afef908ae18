import AsyncStorage from '@react-native-async-storage/async-storage';

import { buildCentersQuery } from '../company.service';
import { deleteUserStorage } from '../localStorage.service';
import { getRecordQueryKey, restoreQueryClient, startSavingQueries } from '../queryCache.service';

const CACHE_KEY = 'larkshift.user.lucia.queries';
const CENTERS_KEY = getRecordQueryKey(buildCentersQuery('harbour'));
const CENTER = {
  id: 'a',
  companyId: 'harbour',
  name: 'Store',
  lat: 40,
  lng: -3,
  radiusM: 200,
  archived: false,
};

async function saveQuery(queryKey, records) {
  const queryClient = await restoreQueryClient('lucia');
  const stopSaving = startSavingQueries(queryClient, 'lucia');
  queryClient.setQueryData(queryKey, records);
  await jest.advanceTimersByTimeAsync(1000);
  stopSaving();
}

async function restoreCenters(employeeId = 'lucia') {
  return (await restoreQueryClient(employeeId)).getQueryData(CENTERS_KEY);
}

beforeEach(async () => {
  jest.useFakeTimers();
  await AsyncStorage.clear();
});

test('restores a saved query', async () => {
  await saveQuery(CENTERS_KEY, [CENTER]);
  expect(await restoreCenters()).toEqual([CENTER]);
});

test("does not restore one user's query for another", async () => {
  await saveQuery(CENTERS_KEY, [CENTER]);
  expect(await restoreCenters('marco')).toBeUndefined();
});

test('does not save a query without savedAs', async () => {
  await saveQuery(getRecordQueryKey({ collectionName: 'centers', filters: [] }), [CENTER]);
  expect(await AsyncStorage.getItem(CACHE_KEY)).toBeNull();
});

test('does not save a query that would crowd out the clock event queue', async () => {
  await saveQuery(CENTERS_KEY, Array(20_000).fill(CENTER));
  expect(await restoreCenters()).toBeUndefined();
});

test('keeps a small query when a later one is too large to save', async () => {
  await saveQuery(CENTERS_KEY, [CENTER]);
  await saveQuery(['saved', 'centers', 'large'], Array(20_000).fill(CENTER));
  expect(await restoreCenters()).toEqual([CENTER]);
});

test.each([
  ['truncated', (text) => text.slice(0, 40)],
  ['of another format version', (text) => text.replace('"version":1', '"version":2')],
  ['holding an invalid record', (text) => text.replace('"lat":40', '"lat":"north"')],
])('discards a cache that is %s', async (_description, damageText) => {
  await saveQuery(CENTERS_KEY, [CENTER]);
  await AsyncStorage.setItem(CACHE_KEY, damageText(await AsyncStorage.getItem(CACHE_KEY)));
  expect(await restoreCenters()).toBeUndefined();
});

test("deleting the user's storage deletes the cache", async () => {
  await saveQuery(CENTERS_KEY, [CENTER]);
  await deleteUserStorage();
  expect(await restoreCenters()).toBeUndefined();
});

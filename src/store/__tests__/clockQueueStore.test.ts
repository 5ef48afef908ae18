import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';

import { buildQueuedTap } from '@larkshift/domain/clock/buildQueuedTap';
import { clockTapSchema } from '@larkshift/domain/clock/contracts';

import { createClockQueueStore } from '../clockQueueStore';

const QUEUE_KEY = 'larkshift.clockQueue.lucia';

const SETTINGS = {
  company: { allocateByCenter: false, locationPolicy: 'off', timezone: 'Europe/Madrid' },
  employee: { id: 'lucia', companyId: 'harbour', defaultCenterId: null },
  shifts: [],
  centers: [],
  activities: [],
};

let storedValues;
let storage;

beforeEach(() => {
  storedValues = new Map();
  storage = {
    getItem: jest.fn(async (key) => storedValues.get(key) ?? null),
    setItem: jest.fn(async (key, value) => void storedValues.set(key, value)),
  };
});

function buildClockIn(tappedAt = 1_800_000_000_000) {
  const tap = clockTapSchema.parse({ id: randomUUID(), type: 'in', tappedAt });
  return buildQueuedTap(SETTINGS, null, tap).queuedTap;
}

async function startStore(overrides = {}) {
  const store = createClockQueueStore({
    employeeId: 'lucia',
    storage,
    isOnline: () => false,
    sendTaps: () => Promise.reject(new Error('The server is unreachable')),
    setTimer: () => () => undefined,
    ...overrides,
  });
  store.getState().start();
  await setImmediate();
  return store;
}

test('does not show a tap whose write failed', async () => {
  const store = await startStore();
  storage.setItem.mockRejectedValueOnce(new Error('Storage is full'));
  await expect(store.getState().enqueueTap(buildClockIn())).rejects.toThrow('Storage is full');
  expect(store.getState().queuedTaps).toEqual([]);
});

test("does not show one user's taps to the next user", async () => {
  await (await startStore()).getState().enqueueTap(buildClockIn());
  expect((await startStore({ employeeId: 'marco' })).getState().queuedTaps).toEqual([]);
});

test('restores a tap from a phone whose clock was reset to 1970', async () => {
  const queuedTap = buildClockIn(1000);
  await (await startStore()).getState().enqueueTap(queuedTap);
  expect((await startStore()).getState().queuedTaps).toEqual([queuedTap]);
});

test('keeps earlier taps when the read at launch fails', async () => {
  await (await startStore()).getState().enqueueTap(buildClockIn());
  storage.getItem.mockRejectedValueOnce(new Error('Storage is locked'));
  const store = await startStore();
  await store.getState().enqueueTap(buildClockIn());
  expect(store.getState().queuedTaps).toHaveLength(2);
});

test.each([
  ['damaged', '{"version":1,"value":{"queuedTaps":[{"tap"'],
  ['of a later version', '{"version":2,"value":{}}'],
])('sets aside and reports a queue that is %s', async (_title, text) => {
  storedValues.set(QUEUE_KEY, text);
  const store = await startStore();
  await store.getState().enqueueTap(buildClockIn());
  expect(storedValues.get(`${QUEUE_KEY}.unreadable.0`)).toBe(text);
  expect(store.getState().hasUnreadableTaps).toBe(true);
});

test('does not overwrite a damaged queue that it cannot set aside', async () => {
  storedValues.set(QUEUE_KEY, 'damaged');
  storage.setItem.mockRejectedValueOnce(new Error('Storage is full'));
  storage.setItem.mockRejectedValueOnce(new Error('Storage is full'));
  const store = await startStore();
  await expect(store.getState().enqueueTap(buildClockIn())).rejects.toThrow('Storage is full');
  expect(storedValues.get(QUEUE_KEY)).toBe('damaged');
});

test('doubles the retry delay up to one minute', async () => {
  const setTimer = jest.fn(() => () => undefined);
  const store = await startStore({ isOnline: () => true, setTimer });
  await store.getState().enqueueTap(buildClockIn());
  await setImmediate();
  for (let retryIndex = 0; retryIndex < 7; retryIndex += 1) {
    setTimer.mock.lastCall[0]();
    await setImmediate();
  }
  expect(setTimer.mock.calls.map(([, delayMs]) => delayMs)).toEqual([
    1000, 2000, 4000, 8000, 16_000, 32_000, 60_000, 60_000,
  ]);
});

test('sends at most 25 taps in one call', async () => {
  const offlineStore = await startStore();
  for (let index = 0; index < 26; index += 1) {
    await offlineStore.getState().enqueueTap(buildClockIn());
  }
  const sendTaps = jest.fn(() => new Promise(() => undefined));
  await startStore({ isOnline: () => true, sendTaps });
  expect(sendTaps.mock.lastCall[0]).toHaveLength(25);
});

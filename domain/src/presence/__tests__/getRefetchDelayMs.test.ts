import { getRefetchDelayMs } from '../getRefetchDelayMs';

const SUMMARY = { countedAt: 100_000, lastUpdatedAt: 50_000, nextChangeAt: null };

test('asks for no fetch while nothing changes', () => {
  expect(getRefetchDelayMs(SUMMARY, 50_000)).toBeNull();
});

test('waits a second after a newer update', () => {
  expect(getRefetchDelayMs(SUMMARY, 100_500)).toBe(1000);
});

test('waits until the next change', () => {
  expect(getRefetchDelayMs({ ...SUMMARY, nextChangeAt: 160_000 }, 50_000)).toBe(60_000);
});

test('waits a second when the next change is already due', () => {
  expect(getRefetchDelayMs({ ...SUMMARY, nextChangeAt: 0 }, 50_000)).toBe(1000);
});

test('asks for another fetch after counts that closely followed an update', () => {
  expect(getRefetchDelayMs({ ...SUMMARY, lastUpdatedAt: 99_000 }, 99_000)).toBe(10_000);
});

import { isUnlockRequired } from '../isUnlockRequired';

test.each([
  [0, false],
  [299_999, false],
  [300_000, true],
  [-1, true],
])('after %i ms in the background the result is %s', (elapsedMs, expected) => {
  expect(isUnlockRequired(1_000_000, 1_000_000 + elapsedMs)).toBe(expected);
});

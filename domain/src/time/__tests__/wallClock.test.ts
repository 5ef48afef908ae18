import { toInstant, toTypedInstant, toWallClock } from '../wallClock';

const MADRID = 'Europe/Madrid';

test('shows an instant in the company timezone', () => {
  expect(toWallClock(Date.parse('2026-11-30T23:30Z'), MADRID)).toEqual({
    date: '2026-12-01',
    time: '00:30',
  });
});

test('refuses a typed time that the spring clock change skips', () => {
  expect(toTypedInstant({ date: '2027-03-28', time: '02:30' }, MADRID)).toBeNull();
});

test('reads a typed time that occurs twice as the first occurrence', () => {
  expect(toTypedInstant({ date: '2026-10-25', time: '02:30' }, MADRID)).toBe(
    Date.parse('2026-10-25T00:30Z'),
  );
});

test('moves a skipped time forward when the time was not typed', () => {
  expect(toInstant({ date: '2027-03-28', time: '02:30' }, MADRID)).toBe(
    Date.parse('2027-03-28T01:30Z'),
  );
});

import { buildTimeline } from '../buildTimeline';

function buildEntries(...messages) {
  const records = messages.map(([senderId, sentAt, readAt = null]) => ({
    senderId,
    sentAt: Date.parse(sentAt),
    readAt,
  }));
  return buildTimeline(records, 'Europe/Madrid');
}

test("starts a new date at midnight in the company's timezone", () => {
  const entries = buildEntries(
    ['a', '2027-01-08T23:10Z'],
    ['a', '2027-01-08T23:05Z'],
    ['a', '2027-01-08T22:55Z'],
  );
  expect(entries.map(({ date, isFirstOfDate }) => [date, isFirstOfDate])).toEqual([
    ['2027-01-09', false],
    ['2027-01-09', true],
    ['2027-01-08', true],
  ]);
});

test.each([
  ['the same sender within 10 minutes', ['a', '2027-01-08T10:50Z'], false],
  ['the same sender 11 minutes earlier', ['a', '2027-01-08T10:49Z'], true],
  ['another sender', ['b', '2027-01-08T10:59Z'], true],
  ['the same sender, already read', ['a', '2027-01-08T10:59Z', 1], true],
])('for a previous message from %s, isLastOfGroup is as listed', (_case, previous, expected) => {
  const entries = buildEntries(['a', '2027-01-08T11:00Z'], previous);
  expect(entries.map(({ isLastOfGroup }) => isLastOfGroup)).toEqual([true, expected]);
});

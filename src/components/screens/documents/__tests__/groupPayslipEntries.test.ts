import { groupPayslipEntries } from '../groupPayslipEntries';

function buildEntry(id, status, employeeId) {
  return { id, status, ...(employeeId && { employee: { id: employeeId } }) };
}

test('puts the files of a person who has several next to each other', () => {
  const { repeated, matched } = groupPayslipEntries([
    buildEntry(0, 'matched', 'lucia'),
    buildEntry(1, 'matched', 'marco'),
    buildEntry(2, 'matched', 'amara'),
    buildEntry(3, 'matched', 'marco'),
    buildEntry(4, 'matched', 'lucia'),
  ]);
  expect(repeated.map(({ id }) => id)).toEqual([0, 4, 1, 3]);
  expect(matched.map(({ id }) => id)).toEqual([2]);
});

test('marks a file as repeated when its recipient was already sent another', () => {
  expect(
    groupPayslipEntries([buildEntry(0, 'sent', 'lucia'), buildEntry(1, 'matched', 'lucia')]),
  ).toMatchObject({ sent: [{ id: 0 }], repeated: [{ id: 1 }], matched: [] });
});

test.each([
  ['unmatched', 'unassigned'],
  ['ambiguous', 'unassigned'],
  ['other_period', 'unassigned'],
  ['refused', 'refused'],
])('puts a file with the status %s under %s', (status, expectedGroup) => {
  expect(groupPayslipEntries([buildEntry(0, status)])[expectedGroup]).toHaveLength(1);
});

import { groupByPresence } from '../groupByPresence';

function listIds(entries) {
  return entries.map(({ employeeId }) => employeeId);
}

test('lists the longest overdue person first', () => {
  const groups = groupByPresence([
    { employeeId: 'ana', presence: { status: 'not_in', shift: { start: 2000 } } },
    { employeeId: 'hugo', presence: { status: 'not_in', shift: { start: 1000 } } },
  ]);
  expect(listIds(groups.not_in)).toEqual(['hugo', 'ana']);
});

test('leaves out a person whose shift starts later', () => {
  const groups = groupByPresence([
    { employeeId: 'ana', presence: { status: 'starts_later', shift: { start: 2000 } } },
    { employeeId: 'hugo', presence: { status: 'working', clockInAt: 1000, centerId: null } },
  ]);
  expect(listIds(Object.values(groups).flat())).toEqual(['hugo']);
});

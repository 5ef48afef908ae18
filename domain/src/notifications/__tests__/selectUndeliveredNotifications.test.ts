import { selectUndeliveredNotifications } from '../selectUndeliveredNotifications';

function selectIds(ids, { knownIds = [], readIds = [] } = {}) {
  const notifications = ids.map((id) => ({ id, readAt: readIds.includes(id) ? 1 : null }));
  return selectUndeliveredNotifications(notifications, knownIds).map(({ id }) => id);
}

test('omits a notification that was already delivered', () => {
  expect(selectIds(['b', 'a'], { knownIds: ['a'] })).toEqual(['b']);
});

test('omits a notification that was read on another phone', () => {
  expect(selectIds(['b', 'a'], { readIds: ['b'] })).toEqual(['a']);
});

test('returns the five newest of a backlog, oldest first', () => {
  expect(selectIds(['g', 'f', 'e', 'd', 'c', 'b', 'a'])).toEqual(['c', 'd', 'e', 'f', 'g']);
});

import { parseWeekdays } from '../parseWeekdays';

test.each([
  ['Mon-Fri', [1, 2, 3, 4, 5]],
  ['M–F', [1, 2, 3, 4, 5]],
  ['Monday to Wednesday', [1, 2, 3]],
  ['Mon, Wed and Sat', [1, 3, 6]],
  ['Fri - Mon', [1, 5, 6, 7]],
  ['L-V', [1, 2, 3, 4, 5]],
  ['M X J', [2, 3, 4]],
  ['de lunes a miércoles y sáb.', [1, 2, 3, 6]],
])('reads %j', (text, expectedWeekdays) => {
  expect(parseWeekdays(text)).toEqual(expectedWeekdays);
});

test.each(['M', '5', 'weekdays', 'Mon-', 'Mon-Wed-Fri', ','])('refuses %j', (text) => {
  expect(parseWeekdays(text)).toBeNull();
});

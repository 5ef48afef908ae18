import '@/i18n/i18n';

import SystemPicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { NativeDateTimePicker } from '../NativeDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn(async () => true) },
}));

function renderPicker(platform, mode, value) {
  jest.replaceProperty(Platform, 'OS', platform);
  const handlers = { onSelect: jest.fn(), onDismiss: jest.fn() };
  render(<NativeDateTimePicker mode={mode} value={value} label="Start" {...handlers} />);
  return handlers;
}

beforeEach(() => jest.clearAllMocks());

test("opens Android's dialog on the date, in UTC", () => {
  renderPicker('android', 'date', '2027-03-28');
  expect(DateTimePickerAndroid.open.mock.lastCall[0]).toMatchObject({
    value: new Date('2027-03-28T12:00Z'),
    timeZoneName: 'UTC',
  });
});

test("returns the time chosen in Android's dialog as wall-clock text", () => {
  const { onSelect } = renderPicker('android', 'time', '09:00');
  DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, new Date('2020-01-01T02:30Z'));
  expect(onSelect).toHaveBeenCalledWith('02:30');
});

test("reports a dismissal when Android's dialog fails to open", () => {
  const { onDismiss } = renderPicker('android', 'date', '2027-03-28');
  DateTimePickerAndroid.open.mock.lastCall[0].onError(new Error('No activity'));
  expect(onDismiss).toHaveBeenCalledTimes(1);
});

test("closes Android's dialog when the picker unmounts", () => {
  renderPicker('android', 'time', '09:00');
  screen.unmount();
  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('time');
});

test('returns the date chosen on iOS when the user taps Done', () => {
  const { onSelect } = renderPicker('ios', 'date', '2027-03-28');
  act(() => SystemPicker.mock.lastCall[0].onValueChange({}, new Date('2027-04-01T12:00Z')));
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  expect(onSelect).toHaveBeenCalledWith('2027-04-01');
});

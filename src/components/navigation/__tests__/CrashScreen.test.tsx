import '@/i18n/i18n';

import { fireEvent, render, screen } from '@testing-library/react-native';

import { CrashScreen } from '../CrashScreen';

const ERROR = new TypeError('undefined is not a function');

test("hides the error's technical message", () => {
  render(<CrashScreen error={ERROR} retry={jest.fn()} />);
  expect(screen.queryByText(/undefined/)).toBeNull();
});

test('retries when the user taps "Try again"', () => {
  const retry = jest.fn();
  render(<CrashScreen error={ERROR} retry={retry} />);
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(retry).toHaveBeenCalledTimes(1);
});

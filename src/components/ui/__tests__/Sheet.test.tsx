import '@/i18n/i18n';

import { fireEvent, render, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import { Button } from '../Button';
import { Sheet } from '../Sheet';

function renderSheet(props = {}) {
  const onClose = jest.fn();
  render(
    <Sheet title="Work center" onClose={onClose} {...props}>
      {null}
    </Sheet>,
  );
  return onClose;
}

function pressBackdrop() {
  fireEvent.press(screen.UNSAFE_getAllByProps({ tabIndex: -1 })[0]);
}

afterEach(() => jest.restoreAllMocks());

test('has a Close button when it has no footer', () => {
  const onClose = renderSheet();
  fireEvent.press(screen.getByRole('button', { name: 'Close' }));
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('keeps the Close button of a tall sheet that has a footer', () => {
  renderSheet({ isTall: true, footer: <Button label="Save" onPress={jest.fn()} /> });
  expect(screen.getByRole('button', { name: 'Close' })).toBeOnTheScreen();
});

test('closes on a tap outside', () => {
  const onClose = renderSheet();
  pressBackdrop();
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('only hides the keyboard on a tap outside while it is open', () => {
  jest.spyOn(Keyboard, 'isVisible').mockReturnValue(true);
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  const onClose = renderSheet();
  pressBackdrop();
  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
  expect(onClose).not.toHaveBeenCalled();
});

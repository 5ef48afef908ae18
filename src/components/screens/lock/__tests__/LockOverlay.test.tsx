import { fireEvent, render, screen } from '@testing-library/react-native';
import { BackHandler, Platform, Text } from 'react-native';

import { LockOverlay } from '../LockOverlay';

test("Android's back button leaves the app from the lock screen", () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const exitApp = jest.spyOn(BackHandler, 'exitApp');
  render(
    <LockOverlay>
      <Text>Locked</Text>
    </LockOverlay>,
  );
  fireEvent(screen.getByText('Locked'), 'requestClose');
  expect(exitApp).toHaveBeenCalledTimes(1);
});

import '@/i18n/i18n';

import { render, screen } from '@testing-library/react-native';

import { OfflineNoticeScope } from '../OfflineNoticeScope';
import { QueryView } from '../QueryView';

jest.mock('@/hooks/useIsOnline', () => ({ useIsOnline: () => false }));

const NOTICE = 'You are offline. Showing what’s saved on this phone.';

function buildScreen(result) {
  return (
    <OfflineNoticeScope showsNotice>
      <QueryView result={result}>{() => null}</QueryView>
    </OfflineNoticeScope>
  );
}

test('mentions no saved copy when the phone has none', () => {
  render(buildScreen({ status: 'offline' }));
  expect(screen.getByText(/not saved on your phone yet/)).toBeOnTheScreen();
  expect(screen.queryByText(NOTICE)).toBeNull();
});

test('marks the saved copy once the screen shows one', () => {
  render(buildScreen({ status: 'offline' }));
  screen.rerender(buildScreen({ status: 'ready', data: [] }));
  expect(screen.getByText(NOTICE)).toBeOnTheScreen();
});

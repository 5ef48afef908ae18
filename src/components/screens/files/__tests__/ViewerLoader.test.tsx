import '@/i18n/i18n';

import { render, screen } from '@testing-library/react-native';

import { ViewerLoader } from '../ViewerLoader';

jest.mock('@/components/ui/Screen', () => ({ Screen: ({ children }) => children }));

test.each([
  ['a timeout', false, 'This didn’t load'],
  ['a denied read', true, 'This file isn’t available'],
])('describes %s by its own cause', async (_cause, isDenied, expectedTitle) => {
  const result = { status: 'error', data: undefined, isDenied, retry: jest.fn() };
  render(
    <ViewerLoader title="Document" result={result}>
      {() => null}
    </ViewerLoader>,
  );
  expect(await screen.findByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
});

import { renderHook } from '@testing-library/react-native';
import { enableNetwork } from 'firebase/firestore';

import { createFakeConnectivity } from '../../../dev/fakes/createFakeConnectivity';
import { DependenciesContext } from '../useDependencies';
import { useNetworkSync } from '../useNetworkSync';

jest.mock('firebase/firestore', () => ({ enableNetwork: jest.fn(), disableNetwork: jest.fn() }));

function renderNetworkSync() {
  const dependencies = { backend: {}, connectivity: createFakeConnectivity() };
  renderHook(useNetworkSync, {
    wrapper: ({ children }) => (
      <DependenciesContext value={dependencies}>{children}</DependenciesContext>
    ),
  });
  return dependencies.connectivity;
}

beforeEach(() => jest.clearAllMocks());

test('leaves Firestore alone when the phone changes network without going offline', () => {
  renderNetworkSync().setOnline(true);
  expect(enableNetwork).not.toHaveBeenCalled();
});

test('reconnects Firestore once when the phone comes back online', () => {
  const connectivity = renderNetworkSync();
  connectivity.setOnline(false);
  connectivity.setOnline(true);
  expect(enableNetwork).toHaveBeenCalledTimes(1);
});

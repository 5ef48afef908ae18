import { act } from '@testing-library/react-native';
import { Linking } from 'react-native';

/** Call before rendering the app. Returns the function that hands a link to the running app. */
export function simulateLinking() {
  const listeners = new Set();
  Linking.addEventListener.mockImplementation((_type, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return (path) => {
    if (listeners.size === 0) throw new Error(`No "url" listener would receive path ${path}`);
    act(() => [...listeners].forEach((listener) => listener({ url: `larkshift:/${path}` })));
  };
}

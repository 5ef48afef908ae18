import { act } from '@testing-library/react-native';

/** Call before rendering the app. Returns the function that hands a link to the running app. */
export function simulateLinking() {
  const listeners = new Set();
  jest
    .spyOn(jest.requireMock('expo-linking'), 'addEventListener')
    .mockImplementation((_type, listener) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    });
  return (path) =>
    act(() => [...listeners].forEach((listener) => listener({ url: `larkshift:/${path}` })));
}

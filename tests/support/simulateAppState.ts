import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

/** Call before rendering the app. Returns the function that changes the state. */
export function simulateAppState() {
  const listeners = new Set();
  AppState.currentState = 'active';
  AppState.addEventListener.mockImplementation((_type, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return (appState) =>
    act(() => {
      AppState.currentState = appState;
      [...listeners].forEach((listener) => listener(appState));
    });
}

import { Agent } from 'node:http';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';
import XMLHttpRequest from 'xhr2';

import { closeApp } from './renderApp';

// Unlike a phone's network stack, Node does not repeat a request whose idle connection was closed.
XMLHttpRequest.nodejsSet({ httpAgent: new Agent({ keepAlive: false }) });
globalThis.XMLHttpRequest = XMLHttpRequest;

configure({ asyncUtilTimeout: 20_000 });

function silenceMessages(level, pattern) {
  const logMessage = console[level];
  console[level] = (message, ...details) => {
    if (!pattern.test(message)) logMessage(message, ...details);
  };
}

// Listeners on the emulators update React at times that no test controls, and so outside act().
silenceMessages('error', /not (wrapped in|configured to support) act/);
// xhr2 warns about the empty body of each of Firestore's GET requests.
silenceMessages('warn', /Discarding entity body/);

afterEach(async () => {
  await closeApp();
  await AsyncStorage.clear();
});

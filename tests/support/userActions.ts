import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

/** Waits until the button is enabled. A string must equal the whole label; a RegExp need not. */
export async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

/** For a chip, a segment or an option of a sheet. */
export async function selectOption(name) {
  fireEvent.press(await screen.findByRole('radio', { name }));
}

export async function toggleSwitch(name) {
  fireEvent.press(await screen.findByRole('switch', { name }));
}

export async function enterText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Sets a DateTimeButton to a YYYY-MM-DD or HH:mm value. */
export async function pickDateTime(label, value) {
  await pressButton(new RegExp(`^${label}, `));
  await enterText('Picker value', value);
  await pressButton('Confirm value');
}

export async function openTab(name) {
  fireEvent.press(await screen.findByLabelText(new RegExp(`^${name}(, .*)?$`)));
}

/** Navigates as a deep link does. */
export function openPath(path) {
  act(() => router.push(path));
}

export function setOnline(phone, isOnline) {
  act(() => phone.connectivity.setOnline(isOnline));
}

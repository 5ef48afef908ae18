import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';
import { showMessage } from 'react-native-flash-message';

import { describeError } from './describeError';

type Outcome = 'success' | 'failure';

const NOTICE_DURATION_MS = { success: 2500, failure: 5000 };

export function playOutcomeHaptic(outcome: Outcome): void {
  const { Success, Error } = NotificationFeedbackType;
  // Rejects on a device without a haptic engine.
  notificationAsync(outcome === 'success' ? Success : Error).catch(() => undefined);
}

function showNotice(outcome: Outcome, message: string): void {
  const type = outcome === 'success' ? 'success' : 'danger';
  showMessage({ message, type, duration: NOTICE_DURATION_MS[outcome] });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showSuccess(message: string): void {
  playOutcomeHaptic('success');
  showNotice('success', message);
}

/** For an action outside a form. A form shows its error above the submit button instead. */
export function showError(error: unknown): void {
  showNotice('failure', describeError(error));
}

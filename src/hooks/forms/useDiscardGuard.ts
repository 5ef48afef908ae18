import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';

import { useSheetCloseDelay } from '../useSheetCloseDelay';

interface DiscardPrompt {
  discardChanges: () => void;
  keepEditing: () => void;
}

/** Intercepts Cancel, the back button and the dismiss gesture. Returns the prompt to show, if any. */
export function useDiscardGuard(hasUnsavedChanges: boolean): DiscardPrompt | null {
  const navigation = useNavigation();
  const runAfterSheetCloses = useSheetCloseDelay();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedChanges, ({ data }) => setBlockedAction(data.action));

  if (!blockedAction) return null;
  return {
    discardChanges: () => {
      setBlockedAction(null);
      runAfterSheetCloses(() => navigation.dispatch(blockedAction));
    },
    keepEditing: () => setBlockedAction(null),
  };
}

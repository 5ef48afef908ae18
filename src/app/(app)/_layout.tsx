import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { BackgroundTasks } from '@/components/navigation/BackgroundTasks';
import { RoleGuard } from '@/components/navigation/RoleGuard';
import { STACK_OPTIONS } from '@/components/navigation/stackOptions';
import { ClockQueueProvider } from '@/components/screens/clock/ClockQueueProvider';
import { BiometricGate } from '@/components/screens/lock/BiometricGate';
import { SessionContext, useSessionStore } from '@/hooks/session/useSession';

// A screen opened by a deep link gets the tabs beneath it, and so a back button.
export const unstable_settings = { anchor: '(tabs)' };

export default function SignedInLayout(): ReactNode {
  const session = useSessionStore((state) => state.session);
  if (!session) return null;
  return (
    <SessionContext key={session.employee.id} value={session}>
      <ClockQueueProvider>
        <BiometricGate>
          <BackgroundTasks />
          <Stack
            screenOptions={({ route }) => ({
              ...STACK_OPTIONS,
              // Without a value, a screen opened over a modal is modal too. iOS puts a card behind it.
              presentation: route.name.startsWith('(modals)') ? 'modal' : undefined,
            })}
            screenLayout={({ route, children }) => (
              <RoleGuard routeName={route.name}>{children}</RoleGuard>
            )}
          >
            <Stack.Screen name="(tabs)" options={{ headerShown: false }} />
          </Stack>
        </BiometricGate>
      </ClockQueueProvider>
    </SessionContext>
  );
}

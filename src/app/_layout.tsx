import { QueryClientProvider } from '@tanstack/react-query';
import { SplashScreen, Stack } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { NoticeHost } from '@/components/navigation/NoticeHost';
import { STACK_OPTIONS } from '@/components/navigation/stackOptions';
import { ThemeProviders } from '@/components/navigation/ThemeProviders';
import { useLaunch } from '@/hooks/session/useLaunch';
import { SessionStoreContext, useSessionStore } from '@/hooks/session/useSession';
import { useNetworkSync } from '@/hooks/useNetworkSync';

export { CrashScreen as ErrorBoundary } from '@/components/navigation/CrashScreen';

function RootStack(): ReactNode {
  const isSignedIn = useSessionStore((state) => state.session !== null);
  const queryClient = useSessionStore((state) => state.queryClient);
  useEffect(() => SplashScreen.hide(), []);
  return (
    <QueryClientProvider client={queryClient}>
      <Stack screenOptions={STACK_OPTIONS}>
        <Stack.Protected guard={isSignedIn}>
          <Stack.Screen name="(app)" options={{ headerShown: false }} />
        </Stack.Protected>
        <Stack.Protected guard={!isSignedIn}>
          <Stack.Screen name="(auth)/sign-in" options={{ headerShown: false }} />
          <Stack.Screen name="(auth)/forgot-password" />
        </Stack.Protected>
      </Stack>
    </QueryClientProvider>
  );
}

export default function RootLayout(): ReactNode {
  const sessionStore = useLaunch();
  useNetworkSync();
  if (!sessionStore) return null;
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ThemeProviders>
          <SessionStoreContext value={sessionStore}>
            <RootStack />
          </SessionStoreContext>
          <NoticeHost />
        </ThemeProviders>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

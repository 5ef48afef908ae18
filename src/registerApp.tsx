import { registerRootComponent } from 'expo';
import { ExpoRoot, SplashScreen } from 'expo-router';
import { type ComponentType, Fragment, type ReactNode } from 'react';

import { DependenciesContext } from '@/hooks/useDependencies';
import type { Dependencies } from '@/ports/dependencies';

/** `Frame` wraps the whole app, for an entry point that has controls of its own. */
export function registerApp(
  dependencies: Dependencies,
  Frame: ComponentType<{ children: ReactNode }> = Fragment,
): void {
  const routes = require.context('./app');
  // The root layout hides the splash screen once the stored session is loaded.
  void SplashScreen.preventAutoHideAsync();
  registerRootComponent(() => (
    <DependenciesContext value={dependencies}>
      <Frame>
        <ExpoRoot context={routes} />
      </Frame>
    </DependenciesContext>
  ));
}

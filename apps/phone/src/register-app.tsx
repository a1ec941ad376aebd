import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { DependenciesContext, type Dependencies } from './dependencies.ts';
import { RouterRoot } from './navigation/router-root.tsx';
import { SessionContext } from './session/session-context.tsx';
import { SessionController } from './session/session-controller.ts';

export function registerApp(dependencies: Dependencies): void {
  void preventAutoHideAsync();

  // The session is created outside React, because Android unmounts the root while audio keeps playing.
  const session = new SessionController(dependencies);
  void session.start();

  function App(): ReactNode {
    return (
      <DependenciesContext value={dependencies}>
        <SessionContext value={session}>
          <RouterRoot />
        </SessionContext>
      </DependenciesContext>
    );
  }
  registerRootComponent(App);
}

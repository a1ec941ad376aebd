import { act, render } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { requireContext } from 'expo-router/internal/testing';
import path from 'node:path';
import { DependenciesContext } from '../src/dependencies.ts';
import { SessionContext } from '../src/session/session-context.tsx';
import { SessionController } from '../src/session/session-controller.ts';
import { createTestDevice } from './test-device.ts';

const routeContext = requireContext(path.join(__dirname, '../src/app'));

let runningApp;

async function closeApp() {
  if (!runningApp) return;
  const { device, session, unmount } = runningApp;
  runningApp = undefined;
  await unmount();
  session.stop();
  await device.network.waitForResponses();
}

afterEach(closeApp);

/**
 * Launches the whole app at `url`, signed in as `user` if one is given.
 * Passing the `device` of an earlier launch restarts the app on it.
 */
export async function renderApp({ user, url = '/', device = createTestDevice() } = {}) {
  await closeApp();
  const session = new SessionController(device);
  await session.start();
  if (user) await session.signIn(user.session);

  const { unmount } = await render(
    <DependenciesContext value={device}>
      <SessionContext value={session}>
        <ExpoRoot context={routeContext} location={url} />
      </SessionContext>
    </DependenciesContext>,
  );
  runningApp = { device, session, unmount };
  return { device, session };
}

export function setDeviceStatus(device, status) {
  return act(() => device.deviceStatus.setState(status));
}

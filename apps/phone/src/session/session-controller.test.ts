import { endpoints } from '@music-discovery/contract';
import { waitFor } from '@testing-library/react-native';
import { createTestDevice } from '../../test/test-device.ts';
import { createSignedInUser, createTrack, runServerCommand } from '../../test/test-server.ts';
import { SessionController } from './session-controller.ts';

let device;
let session;

async function restartSession() {
  session?.stop();
  session = new SessionController(device);
  await session.start();
}

function getServices() {
  return session.store.getState().services;
}

async function signInNewUser() {
  const user = await createSignedInUser();
  await session.signIn(user.session);
  return user;
}

function waitForPushToken(token) {
  return waitFor(async () =>
    expect(await runServerCommand('selectRows', 'pushTokens')).toMatchObject([{ token }]),
  );
}

beforeEach(async () => {
  device = createTestDevice();
  await restartSession();
});

afterEach(async () => {
  session.stop();
  await device.network.waitForResponses();
});

test('stays signed in after a restart without a network', async () => {
  const user = await signInNewUser();
  device.deviceStatus.setState({ isOnline: false });

  await restartSession();

  expect(session.store.getState()).toMatchObject({ status: 'signedIn', user: { id: user.id } });
});

test('keeps the access token in secure storage only', async () => {
  const user = await signInNewUser();

  expect([...device.secureStorage.items.values()].join()).toContain(user.session.accessToken);
  expect([...device.storage.items.values()].join()).not.toContain(user.session.accessToken);
});

test('starts signed out after a reinstall that kept the keychain', async () => {
  await signInNewUser();
  device.storage.items.clear();

  await restartSession();

  expect(session.store.getState().status).toBe('signedOut');
});

test('renews the session on launch', async () => {
  const user = await signInNewUser();
  await runServerCommand('advanceTime', { days: 20 });
  await restartSession();
  await waitFor(() =>
    expect(device.secureStorage.items.get('access-token')).not.toContain(user.session.accessToken),
  );

  await runServerCommand('advanceTime', { days: 20 });

  expect(await getServices().api.callEndpoint(endpoints.getCurrentUser, {})).toMatchObject({ id: user.id });
});

test('sends queued writes after the same user signs in again following an expiry', async () => {
  const user = await signInNewUser();
  const track = await createTrack();
  await runServerCommand('advanceTime', { days: 31 });
  getServices().writeQueue.enqueueWrite({ kind: 'like', trackId: track.id, isLiked: true });
  await waitFor(() => expect(session.store.getState()).toEqual({ status: 'signedOut', isExpired: true }));

  await session.signIn(await runServerCommand('createSession', user.id));
  await getServices().writeQueue.flushWrites();

  expect(await runServerCommand('selectRows', 'likes')).toMatchObject([
    { userId: user.id, trackId: track.id },
  ]);
});

test("does not send one user's queued writes as another user", async () => {
  await signInNewUser();
  const track = await createTrack();
  await runServerCommand('advanceTime', { days: 31 });
  getServices().writeQueue.enqueueWrite({ kind: 'like', trackId: track.id, isLiked: true });
  await waitFor(() => expect(session.store.getState().status).toBe('signedOut'));

  await signInNewUser();
  await getServices().writeQueue.flushWrites();

  expect(await runServerCommand('selectRows', 'likes')).toEqual([]);
});

test('restores cached queries after a restart', async () => {
  await signInNewUser();
  getServices().queryClient.setQueryData(['greeting'], 'hello');

  await restartSession();

  expect(getServices().queryClient.getQueryData(['greeting'])).toBe('hello');
});

test('deletes cached queries at sign-out', async () => {
  const user = await signInNewUser();
  getServices().queryClient.setQueryData(['greeting'], 'hello');

  await session.signOut();
  await session.signIn(user.session);

  expect(getServices().queryClient.getQueryData(['greeting'])).toBeUndefined();
});

test('deletes queued writes at sign-out', async () => {
  const user = await signInNewUser();
  device.deviceStatus.setState({ isOnline: false });
  getServices().writeQueue.enqueueWrite({ kind: 'top8', trackIds: [] });

  await session.signOut();
  await session.signIn(user.session);

  expect(getServices().writeQueue.store.getState().writes).toEqual([]);
});

test('retries an offline sign-out after a restart', async () => {
  const user = await runServerCommand('createUser');
  await session.signIn(await runServerCommand('createSession', user.id));
  device.deviceStatus.setState({ isOnline: false });
  await session.signOut();
  await restartSession();

  device.deviceStatus.setState({ isOnline: true });

  await waitFor(async () => expect(await runServerCommand('selectRows', 'sessions')).toEqual([]));
});

test('dismisses the shown notifications at sign-out', async () => {
  await signInNewUser();
  device.pushNotifications.receiveNotification({ type: 'message.new' });

  await session.signOut();

  expect(device.pushNotifications.shownNotifications).toEqual([]);
});

test('registers a push token that changed while the app was in the background', async () => {
  await device.pushNotifications.requestPermission();
  await signInNewUser();
  await waitForPushToken(device.pushNotifications.token);

  device.deviceStatus.setState({ isForeground: false });
  device.pushNotifications.token = 'abcdef';
  device.deviceStatus.setState({ isForeground: true });

  await waitForPushToken('abcdef');
});

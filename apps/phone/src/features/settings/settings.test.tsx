import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { renderApp, setDeviceStatus } from '../../../test/render-app.tsx';
import { createTestDevice } from '../../../test/test-device.ts';
import { createSignedInUser, createTrack, runServerCommand } from '../../../test/test-server.ts';
import { pressControl } from '../../../test/user-actions.ts';

function waitForSavedSettings({ client }, expectedSettings) {
  return waitFor(async () =>
    expect((await client.getCurrentUser()).settings).toMatchObject(expectedSettings),
  );
}

test.each([
  ['Hide explicit songs', { isExplicitHidden: true }],
  ['Share usage data', { isAnalyticsEnabled: false }],
])('saves the switch %s', async (name, expectedSettings) => {
  const user = await createSignedInUser();
  await renderApp({ user, url: '/settings' });

  await pressControl(name, 'switch');

  await waitForSavedSettings(user, expectedSettings);
});

test('keeps a notification toggle that is made before the previous one is saved', async () => {
  const user = await createSignedInUser();
  const { device } = await renderApp({ user, url: '/settings' });
  const delay = Promise.withResolvers();
  device.network.interceptRequest = (request, send) => delay.promise.then(send);

  await pressControl('New followers', 'switch');
  await pressControl('Messages', 'switch');
  delay.resolve();

  await waitForSavedSettings(user, { disabledPushEvents: ['follow.new', 'message.new'] });
});

test('reverts a switch that cannot be saved, and says so', async () => {
  const { device } = await renderApp({ user: await createSignedInUser(), url: '/settings' });
  await setDeviceStatus(device, { isOnline: false });

  await pressControl('Messages', 'switch');

  await screen.findByText(/That wasn't saved/);
  await waitFor(() => expect(screen.getByRole('switch', { name: 'Messages' })).toBeChecked());
});

test("offers the system's settings once the notification permission is denied for good", async () => {
  const device = createTestDevice();
  device.pushNotifications.permission = { isGranted: false, canAskAgain: false };
  await renderApp({ user: await createSignedInUser(), url: '/settings', device });

  await pressControl('Open Settings');

  expect(Linking.openSettings).toHaveBeenCalled();
});

test('unblocks a user', async () => {
  const user = await createSignedInUser();
  const blockedUser = await createSignedInUser({ displayName: 'Bex' });
  await user.client.blockUser({ params: { userId: blockedUser.id } });
  await renderApp({ user, url: '/settings' });

  await pressControl('Blocked users');
  await pressControl('Unblock Bex');

  expect(await screen.findByText('Nobody is blocked')).toBeVisible();
});

test('unhides an artist', async () => {
  const user = await createSignedInUser();
  const artist = await createSignedInUser({ displayName: 'Bex' });
  await user.client.hideArtist({ params: { userId: artist.id } });
  await renderApp({ user, url: '/settings' });

  await pressControl('Hidden artists');
  await pressControl('Unhide Bex');

  expect(await screen.findByText('No hidden artists')).toBeVisible();
});

test('signs out without asking when nothing is unsent', async () => {
  await renderApp({ user: await createSignedInUser(), url: '/settings' });

  await pressControl('Sign out');

  expect(await screen.findByRole('button', { name: 'Email me a code' })).toBeVisible();
});

test('asks before a sign-out that would discard a like', async () => {
  const track = await createTrack();
  const { device, session } = await renderApp({ user: await createSignedInUser(), url: '/settings' });
  await setDeviceStatus(device, { isOnline: false });
  session.store
    .getState()
    .services.writeQueue.enqueueWrite({ kind: 'like', trackId: track.id, isLiked: true });

  await pressControl('Sign out');
  await pressControl('Stay signed in');

  expect(session.store.getState().status).toBe('signedIn');
});

test('deletes the account only once its handle is typed', async () => {
  await renderApp({ user: await createSignedInUser({ handle: 'mika' }), url: '/settings' });
  await pressControl('Delete account');
  expect(await screen.findByRole('button', { name: 'Delete my account' })).toBeDisabled();

  await userEvent.paste(screen.getByLabelText('Type your handle to confirm'), '@Mika');
  await pressControl('Delete my account');

  await screen.findByRole('button', { name: 'Email me a code' });
  expect(await runServerCommand('selectRows', 'users')).toMatchObject([{ email: null }]);
});

import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { randomUUID } from 'node:crypto';
import { Linking } from 'react-native';
import { createConnectedPair, createConnectedUser, postMessage, sendText } from '../../../test/chat-setup.ts';
import { findCardTitle } from '../../../test/discover-actions.ts';
import { renderApp, setDeviceStatus } from '../../../test/render-app.tsx';
import { createTestDevice } from '../../../test/test-device.ts';
import { createSignedInUser, createTrack, runServerCommand } from '../../../test/test-server.ts';
import { pressControl } from '../../../test/user-actions.ts';

function waitForSavedSettings({ client }, expectedSettings) {
  return waitFor(async () =>
    expect((await client.getCurrentUser()).settings).toMatchObject(expectedSettings),
  );
}

test('removes an explicit track from Discover when explicit songs are hidden', async () => {
  await createTrack({ explicit: true });
  await renderApp({ user: await createSignedInUser() });
  await findCardTitle();

  await pressControl('Profile', 'tab');
  await pressControl('Settings');
  await pressControl('Hide explicit songs', 'switch');
  await pressControl('Discover', 'tab');

  expect(await screen.findByText('No new songs yet')).toBeVisible();
});

test('keeps a notification toggle that is made before the previous one is saved', async () => {
  const user = await createSignedInUser();
  const { device } = await renderApp({ user, url: '/settings' });
  const delay = Promise.withResolvers();
  device.network.interceptRequest = (request, sendRequest) => delay.promise.then(sendRequest);

  await pressControl('New followers', 'switch');
  await pressControl('Messages', 'switch');
  delay.resolve();

  await waitForSavedSettings(user, { disabledPushEvents: ['follow.new', 'message.new'] });
});

test('reverts a switch that cannot be saved', async () => {
  const { device } = await renderApp({ user: await createSignedInUser(), url: '/settings' });
  await setDeviceStatus(device, { isOnline: false });

  await pressControl('Messages', 'switch');

  await screen.findByText(/That wasn't saved/);
  await waitFor(() => expect(screen.getByRole('switch', { name: 'Messages' })).toBeChecked());
});

test("offers the system's settings once the notification permission is permanently denied", async () => {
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

test('signs out without confirmation when nothing is unsent', async () => {
  await renderApp({ user: await createSignedInUser(), url: '/settings' });

  await pressControl('Sign out');

  expect(await screen.findByRole('button', { name: 'Email me a code' })).toBeVisible();
});

test('requires confirmation of a sign-out that would discard a like', async () => {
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

describe('analytics', () => {
  test.each([
    ['like', ['Like']],
    ['top8_add', ['Add to Top 8']],
    ['share', ['Share', 'Share link only']],
  ])('records %s with the track and its genre', async (eventName, buttonNames) => {
    const track = await createTrack({ genre: 'jazz', isShareVideoEnabled: false });
    const { device } = await renderApp({ user: await createSignedInUser(), url: `/tracks/${track.id}` });

    for (const buttonName of buttonNames) await pressControl(buttonName);

    await waitFor(() =>
      expect(device.analytics.recordEvent.mock.calls).toEqual([
        [eventName, { trackId: track.id, genre: 'jazz' }],
      ]),
    );
  });

  test('records nothing once Share usage data is off', async () => {
    const user = await createSignedInUser();
    const track = await createTrack();
    const { device, session } = await renderApp({ user, url: '/settings' });
    await pressControl('Share usage data', 'switch');
    await waitFor(() => expect(session.store.getState().user.settings.isAnalyticsEnabled).toBe(false));
    await act(() => router.navigate(`/tracks/${track.id}`));

    await pressControl('Like');

    await screen.findByRole('button', { name: 'Unlike' });
    expect(device.analytics.recordEvent).not.toHaveBeenCalled();
  });
});

describe('push notifications', () => {
  function buildPayload(type, targetId = randomUUID()) {
    return { type, actorHandle: 'bex', targetId };
  }

  test('registers the device only after the first follow', async () => {
    const artist = await createSignedInUser({ displayName: 'Bex' });
    const { device } = await renderApp({ user: await createSignedInUser(), url: `/users/${artist.id}` });
    await screen.findByRole('button', { name: 'Follow Bex' });
    expect(device.pushNotifications.promptCount).toBe(0);

    await pressControl('Follow Bex');

    await waitFor(async () =>
      expect(await runServerCommand('selectRows', 'pushTokens')).toMatchObject([
        { token: device.pushNotifications.token },
      ]),
    );
  });

  test('prompts for permission once over two messages, although it is denied', async () => {
    const { user, url } = await createConnectedPair();
    const { device } = await renderApp({ user, url });
    device.pushNotifications.promptResult = { isGranted: false, canAskAgain: true };

    for (const text of ['First', 'Second']) {
      await sendText(text);
      await screen.findByText(text);
    }

    expect(device.pushNotifications.promptCount).toBe(1);
  });

  test.each([
    ['follow.new', 'Bex'],
    ['track.featured', 'My Tracks'],
  ])('a tap on %s opens %s from a screen that covers the tabs', async (type, expectedHeading) => {
    const actor = await createSignedInUser({ displayName: 'Bex' });
    const { device } = await renderApp({ user: await createSignedInUser(), url: '/edit-profile' });

    await act(() => device.pushNotifications.tapNotification(buildPayload(type, actor.id)));

    expect(await screen.findByRole('heading', { name: expectedHeading })).toBeVisible();
    expect(screen.getAllByRole('tab', { name: 'Discover', includeHiddenElements: true })).toHaveLength(1);
  });

  test('a tap that launches the app opens the chat once the session is restored', async () => {
    const { user, conversationId } = await createConnectedPair();
    await postMessage(user, conversationId, { body: 'New demo is up' });
    const device = createTestDevice();
    device.pushNotifications.tapNotification(buildPayload('message.new', conversationId));

    await renderApp({ user, device });

    expect(await screen.findByText('New demo is up')).toBeVisible();
  });

  test('a tap that launches the app opens a screen inside the tabs', async () => {
    const device = createTestDevice();
    device.pushNotifications.tapNotification(buildPayload('connect.request'));

    await renderApp({ user: await createSignedInUser(), device });

    expect(await screen.findByRole('heading', { name: 'Connections' })).toBeVisible();
  });

  test("a tap in one chat opens the other without the first one's unsent text", async () => {
    const { user, conversationId } = await createConnectedPair();
    const otherPeer = await createConnectedUser(user, 'Wren Talo');
    const { device } = await renderApp({ user, url: `/conversations/${conversationId}` });
    await userEvent.paste(await screen.findByLabelText('Message'), 'Unsent');

    await act(() =>
      device.pushNotifications.tapNotification(buildPayload('message.new', otherPeer.conversationId)),
    );

    await screen.findByText('Wren Talo');
    expect(await screen.findByLabelText('Message')).toHaveDisplayValue('');
  });

  test('shows no banner for the open chat', async () => {
    const { user, conversationId } = await createConnectedPair();
    const { device } = await renderApp({ user, url: `/conversations/${conversationId}` });
    const otherChatPayload = buildPayload('message.new');

    device.pushNotifications.receiveNotification(buildPayload('message.new', conversationId));
    device.pushNotifications.receiveNotification(otherChatPayload);

    expect(device.pushNotifications.shownNotifications).toEqual([otherChatPayload]);
  });
});

import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { renderApp, setDeviceStatus } from '../../../test/render-app.tsx';
import { createTestDevice } from '../../../test/test-device.ts';
import { createSignedInUser, runServerCommand } from '../../../test/test-server.ts';
import { pressControl } from '../../../test/user-actions.ts';

function waitForRegisteredToken(token) {
  return waitFor(async () =>
    expect(await runServerCommand('selectRows', 'pushTokens')).toMatchObject([{ token }]),
  );
}

async function createDirectChat(user) {
  user ??= await createSignedInUser();
  const peer = await createSignedInUser();
  await user.client.createConnectionRequest({ body: { toId: peer.id } });
  const { conversationId } = await peer.client.createConnectionRequest({ body: { toId: user.id } });
  await peer.client.sendMessage({
    params: { conversationId },
    body: { id: randomUUID(), body: 'New demo is up' },
  });
  return { user, peer, conversationId };
}

function buildPayload(type, targetId = randomUUID()) {
  return { type, actorHandle: 'bex', targetId };
}

test('asks for permission only after the first follow, then registers the device', async () => {
  const artist = await createSignedInUser({ displayName: 'Bex' });
  const { device } = await renderApp({ user: await createSignedInUser(), url: `/users/${artist.id}` });
  await screen.findByRole('button', { name: 'Follow Bex' });
  expect(device.pushNotifications.promptCount).toBe(0);

  await pressControl('Follow Bex');

  await waitForRegisteredToken(device.pushNotifications.token);
});

test('asks after the first message, and not again after a refusal', async () => {
  const { user, conversationId } = await createDirectChat();
  const { device } = await renderApp({ user, url: `/conversations/${conversationId}` });
  device.pushNotifications.promptResult = { isGranted: false, canAskAgain: true };

  for (const text of ['First', 'Second']) {
    await userEvent.paste(await screen.findByLabelText('Message'), text);
    await pressControl('Send');
    await screen.findByText(text);
  }

  expect(device.pushNotifications.promptCount).toBe(1);
});

test('registers a token that changed while the app was in the background', async () => {
  const device = createTestDevice();
  await device.pushNotifications.requestPermission();
  await renderApp({ user: await createSignedInUser(), device });
  await waitForRegisteredToken(device.pushNotifications.token);

  await setDeviceStatus(device, { isForeground: false });
  device.pushNotifications.token = 'abcdef';
  await setDeviceStatus(device, { isForeground: true });

  await waitForRegisteredToken('abcdef');
});

test.each([
  ['follow.new', 'Bex'],
  ['connect.accepted', 'Bex'],
  ['connect.request', 'Connections'],
  ['track.featured', 'My Tracks'],
])('a tap on %s opens %s from a screen that covers the tabs', async (type, expectedHeading) => {
  const actor = await createSignedInUser({ displayName: 'Bex' });
  const { device } = await renderApp({ user: await createSignedInUser(), url: '/edit-profile' });

  await act(() => device.pushNotifications.tapNotification(buildPayload(type, actor.id)));

  expect(await screen.findByRole('heading', { name: expectedHeading })).toBeVisible();
  expect(screen.getAllByRole('tab', { name: 'Discover', includeHiddenElements: true })).toHaveLength(1);
});

test('a tap that launches the app opens the chat once the session is restored', async () => {
  const { user, conversationId } = await createDirectChat();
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
  const { user, conversationId } = await createDirectChat();
  const otherChat = await createDirectChat(user);
  const { device } = await renderApp({ user, url: `/conversations/${conversationId}` });
  await userEvent.paste(await screen.findByLabelText('Message'), 'Unsent');

  await act(() =>
    device.pushNotifications.tapNotification(buildPayload('message.new', otherChat.conversationId)),
  );

  await screen.findByText(otherChat.peer.displayName);
  expect(await screen.findByLabelText('Message')).toHaveDisplayValue('');
});

test('shows no banner for the open chat', async () => {
  const { user, conversationId } = await createDirectChat();
  const { device } = await renderApp({ user, url: `/conversations/${conversationId}` });
  const otherChatPayload = buildPayload('message.new');

  device.pushNotifications.receiveNotification(buildPayload('message.new', conversationId));
  device.pushNotifications.receiveNotification(otherChatPayload);

  expect(device.pushNotifications.shownNotifications).toEqual([otherChatPayload]);
});

test('clears the shown notifications at sign-out', async () => {
  const { device } = await renderApp({ user: await createSignedInUser(), url: '/settings' });
  device.pushNotifications.receiveNotification(buildPayload('message.new'));

  await pressControl('Sign out');

  await waitFor(() => expect(device.pushNotifications.shownNotifications).toEqual([]));
});

import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { createConnectedPair, listMessages, postMessage, sendText } from '../../../test/chat-setup.ts';
import { renderApp, setDeviceStatus } from '../../../test/render-app.tsx';
import { createSignedInUser, createTrack } from '../../../test/test-server.ts';
import { pressControl } from '../../../test/user-actions.ts';

test('counts requests and unread messages in the tab badge until the chat is read', async () => {
  const { user, peer, conversationId } = await createConnectedPair();
  const requester = await createSignedInUser();
  await renderApp({ user, url: '/inbox' });

  await requester.client.createConnectionRequest({ body: { toId: user.id } });
  await postMessage(peer, conversationId, { body: 'Hello' });
  await screen.findByRole('tab', { name: 'Inbox', value: { text: '2 new' } });
  await pressControl('Bex Anoro');
  await screen.findByLabelText('Bex Anoro: Hello');
  await pressControl('Back');

  expect(await screen.findByRole('tab', { name: 'Inbox', value: { text: '1 new' } })).toBeOnTheScreen();
});

test('sends a message that was typed offline once, after a restart', async () => {
  const { user, peer, conversationId, url } = await createConnectedPair();
  const { device } = await renderApp({ user, url: '/inbox' });
  await screen.findByText('Bex Anoro');
  await setDeviceStatus(device, { isOnline: false });
  await pressControl('Bex Anoro');
  await sendText('From the tunnel');

  await renderApp({ device, url });
  await screen.findByText('Waiting for a connection');
  await setDeviceStatus(device, { isOnline: true });

  await screen.findByText(/^Today/);
  expect(screen.getAllByLabelText('You: From the tunnel')).toHaveLength(1);
  expect(await listMessages(peer, conversationId)).toMatchObject([{ body: 'From the tunnel' }]);
});

test('keeps a draft after a restart', async () => {
  const { user, url } = await createConnectedPair();
  const { device } = await renderApp({ user, url });
  await userEvent.paste(await screen.findByPlaceholderText('Message'), 'Half a thought');

  await renderApp({ device, url });

  expect(await screen.findByDisplayValue('Half a thought')).toBeOnTheScreen();
});

test('keeps a rejected message for a retry', async () => {
  const { user, peer, conversationId, url } = await createConnectedPair();
  const { device } = await renderApp({ user, url });
  await screen.findByText('No messages yet');
  await setDeviceStatus(device, { isOnline: false });
  await sendText('Still there?');
  await peer.client.deleteConnection({ params: { userId: user.id } });
  await setDeviceStatus(device, { isOnline: true });
  await screen.findByText("Not sent. You're no longer connected.");

  await user.client.createConnectionRequest({ body: { toId: peer.id } });
  await peer.client.createConnectionRequest({ body: { toId: user.id } });
  await pressControl('Retry');

  await screen.findByText(/^Today/);
  expect(await listMessages(peer, conversationId)).toMatchObject([{ body: 'Still there?' }]);
});

test('shows a queued message in the Inbox', async () => {
  const { user } = await createConnectedPair();
  const { device } = await renderApp({ user, url: '/inbox' });
  await pressControl('Bex Anoro');
  await setDeviceStatus(device, { isOnline: false });
  await sendText('From the tunnel');

  await pressControl('Back');

  expect(await screen.findByText('Sending: From the tunnel')).toBeOnTheScreen();
});

test('opens a rejected message from its toast, although its chat has become unavailable', async () => {
  const { user, peer } = await createConnectedPair();
  const { device } = await renderApp({ user, url: '/inbox' });
  await pressControl('Bex Anoro');
  await setDeviceStatus(device, { isOnline: false });
  await sendText('Still there?');
  await pressControl('Back');
  await peer.client.blockUser({ params: { userId: user.id } });
  await setDeviceStatus(device, { isOnline: true });

  await pressControl('Open chat');

  await screen.findByText('Chat unavailable');
  expect(screen.getByLabelText('You: Still there?')).toBeOnTheScreen();
});

test('loads earlier messages at the end of the history', async () => {
  const { user, peer, conversationId, url } = await createConnectedPair();
  for (let messageNumber = 1; messageNumber <= 51; messageNumber++)
    await postMessage(peer, conversationId, { body: `${messageNumber}` });
  await renderApp({ user, url });
  await screen.findByLabelText('Bex Anoro: 51');
  expect(screen.getByLabelText('Messages').props.data).toHaveLength(50);

  await fireEvent(screen.getByLabelText('Messages'), 'endReached');

  await waitFor(() => expect(screen.getByLabelText('Messages').props.data).toHaveLength(51));
});

test('shows "Song unavailable" for a removed track', async () => {
  const { user, peer, conversationId, url } = await createConnectedPair();
  const { id: trackId } = await createTrack({ artistId: peer.id });
  await postMessage(peer, conversationId, { trackId });
  await peer.client.deleteTrack({ params: { trackId } });

  await renderApp({ user, url });

  expect(await screen.findByText('Song unavailable')).toBeOnTheScreen();
});

test('sends a track from the Song screen', async () => {
  const { user, peer, conversationId } = await createConnectedPair();
  const { id: trackId } = await createTrack();
  await renderApp({ user, url: `/tracks/${trackId}` });

  await pressControl(/^Send/);
  await pressControl('Send to Bex Anoro');

  await screen.findByText('Sent');
  expect(await listMessages(peer, conversationId)).toMatchObject([{ trackId }]);
});

test('opens the report sheet from the long-press menu of a message', async () => {
  const { user, peer, conversationId, url } = await createConnectedPair();
  await postMessage(peer, conversationId, { body: 'Buy followers' });
  await renderApp({ user, url });

  await fireEvent(await screen.findByLabelText('Bex Anoro: Buy followers'), 'longPress');
  await pressControl('Report message');

  expect(await screen.findByRole('heading', { name: 'Report this message' })).toBeOnTheScreen();
});

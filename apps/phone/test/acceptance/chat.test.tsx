import { socketPath } from '@music-discovery/contract';
import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { createConnectedPair, createConnectedUser, postMessage, sendText } from '../chat-setup.ts';
import { renderApp } from '../render-app.tsx';
import { createSignedInUser, createTrack, serverUrl } from '../test-server.ts';
import { pressControl } from '../user-actions.ts';

/** Opens a real socket for `user`, and returns the array that collects its frames. */
async function recordFrames(user) {
  const frames = [];
  const socket = new NodeWebSocket(serverUrl + socketPath);
  socket.onopen = () =>
    socket.send(JSON.stringify({ type: 'authenticate', accessToken: user.session.accessToken }));
  socket.onmessage = ({ data }) => frames.push(JSON.parse(data));
  await waitFor(() => expect(frames).toContainEqual({ type: 'authenticated' }));
  return { frames, closeSocket: () => socket.close() };
}

async function createGroup() {
  const { user, peer } = await createConnectedPair();
  const otherPeer = await createConnectedUser(user, 'Wren Talo');
  const { id } = await user.client.createConversation({
    body: { kind: 'group', name: 'Basement Sessions', memberIds: [peer.id, otherPeer.id] },
  });
  return { user, peer, params: { conversationId: id }, url: `/conversations/${id}` };
}

test('check 8: an accepted request opens a chat whose song card the other user can play', async () => {
  const sender = await createSignedInUser({ displayName: 'Mika Orrel' });
  const recipient = await createSignedInUser();
  const track = await createTrack({ artistId: sender.id, title: 'Glass Orchard' });
  await renderApp({ user: sender, url: `/users/${recipient.id}` });
  await pressControl('Connect');
  await pressControl('Send request');
  await screen.findByRole('button', { name: 'Requested' });

  await renderApp({ user: recipient, url: '/inbox' });
  await pressControl('Connection requests');
  await pressControl('Accept Mika Orrel');
  await screen.findByText('No requests');

  await renderApp({ user: sender, url: `/users/${recipient.id}` });
  await pressControl('Message');
  await pressControl('Attach a song');
  await pressControl('Your tracks', 'tab');
  await pressControl('Glass Orchard by Mika Orrel');
  await pressControl('Send');
  await screen.findByText(/^Today/);

  const { device } = await renderApp({ user: recipient, url: '/inbox' });
  await pressControl('Mika Orrel');
  await pressControl('Play song');

  await waitFor(() => expect(device.audioPlayer.getPlayingUri()).toContain(`/tracks/${track.id}/audio`));
});

test('check 9: every member of a new group receives messages live', async () => {
  const user = await createSignedInUser();
  const names = ['Bex Anoro', 'Kesi Marrow', 'Wren Talo'];
  const members = await Promise.all(names.map((name) => createConnectedUser(user, name)));
  const sockets = await Promise.all(members.map(recordFrames));
  const { device } = await renderApp({ user, url: '/inbox' });
  await pressControl('New group');
  await userEvent.paste(await screen.findByLabelText('Group name'), 'Basement Sessions');
  for (const name of names) await pressControl(name, 'checkbox');
  await pressControl('Create group');
  await screen.findByText('Say hello, or open with a song.');
  device.network.interceptRequest = () => Promise.reject(new TypeError('Only the socket is available'));

  await sendText('Thursday?');
  const [group] = (await members[0].client.listConversations()).items;
  await postMessage(members[0], group.id, { body: 'Yes!' });

  expect(await screen.findByLabelText('Bex Anoro: Yes!')).toBeOnTheScreen();
  for (const { frames, closeSocket } of sockets) {
    await waitFor(() => expect(frames.map((frame) => frame.message?.body)).toContain('Thursday?'));
    closeSocket();
  }
});

test('creates one group when the response to its creation is lost', async () => {
  const { user } = await createConnectedPair();
  await createConnectedUser(user, 'Wren Talo');
  const { device } = await renderApp({ user, url: '/conversations/new' });
  await userEvent.paste(await screen.findByLabelText('Group name'), 'Basement Sessions');
  for (const name of ['Bex Anoro', 'Wren Talo']) await pressControl(name, 'checkbox');
  device.network.interceptRequest = (request, sendRequest) =>
    sendRequest().then(() => Promise.reject(new TypeError('Response lost')));
  await pressControl('Create group');
  await screen.findAllByText('Check your connection and try again.');
  device.network.interceptRequest = (request, sendRequest) => sendRequest();

  await pressControl('Create group');

  await screen.findByText('Say hello, or open with a song.');
  const { items } = await user.client.listConversations();
  expect(items.filter(({ kind }) => kind === 'group')).toHaveLength(1);
});

describe('connections', () => {
  test('attaches a note and a track to a request from an open call', async () => {
    const user = await createSignedInUser();
    const artist = await createSignedInUser();
    const ownTrack = await createTrack({ artistId: user.id, title: 'Glass Orchard' });
    const openCall = await createTrack({ artistId: artist.id, lookingFor: 'vocalist' });
    await renderApp({ user, url: `/tracks/${openCall.id}` });

    await pressControl('Connect');
    await userEvent.paste(await screen.findByLabelText('Note'), 'I sing alto');
    await pressControl('Glass Orchard', 'checkbox');
    await pressControl('Send request');

    await screen.findByRole('button', { name: 'Requested' });
    expect((await artist.client.listConnectionRequests()).items).toMatchObject([
      { note: 'I sing alto', track: { id: ownTrack.id } },
    ]);
  });

  test('declines an incoming request', async () => {
    const user = await createSignedInUser();
    const sender = await createSignedInUser({ displayName: 'Ilse Corvo' });
    const sendRequest = () => sender.client.createConnectionRequest({ body: { toId: user.id } });
    await sendRequest();
    await renderApp({ user, url: '/connections' });

    await pressControl('Decline Ilse Corvo');

    await screen.findByText('No requests');
    await expect(sendRequest()).rejects.toMatchObject({ code: 'request_recently_declined' });
  });

  test('cancels a sent request', async () => {
    const user = await createSignedInUser();
    const recipient = await createSignedInUser({ displayName: 'Ilse Corvo' });
    await user.client.createConnectionRequest({ body: { toId: recipient.id } });
    await renderApp({ user, url: '/connections' });

    await pressControl('Sent', 'tab');
    await pressControl('Cancel request to Ilse Corvo');

    expect(await screen.findByText('No sent requests')).toBeOnTheScreen();
  });

  test('removes a connection', async () => {
    const { user } = await createConnectedPair();
    await renderApp({ user, url: '/inbox' });

    await pressControl('Connections');
    await pressControl('Remove Bex Anoro');
    await pressControl('Remove connection');

    expect(await screen.findByText('No connections yet')).toBeOnTheScreen();
  });
});

describe('group settings', () => {
  test('renames the group', async () => {
    const { user, url } = await createGroup();
    await renderApp({ user, url: `${url}/settings` });

    await pressControl('Rename group');
    await userEvent.paste(await screen.findByLabelText('Group name'), 'Sunday Finds');
    await pressControl('Save');

    expect(await screen.findByText('Sunday Finds')).toBeOnTheScreen();
  });

  test('adds a connection', async () => {
    const { user, url } = await createGroup();
    await createConnectedUser(user, 'Dov Lumen');
    await renderApp({ user, url: `${url}/settings` });

    await pressControl('Add people');
    await pressControl('Dov Lumen', 'checkbox');
    await pressControl('Add to group');

    expect(await screen.findByText('4 members')).toBeOnTheScreen();
  });

  test('removes a member', async () => {
    const { user, url } = await createGroup();
    await renderApp({ user, url: `${url}/settings` });

    await pressControl('Remove Bex Anoro');
    await pressControl('Remove from group');

    expect(await screen.findByText('2 members')).toBeOnTheScreen();
  });

  test('mutes the group', async () => {
    const { user, params, url } = await createGroup();
    await renderApp({ user, url: `${url}/settings` });

    await pressControl('Mute', 'switch');

    await screen.findByRole('switch', { name: 'Mute', checked: true, disabled: false });
    expect(await user.client.getConversation({ params })).toMatchObject({ isMuted: true });
  });

  test('returns to the Inbox without the group after leaving it', async () => {
    const { user } = await createGroup();
    await renderApp({ user, url: '/inbox' });

    for (const name of ['Basement Sessions', 'Chat settings', 'Leave group', 'Leave'])
      await pressControl(name);

    await screen.findByRole('heading', { name: 'Inbox' });
    await waitFor(() => expect(screen.queryByText('Basement Sessions')).not.toBeOnTheScreen());
  });

  test('closes the open chat of a member who is removed', async () => {
    const { user, peer, params, url } = await createGroup();
    await renderApp({ user: peer, url });
    await screen.findByText('No messages yet');

    await user.client.removeGroupMember({ params: { ...params, userId: peer.id } });

    expect(await screen.findByText('Chat unavailable')).toBeOnTheScreen();
  });
});

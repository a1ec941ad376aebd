import { screen, userEvent } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { createSignedInUser } from './test-server.ts';
import { pressControl } from './user-actions.ts';

/** A new user who is connected with `user`. `conversationId` is their direct conversation. */
export async function createConnectedUser(user, displayName) {
  const peer = await createSignedInUser({ displayName });
  await user.client.createConnectionRequest({ body: { toId: peer.id } });
  const { conversationId } = await peer.client.createConnectionRequest({ body: { toId: user.id } });
  return { ...peer, conversationId };
}

export async function createConnectedPair() {
  const user = await createSignedInUser();
  const peer = await createConnectedUser(user, 'Bex Anoro');
  return { user, peer, conversationId: peer.conversationId, url: `/conversations/${peer.conversationId}` };
}

export function postMessage(sender, conversationId, content) {
  return sender.client.sendMessage({ params: { conversationId }, body: { id: randomUUID(), ...content } });
}

export async function listMessages(reader, conversationId) {
  return (await reader.client.listMessages({ params: { conversationId } })).items;
}

export async function sendText(text) {
  await userEvent.paste(await screen.findByPlaceholderText('Message'), text);
  await pressControl('Send');
}

import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createApp } from '../src/app.ts';
import { initialTime } from './fake-clock.ts';
import { test as baseTest } from './fixtures.ts';
import { TestSocket } from './test-socket.ts';

export function requestConnection(sender, recipient, body) {
  return sender.client.createConnectionRequest({ body: { toId: recipient.id, ...body } });
}

/** Returns the id of the pair's direct conversation. */
export async function connectUsers(sender, recipient) {
  const request = await requestConnection(sender, recipient);
  const result = await recipient.client.acceptConnectionRequest({ params: { requestId: request.id } });
  return result.conversationId;
}

export function getConnectionStatus(viewer, user) {
  return viewer.client.getConnectionStatus({ params: { userId: user.id } });
}

/** Lets `user` add `peers` to groups, without the direct conversations that `connectUsers` creates. */
export async function insertConnections(database, user, peers) {
  await database
    .insertInto('connections')
    .values(peers.map((peer) => ({ userId: user.id, peerId: peer.id, createdAt: initialTime })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export function postMessage(sender, conversationId, overrides) {
  return sender.client.sendMessage({
    params: { conversationId },
    body: { id: randomUUID(), body: 'Hello', ...overrides },
  });
}

/** Returns the first page, oldest first. */
export async function readMessages(reader, conversationId) {
  const page = await reader.client.listMessages({ params: { conversationId } });
  return page.items.toReversed();
}

/** Opens a socket, and authenticates it if `user` is given. It closes when its server does. */
export async function openSocket(baseUrl, user, options) {
  const socket = new TestSocket(baseUrl, options);
  await once(socket.webSocket, 'open');
  if (user) await socket.authenticate(user.accessToken);
  return socket;
}

export const test = baseTest.extend({
  /** Another API instance, with its own sockets and LISTEN connection. */
  otherBaseUrl: async ({ dependencies }, use) => {
    const app = await createApp(dependencies);
    await use(await app.listen({ host: '127.0.0.1', port: 0 }));
    await app.close();
  },

  sender: async ({ createSignedInUser }, use) => use(await createSignedInUser()),
  recipient: async ({ createSignedInUser }, use) => use(await createSignedInUser()),
  thirdUser: async ({ createSignedInUser }, use) => use(await createSignedInUser()),

  /** The direct conversation of `sender` and `recipient`. */
  directConversationId: async ({ sender, recipient }, use) => use(await connectUsers(sender, recipient)),

  /** A group that `sender` created with `recipient` and `thirdUser`, in that order. */
  groupId: async ({ database, sender, recipient, thirdUser }, use) => {
    await insertConnections(database, sender, [recipient, thirdUser]);
    const group = await sender.client.createConversation({
      body: { kind: 'group', name: 'Basement Sessions', memberIds: [recipient.id, thirdUser.id] },
    });
    await use(group.id);
  },
});

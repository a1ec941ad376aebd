import { socketCloseCodes } from '@music-discovery/contract';
import { range } from 'es-toolkit';
import * as fc from 'fast-check';
import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import { expect, vi } from 'vitest';
import { waitForBlockedQueries } from '../../../test/blocked-queries.ts';
import {
  connectUsers,
  openSocket,
  postMessage,
  requestConnection,
  test,
} from '../../../test/chat-fixtures.ts';
import { createBlock, createLike, createTrack } from '../../../test/factories.ts';
import { appendMessage } from './append-message.ts';

/** A minimal client, which appends only messages newer than its last one, and never sorts. */
class ReconnectingClient {
  messages = [];

  constructor(baseUrl, user, conversationId) {
    Object.assign(this, { baseUrl, user, conversationId });
  }

  #appendMessages(messages) {
    for (const message of messages) {
      if (message.sequenceNumber > (this.messages.at(-1)?.sequenceNumber ?? 0)) this.messages.push(message);
    }
  }

  async connect() {
    this.socket = await openSocket(this.baseUrl, this.user);
    const page = await this.user.client.listMessages({
      params: { conversationId: this.conversationId },
      query: { afterSequenceNumber: this.messages.at(-1)?.sequenceNumber, limit: 100 },
    });
    this.#appendMessages(page.items.toReversed());
  }

  dropSocket() {
    this.socket.webSocket.terminate();
    this.#appendMessages(this.socket.messages);
  }

  async sendMessage(body, dropTiming) {
    const message = { id: randomUUID(), body };
    if (dropTiming === 'in flight') this.socket.sendMessage(this.conversationId, message).catch(() => {});
    if (dropTiming !== 'never') {
      this.dropSocket();
      await this.connect();
    }
    await this.socket.sendMessage(this.conversationId, message);
  }
}

test('delivers a 2,000-emoji message intact to another instance', async ({
  baseUrl,
  otherBaseUrl,
  sender,
  recipient,
  directConversationId,
}) => {
  const senderSocket = await openSocket(baseUrl, sender);
  const recipientSocket = await openSocket(otherBaseUrl, recipient);
  const body = '🎸'.repeat(2000);

  const { message } = await senderSocket.sendMessage(directConversationId, { body });

  expect(await recipientSocket.waitForMessage(message.id)).toMatchObject({ body });
});

test('delivers a room that was joined after the socket opened', async ({
  otherBaseUrl,
  sender,
  recipient,
}) => {
  const socket = await openSocket(otherBaseUrl, recipient);

  const message = await postMessage(sender, await connectUsers(sender, recipient));

  expect(await socket.waitForMessage(message.id)).toEqual(message);
});

test('delivers to a member who joins while the message waits for the lock', async ({
  baseUrl,
  createSignedInUser,
  database,
  sender,
  groupId,
}) => {
  const newMember = await createSignedInUser();
  await connectUsers(sender, newMember);
  const socket = await openSocket(baseUrl, newMember);
  const transaction = await database.startTransaction().execute();
  await transaction.selectFrom('conversations').select('id').forUpdate().execute();

  const addition = sender.client.addGroupMembers({
    params: { conversationId: groupId },
    body: { memberIds: [newMember.id] },
  });
  await waitForBlockedQueries(database, 1);
  const post = postMessage(sender, groupId);
  await waitForBlockedQueries(database, 2);
  const [message] = await Promise.all([post, addition, transaction.commit().execute()]);
  await socket.exchangePing();

  expect(socket.messages).toEqual([message]);
});

test('sends connections.updated for a connection request', async ({ otherBaseUrl, sender, recipient }) => {
  const socket = await openSocket(otherBaseUrl, recipient);

  await requestConnection(sender, recipient);

  expect(await socket.waitForFrame(() => true, 1)).toEqual({ type: 'connections.updated' });
});

test('stops delivering to a member who left', async ({ baseUrl, sender, recipient, groupId }) => {
  const socket = await openSocket(baseUrl, recipient);
  const earlierMessage = await postMessage(sender, groupId);

  await recipient.client.removeGroupMember({ params: { conversationId: groupId, userId: recipient.id } });
  await postMessage(sender, groupId);
  await socket.exchangePing();

  expect(socket.messages).toEqual([earlierMessage]);
});

test('gives each member their own view of a track', async ({
  baseUrl,
  database,
  sender,
  recipient,
  thirdUser,
  groupId,
}) => {
  const track = await createTrack(database);
  await createLike(database, { userId: recipient.id, trackId: track.id });
  await createBlock(database, { blockerId: track.artistId, blockedId: thirdUser.id });
  const sockets = await Promise.all([sender, recipient, thirdUser].map((user) => openSocket(baseUrl, user)));

  const { id } = await postMessage(sender, groupId, { trackId: track.id });

  expect(await Promise.all(sockets.map((socket) => socket.waitForMessage(id)))).toMatchObject([
    { track: { isLiked: false } },
    { track: { isLiked: true } },
    { track: null },
  ]);
});

test('delivers an explicit track between members who hide explicit tracks', async ({
  baseUrl,
  database,
  sender,
  recipient,
  directConversationId,
}) => {
  const { id: trackId } = await createTrack(database, { explicit: true });
  await database.updateTable('users').set({ isExplicitHidden: true }).execute();
  const socket = await openSocket(baseUrl, recipient);

  const { id } = await postMessage(sender, directConversationId, { trackId });

  expect(await socket.waitForMessage(id)).toMatchObject({ track: { id: trackId } });
});

test.for([0, 1])(
  'delivers a message whose event was lost before the next one, after %i earlier messages',
  async (earlierCount, { baseUrl, clock, database, sender, recipient, directConversationId }) => {
    const socket = await openSocket(baseUrl, recipient);
    await Promise.all(range(earlierCount).map(() => postMessage(sender, directConversationId)));
    await appendMessage(database, {
      id: randomUUID(),
      conversationId: directConversationId,
      senderId: sender.id,
      body: 'Stored without an event',
      trackId: null,
      sentAt: clock.getNow(),
    });

    await socket.waitForMessage((await postMessage(sender, directConversationId)).id);

    expect(socket.messages.map((message) => message.sequenceNumber)).toEqual(range(1, earlierCount + 3));
  },
);

test('recovers from a lost LISTEN connection, and its clients catch up', async ({
  database,
  otherBaseUrl,
  sender,
  recipient,
  directConversationId,
}) => {
  const client = new ReconnectingClient(otherBaseUrl, recipient, directConversationId);
  await client.connect();

  await sql`
    SELECT pg_terminate_backend(pid) FROM pg_stat_activity
    WHERE datname = current_database() AND query LIKE 'LISTEN%'
  `.execute(database);
  expect(await client.socket.closeCode).toBe(socketCloseCodes.tryAgainLater);
  const missedMessage = await postMessage(sender, directConversationId);
  await vi.waitFor(() => client.connect(), { timeout: 30_000 });
  const liveMessage = await postMessage(sender, directConversationId);

  expect(client.messages).toEqual([missedMessage]);
  expect(await client.socket.waitForMessage(liveMessage.id)).toEqual(liveMessage);
});

test('gives members on two instances the same messages in order despite dropped sockets', async ({
  baseUrl,
  otherBaseUrl,
  sender,
  recipient,
  thirdUser,
  groupId,
}) => {
  const clients = [
    new ReconnectingClient(baseUrl, sender, groupId),
    new ReconnectingClient(otherBaseUrl, recipient, groupId),
    new ReconnectingClient(otherBaseUrl, thirdUser, groupId),
  ];
  const bodies = range(30).map(String);
  const dropTiming = fc.constantFrom('never', 'never', 'never', 'before sending', 'in flight');

  await Promise.all(
    clients.map(async (client, seed) => {
      const dropTimings = fc.sample(dropTiming, { seed, numRuns: bodies.length });
      await client.connect();
      for (const [index, body] of bodies.entries()) await client.sendMessage(body, dropTimings[index]);
    }),
  );
  const lastMessage = await postMessage(sender, groupId);

  const page = await sender.client.listMessages({
    params: { conversationId: groupId },
    query: { limit: 100 },
  });
  const storedMessages = page.items.toReversed();
  for (const client of clients) {
    await client.socket.waitForMessage(lastMessage.id);
    client.dropSocket();
    const ownMessages = storedMessages.slice(0, -1).filter(({ senderId }) => senderId === client.user.id);
    expect(ownMessages.map((message) => message.body)).toEqual(bodies);
    expect(client.messages).toEqual(storedMessages);
  }
});

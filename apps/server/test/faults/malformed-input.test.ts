import { clientFrameSchema, endpoints, formatRoom } from '@music-discovery/contract';
import * as fc from 'fast-check';
import { Readable } from 'node:stream';
import { expect } from 'vitest';
import { z } from 'zod';
import { createFileMediaStore } from '../../src/adapters/file-media-store.ts';
import { buildBurstKey } from '../../src/features/media/media-keys.ts';
import {
  connectUsers,
  insertConnections,
  openSocket,
  postMessage,
  requestConnection,
} from '../chat-fixtures.ts';
import { createTrack, createUpload } from '../factories.ts';
import { insertAudioAnalysis } from '../stored-tracks.ts';
import { test as faultTest } from './fixtures.ts';
import { createRequest, createValue } from './malformed-requests.ts';

const seed = 1;

/** An operation with more inputs gets more requests. */
function calculateRequestCount({ parameters = [], requestBody }) {
  return 5 + 5 * parameters.length + (requestBody ? 30 : 0);
}

const test = faultTest.extend({
  /** Returns a new curator, and by field name the values of rows that the curator can reach. */
  createScenario: ({ createSignedInUser, database, deployment }, use) =>
    use(async () => {
      const user = await createSignedInUser({ isCurator: true });
      const peer = await createSignedInUser();
      const member = await createSignedInUser();
      const requester = await createSignedInUser();
      const ownTrack = await createTrack(database, { artistId: user.id });
      const peerTrack = await createTrack(database, { artistId: peer.id });
      await insertAudioAnalysis(database, ownTrack.audioUploadId);
      const avatar = await createUpload(database, { ownerId: user.id, kind: 'avatar' });
      const conversationId = await connectUsers(user, peer);
      await insertConnections(database, user, [member]);
      const group = await user.client.createConversation({
        body: { kind: 'group', name: 'Band', memberIds: [peer.id, member.id] },
      });
      const message = await postMessage(peer, conversationId);
      const request = await requestConnection(requester, user);
      const report = await requester.client.createReport({ body: { reason: 'spam', trackId: peerTrack.id } });
      const playlist = await user.client.createFeaturedPlaylist({ body: { title: 'Picks', active: false } });
      await createFileMediaStore(deployment.mediaDirectory).writeFile(
        buildBurstKey(ownTrack.id, ownTrack.burstStartMs),
        Readable.from('burst'),
      );

      const userIds = [user.id, peer.id, requester.id];
      const knownValues = {
        audioUploadId: [ownTrack.audioUploadId],
        avatarUploadId: [avatar.id],
        conversationId: [conversationId, group.id],
        coverUploadId: [ownTrack.coverUploadId, avatar.id],
        email: [user.email],
        handle: [user.handle, peer.handle],
        memberId: userIds,
        messageId: [message.id],
        playlistId: [playlist.id],
        reportId: [report.id],
        requestId: [request.id],
        room: [formatRoom(conversationId)],
        toId: userIds,
        trackId: [ownTrack.id, peerTrack.id],
        uploadId: [ownTrack.audioUploadId, ownTrack.coverUploadId],
        userId: userIds,
        burstStartMs: [ownTrack.burstStartMs, 2 ** 31],
      };
      return { user, knownValues };
    }),
});

/** The OpenAPI document also lists the media, public page and social sign-in routes. */
async function listOperations(fetch) {
  const { paths } = await (await fetch('/v1/openapi.json')).json();
  return Object.entries(paths).flatMap(([pathTemplate, operations]) =>
    Object.entries(operations).map(([method, operation]) => ({
      ...operation,
      method: method.toUpperCase(),
      pathTemplate,
    })),
  );
}

test('no route returns a server error for malformed input', async ({ createScenario, fetch }) => {
  const operations = await listOperations(fetch);
  const failedRequests = [];
  let scenario = await createScenario();

  for (const [operationIndex, operation] of operations.entries()) {
    const { method } = operation;
    const { user, knownValues } = scenario;
    const validHeaders = { authorization: `Bearer ${user.accessToken}`, 'content-type': 'application/json' };
    const requests = await fc.sample(createRequest(operation, knownValues), {
      seed: seed + operationIndex,
      numRuns: calculateRequestCount(operation),
    });
    for (const { url, headers, body } of requests) {
      const options = { method, headers: { ...validHeaders, ...headers }, body, redirect: 'manual' };
      const response = await fetch(url, options);
      await response.arrayBuffer();
      if (response.status >= 500) failedRequests.push({ method, url, headers, body });
    }
    // A deletion can end the session or remove the scenario's rows.
    if (method === 'DELETE') scenario = await createScenario();
  }

  expect(operations.length).toBeGreaterThan(Object.keys(endpoints).length);
  expect(failedRequests).toEqual([]);
});

test('the socket sends no server error for a malformed frame', async ({ api, createScenario }) => {
  const { user, knownValues } = await createScenario();
  const frameSchema = z.toJSONSchema(clientFrameSchema, { io: 'input' });
  const frames = await fc.sample(createValue(frameSchema, 'frame', knownValues), { seed, numRuns: 600 });
  const socket = await openSocket(api.origin, user);

  for (const frame of frames.filter((frame) => frame?.type !== 'ping')) socket.sendFrame(frame);
  await socket.exchangePing();

  const errorCodes = socket.frames.map((frame) => frame.code);
  expect(errorCodes).toContain('invalid_input');
  expect(errorCodes).not.toContain('internal_error');
});

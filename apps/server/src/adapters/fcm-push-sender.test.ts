import { jwtVerify } from 'jose';
import { json, text } from 'node:stream/consumers';
import { expect, test } from 'vitest';
import { FakeClock, initialTime } from '../../test/fake-clock.ts';
import { rsaKeyPair } from '../../test/key-pairs.ts';
import { startTlsServer } from '../../test/tls-server.ts';
import { createFcmPushSender } from './fcm-push-sender.ts';

const payload = { type: 'message.new', actorHandle: 'ada', targetId: 'conversation-1' };
const notification = { title: 'Ada', body: 'Hello 🎶', payload };

function buildErrorReply(code, status, errorCode) {
  const detail = { '@type': 'type.googleapis.com/google.firebase.fcm.v1.FcmError', errorCode };
  return { status: code, body: { error: { code, status, details: errorCode && [detail] } } };
}

/** Serves the OAuth token endpoint, and responds to every message with `reply`. */
async function startFcmServer(reply = { status: 200, body: { name: 'projects/music/messages/1' } }) {
  const { server, url } = await startTlsServer();
  const tokenRequests = [];
  const messageRequests = [];
  server.on('request', async (request, response) => {
    if (request.url === '/token') {
      tokenRequests.push(Object.fromEntries(new URLSearchParams(await text(request))));
      response.end(JSON.stringify({ access_token: `access-${tokenRequests.length}`, expires_in: 3599 }));
    } else {
      messageRequests.push({
        path: request.url,
        authorization: request.headers.authorization,
        body: await json(request),
      });
      response.writeHead(reply.status, reply.headers).end(JSON.stringify(reply.body));
    }
  });
  const clock = new FakeClock();
  const config = {
    FCM_URL: url,
    FCM_TOKEN_URL: `${url}/token`,
    FCM_PROJECT_ID: 'music',
    FCM_CLIENT_EMAIL: 'push@music.test',
    FCM_PRIVATE_KEY: rsaKeyPair.privateKey,
  };
  return { url, clock, tokenRequests, messageRequests, ...createFcmPushSender(config, clock) };
}

test('posts a data message with the payload as a JSON string under the key body', async () => {
  const { messageRequests, sendPush } = await startFcmServer();

  await sendPush('device', notification);

  const data = { title: 'Ada', message: 'Hello 🎶', channelId: 'activity', body: JSON.stringify(payload) };
  expect(messageRequests).toEqual([
    {
      path: '/v1/projects/music/messages:send',
      authorization: 'Bearer access-1',
      body: { message: { token: 'device', data, android: { priority: 'HIGH' } } },
    },
  ]);
});

test("requests its access token with the service account's signed assertion", async () => {
  const { url, tokenRequests, sendPush } = await startFcmServer();

  await sendPush('device', notification);

  const [{ grant_type: grantType, assertion }] = tokenRequests;
  expect(grantType).toBe('urn:ietf:params:oauth:grant-type:jwt-bearer');
  expect(
    (await jwtVerify(assertion, rsaKeyPair.publicKey, { currentDate: initialTime })).payload,
  ).toMatchObject({
    iss: 'push@music.test',
    aud: `${url}/token`,
    scope: 'https://www.googleapis.com/auth/firebase.messaging',
  });
});

test('requests one access token for concurrent and later messages', async () => {
  const { tokenRequests, sendPush } = await startFcmServer();

  await Promise.all([sendPush('first', notification), sendPush('second', notification)]);
  await sendPush('third', notification);

  expect(tokenRequests).toHaveLength(1);
});

test('replaces the access token before it expires', async () => {
  const { clock, messageRequests, sendPush } = await startFcmServer();
  await sendPush('device', notification);
  clock.advanceTime({ minutes: 56 });

  await sendPush('device', notification);

  expect(messageRequests[1].authorization).toBe('Bearer access-2');
});

test('reports 200 as delivered', async () => {
  const { sendPush } = await startFcmServer();

  expect(await sendPush('device', notification)).toEqual({ outcome: 'delivered' });
});

test.each([
  [404, 'NOT_FOUND', 'UNREGISTERED', 'unregistered'],
  [404, 'NOT_FOUND', undefined, 'rejected'],
  [400, 'INVALID_ARGUMENT', 'INVALID_ARGUMENT', 'rejected'],
  [429, 'RESOURCE_EXHAUSTED', 'QUOTA_EXCEEDED', 'retryable'],
  [500, 'INTERNAL', 'INTERNAL', 'retryable'],
])('reports %i %s with error code %s as %s', async (code, status, errorCode, expectedOutcome) => {
  const { sendPush } = await startFcmServer(buildErrorReply(code, status, errorCode));

  expect(await sendPush('device', notification)).toMatchObject({ outcome: expectedOutcome });
});

test('returns the Retry-After of a 503', async () => {
  const reply = { ...buildErrorReply(503, 'UNAVAILABLE', 'UNAVAILABLE'), headers: { 'retry-after': '120' } };
  const { sendPush } = await startFcmServer(reply);

  expect(await sendPush('device', notification)).toMatchObject({
    outcome: 'retryable',
    retryAfterSeconds: 120,
  });
});

import { jwtVerify } from 'jose';
import { json } from 'node:stream/consumers';
import { expect, test } from 'vitest';
import { ecKeyPair } from '../../test/key-pairs.ts';
import { startTlsServer } from '../../test/tls-server.ts';
import { createApnsPushSender } from './apns-push-sender.ts';

const deviceToken = 'ab'.repeat(32);
const payload = { type: 'message.new', actorHandle: 'ada', targetId: 'conversation-1' };
const notification = { title: 'Ada', body: 'Hello 🎶', payload };

/** Responds to every request with `status` and `reason`, or drops the connection if `status` is null. */
async function startApnsServer(status, reason) {
  const { server, url } = await startTlsServer();
  const requests = [];
  server.on('stream', async (stream, headers) => {
    requests.push({ headers, body: await json(stream.iterator({ destroyOnReturn: false })) });
    if (status === null) return stream.session.destroy();
    stream.respond({ ':status': status });
    stream.end(reason && JSON.stringify({ reason }));
  });
  const { sendPush } = createApnsPushSender({
    APNS_URL: url,
    APNS_BUNDLE_ID: 'test.music.app',
    APNS_TEAM_ID: 'TEAM',
    APNS_KEY_ID: 'KEY',
    APNS_PRIVATE_KEY: ecKeyPair.privateKey,
  });
  return { requests, sendPush };
}

test('posts an alert over HTTP/2 with the payload under the key body', async () => {
  const { requests, sendPush } = await startApnsServer(200);

  await sendPush(deviceToken, notification);

  expect(requests).toMatchObject([
    {
      headers: {
        ':method': 'POST',
        ':path': `/3/device/${deviceToken}`,
        'apns-topic': 'test.music.app',
        'apns-push-type': 'alert',
      },
      body: { aps: { alert: { title: 'Ada', body: 'Hello 🎶' } }, body: payload },
    },
  ]);
});

test('authenticates with an ES256 provider token', async () => {
  const { requests, sendPush } = await startApnsServer(200);

  await sendPush(deviceToken, notification);

  const providerToken = requests[0].headers.authorization.replace('bearer ', '');
  expect(await jwtVerify(providerToken, ecKeyPair.publicKey)).toMatchObject({
    protectedHeader: { alg: 'ES256', kid: 'KEY' },
    payload: { iss: 'TEAM' },
  });
});

test.each([
  [200, undefined, 'delivered'],
  [410, 'Unregistered', 'unregistered'],
  [400, 'BadDeviceToken', 'rejected'],
  [403, 'InvalidProviderToken', 'rejected'],
  [403, 'ExpiredProviderToken', 'retryable'],
  [429, 'TooManyRequests', 'retryable'],
  [500, 'InternalServerError', 'retryable'],
  [503, 'ServiceUnavailable', 'retryable'],
])('reports %i %s as %s after one request', async (status, reason, expectedOutcome) => {
  const { requests, sendPush } = await startApnsServer(status, reason);

  const { outcome } = await sendPush(deviceToken, notification);

  expect([outcome, requests.length]).toEqual([expectedOutcome, 1]);
});

test('reports a lost connection as retryable', async () => {
  const { sendPush } = await startApnsServer(null);

  expect(await sendPush(deviceToken, notification)).toMatchObject({ outcome: 'retryable' });
});

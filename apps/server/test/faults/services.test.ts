import { sql } from 'kysely';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { describe, expect, onTestFinished } from 'vitest';
import { postMessage } from '../chat-fixtures.ts';
import { ecKeyPair } from '../key-pairs.ts';
import { startTlsServer } from '../tls-server.ts';
import { test } from './fixtures.ts';
import { TcpProxy } from './tcp-proxy.ts';

describe('requests that get 503 while SMTP is down', () => {
  const email = 'mika@example.com';

  async function receiveCode(client, deployment) {
    await client.requestEmailCode({ body: { email } });
    return /Subject: (\d{6})/.exec(deployment.smtpServer.receivedMails.at(-1).source)[1];
  }

  async function requestCodeDuringOutage(client, deployment) {
    const request = deployment.smtpProxy.runDuringOutage(() => client.requestEmailCode({ body: { email } }));
    await expect(request).rejects.toMatchObject({ status: 503 });
  }

  test("do not count towards the address's rate limit", async ({
    anonymousClient: client,
    database,
    deployment,
  }) => {
    for (let index = 0; index < 5; index++) await requestCodeDuringOutage(client, deployment);

    const code = await receiveCode(client, deployment);
    await client.createSession({ body: { email, code } });

    expect(await database.selectFrom('users').select('email').execute()).toEqual([{ email }]);
  });

  test('leave the earlier code valid', async ({ anonymousClient: client, database, deployment }) => {
    const code = await receiveCode(client, deployment);

    await requestCodeDuringOutage(client, deployment);
    await client.createSession({ body: { email, code } });

    expect(await database.selectFrom('users').select('email').execute()).toEqual([{ email }]);
  });
});

/** Starts an APNs server behind a proxy, and a worker that sends to it. */
async function startPushService(deployment) {
  const { server, url, certificate } = await startTlsServer();
  const requestedPaths = [];
  server.on('request', (request, response) => {
    requestedPaths.push(request.url);
    request.resume().on('end', () => response.end());
  });
  const proxy = await new TcpProxy().start(url);
  onTestFinished(() => proxy.stop());

  const certificatePath = path.join(deployment.directory, 'apns.pem');
  await writeFile(certificatePath, certificate);
  const worker = await deployment.startWorker({
    NODE_EXTRA_CA_CERTS: certificatePath,
    APNS_URL: proxy.url,
    APNS_BUNDLE_ID: 'test.music.app',
    APNS_TEAM_ID: 'TEAM',
    APNS_KEY_ID: 'KEY',
    APNS_PRIVATE_KEY: ecKeyPair.privateKey.export({ type: 'pkcs8', format: 'pem' }),
  });
  return { proxy, requestedPaths, worker };
}

/** Makes delayed push jobs due now, and returns their count. */
async function skipRetryDelays(database) {
  const { rows } = await sql`
    UPDATE pgboss.job SET start_after = now() WHERE name = 'send-push' AND start_after > now() RETURNING id
  `.execute(database);
  return rows.length;
}

test('a message that is sent while the push service is down is pushed afterwards', async ({
  database,
  deployment,
  directConversationId,
  recipient,
  sender,
}) => {
  const { proxy, requestedPaths, worker } = await startPushService(deployment);
  await recipient.client.setPushToken({ body: { platform: 'ios', token: 'abcd' } });

  await proxy.runDuringOutage(async () => {
    await postMessage(sender, directConversationId);
    await worker.waitForLogEntry('Push was not delivered');
  });
  await expect.poll(() => skipRetryDelays(database)).toBe(1);

  await expect.poll(() => requestedPaths).toEqual(['/3/device/abcd']);
});

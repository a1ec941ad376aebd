import { formatRoom } from '@music-discovery/contract';
import { difference, range } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { describe, expect } from 'vitest';
import { openSocket } from '../chat-fixtures.ts';
import { generateToneWav } from '../media-generators.ts';
import { getDefaultAudio } from '../publishing-fixtures.ts';
import { openRequest, test } from './fixtures.ts';

const audio = generateToneWav(31);

function listIds(messages) {
  return messages.map((message) => message.id);
}

describe('after SIGKILL', () => {
  test('a new worker finishes the transcode and leaves no temporary file', async ({
    createUpload,
    deployment,
    onTestFinished,
  }) => {
    const killedWorker = await deployment.startWorker();
    const upload = await createUpload('audio', audio);
    // With -re, the transcode lasts as long as the audio.
    await deployment.interceptNextFfmpeg('exec ffmpeg -re "$@"');
    await upload.sendFile();
    await deployment.waitForInterceptedFfmpeg();

    await killedWorker.sendSignal('SIGKILL');
    expect(await deployment.listTemporaryFiles()).toHaveLength(1);
    const newWorker = await deployment.startWorker();
    onTestFinished(() => newWorker.sendSignal('SIGKILL'));

    await expect.poll(upload.getState).toBe('ready');
    expect(await deployment.listTemporaryFiles()).toEqual([]);
  });

  test('chat continues on another API process with each message once and in order', async ({
    api,
    deployment,
    directConversationId,
    recipient,
    sender,
  }) => {
    const killedApi = await deployment.startApi();
    const recipientSocket = await openSocket(api.origin, recipient);
    const killedSocket = await openSocket(killedApi.origin, sender);
    const messageIds = range(40).map(() => randomUUID());
    for (const id of messageIds) {
      killedSocket.sendFrame({
        type: 'message.send',
        room: formatRoom(directConversationId),
        message: { id, body: id },
      });
    }
    await killedSocket.waitForMessage(messageIds[5]);

    await killedApi.sendSignal('SIGKILL');
    await killedSocket.closeCode;
    const newSocket = await openSocket(api.origin, sender);
    const unacknowledgedIds = difference(messageIds, listIds(killedSocket.messages));
    for (const id of unacknowledgedIds) await newSocket.sendMessage(directConversationId, { id, body: id });

    await recipientSocket.waitForMessage(messageIds.at(-1));
    const history = await recipient.client.listMessages({
      params: { conversationId: directConversationId },
      query: { limit: 100 },
    });
    expect(listIds(recipientSocket.messages)).toEqual(messageIds);
    expect(listIds(history.items)).toEqual(messageIds.toReversed());
  });
});

describe('after SIGTERM', () => {
  test('an API process finishes a running upload and exits with 0', async ({ createUpload, deployment }) => {
    const stoppedApi = await deployment.startApi();
    const upload = await createUpload('audio', audio);
    const request = openRequest(stoppedApi, upload.uploadUrl, { method: 'PUT' });
    request.body.write(audio.subarray(0, 1000));
    await expect.poll(() => deployment.listTemporaryFiles()).toHaveLength(1);

    const exitStatus = stoppedApi.sendSignal('SIGTERM');
    await stoppedApi.waitForLogEntry('Shutdown started');
    request.body.end(audio.subarray(1000));

    expect([await request.status, await exitStatus]).toEqual([204, 0]);
  });

  test('a worker finishes a running job and exits with 0', async ({ createUpload, deployment }) => {
    const stoppedWorker = await deployment.startWorker();
    // AAC is copied and not encoded, so the job needs only a small part of `drainTimeoutMs`.
    const upload = await createUpload('audio', await getDefaultAudio());
    const resumePath = path.join(deployment.directory, 'resume');
    await deployment.interceptNextFfmpeg(`until [ -e '${resumePath}' ]; do sleep 0.1; done`);
    await upload.sendFile();
    await deployment.waitForInterceptedFfmpeg();

    const exitStatus = stoppedWorker.sendSignal('SIGTERM');
    await stoppedWorker.waitForLogEntry('Shutdown started');
    await writeFile(resumePath, '');

    expect([await exitStatus, await upload.getState()]).toEqual([0, 'ready']);
  });
});

describe('metrics', () => {
  test('include the latency of a route', async ({ api, fetch }) => {
    await fetch('/health');

    const series = 'http_request_duration_seconds_count{method="GET",route="/health",status="200"}';
    expect(await api.readMetric(series)).toBe(1);
  });

  test('include the queue depth while no worker runs', async ({ api, createUpload }) => {
    const upload = await createUpload('audio', audio);

    await upload.sendFile();

    expect(await api.readMetric('job_queue_depth{queue="process-audio"}')).toBe(1);
  });

  test('are not served on the public port', async ({ fetch }) => {
    expect((await fetch('/metrics')).status).toBe(404);
  });
});

import { limits } from '@music-discovery/contract';
import { range } from 'es-toolkit';
import { describe, expect } from 'vitest';
import { openSocket, requestConnection } from '../chat-fixtures.ts';
import { openRequest, test } from './fixtures.ts';

const mebibyte = 1024 * 1024;
const json = { 'content-type': 'application/json' };

// No body in this group is ever finished, so each response shows that the server did not wait for it.
describe('rejects before the input ends', () => {
  test('a JSON body whose Content-Length is over the limit', async ({ api }) => {
    const headers = { ...json, 'content-length': limits.maxJsonBytes + 1 };

    const request = openRequest(api, '/v1/auth/sessions', { method: 'POST', headers });

    expect(await request.status).toBe(413);
  });

  test('a chunked JSON body over the limit', async ({ api }) => {
    const request = openRequest(api, '/v1/auth/sessions', { method: 'POST', headers: json });

    request.body.write(' '.repeat(limits.maxJsonBytes + 1));

    expect(await request.status).toBe(413);
  });

  test('a file whose Content-Length is over the limit', async ({ api, createUpload }) => {
    const { uploadUrl } = await createUpload('audio', Buffer.alloc(limits.maxAudioBytes));
    const headers = { 'content-length': limits.maxAudioBytes + 1 };

    const request = openRequest(api, uploadUrl, { method: 'PUT', headers });

    expect(await request.status).toBe(413);
  });

  test('a fragmented socket frame over the limit', async ({ api, sender }) => {
    const socket = await openSocket(api.origin, sender);

    socket.webSocket.send(' '.repeat(limits.maxJsonBytes), { fin: false });
    socket.webSocket.send(' ', { fin: false });

    expect(await socket.closeCode).toBe(1009);
  });

  test('a chunked file of 400 MiB, without holding it in memory', async ({ api, createUpload }) => {
    const { uploadUrl } = await createUpload('cover', Buffer.alloc(limits.maxImageBytes));
    const initialBytes = await api.readMetric('process_resident_memory_bytes');
    const chunk = Buffer.alloc(mebibyte);

    const request = openRequest(api, uploadUrl, { method: 'PUT' });
    for (let index = 0; index < 400; index++) {
      await new Promise((resolve) => request.body.write(chunk, resolve));
    }

    expect(await request.status).toBe(413);
    // About 100 MiB of discarded chunks can await garbage collection.
    expect(await api.readMetric('process_resident_memory_bytes')).toBeLessThan(initialBytes + 200 * mebibyte);
  });
});

test('rejects a page size over the limit', async ({ artist }) => {
  const request = artist.client.getFeed({ query: { limit: limits.maxPageSize + 1 } });

  await expect(request).rejects.toMatchObject({ code: 'invalid_input' });
});

const requestCode = (user) => user.client.requestEmailCode({ body: { email: user.email } });
const requestUpload = (user) =>
  user.client.createUpload({ body: { kind: 'cover', fileName: 'cover.jpg', sizeBytes: 1 } });

test.for([
  ['emailCodesPerAddressDay', 20, (user) => user.email, requestCode],
  ['emailCodesPerIpAddress', 200, () => '127.0.0.1', requestCode],
  ['uploads', 200, (user) => user.id, requestUpload],
  ['connectionRequests', 50, (user) => user.id, requestConnection],
])(
  'limits %s to %i across processes',
  async ([limitName, maxCount, getSubject, callEndpoint], { dependencies, recipient, sender }) => {
    const { rateLimiter } = dependencies;
    await Promise.all(range(maxCount - 1).map(() => rateLimiter.consumeLimit(limitName, getSubject(sender))));
    await callEndpoint(sender, recipient);

    await expect(callEndpoint(sender, recipient)).rejects.toMatchObject({
      status: 429,
      retryAfterSeconds: expect.any(Number),
    });
  },
);

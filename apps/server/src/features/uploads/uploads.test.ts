import { limits } from '@music-discovery/contract';
import { once } from 'node:events';
import { request } from 'node:http';
import { PassThrough, Readable } from 'node:stream';
import { expect, vi } from 'vitest';
import { suspendUser } from '../../../test/factories.ts';
import { generateImage } from '../../../test/media-generators.ts';
import { test } from '../../../test/publishing-fixtures.ts';
import { runFinalAttempt } from '../../../test/test-jobs.ts';

const bytes = Buffer.from('0123456789');

async function createPendingUpload({ client }, fields = {}) {
  const body = { kind: 'audio', fileName: 'song.mp3', sizeBytes: bytes.length, ...fields };
  const { id, uploadUrl } = await client.createUpload({ body });
  return { id, uploadUrl, getUpload: () => client.getUpload({ params: { uploadId: id } }) };
}

test.for([
  ['audio', limits.maxAudioBytes],
  ['cover', limits.maxImageBytes],
])('rejects an oversized %s upload from sizeBytes', async ([kind, maxBytes], { artist }) => {
  await expect(createPendingUpload(artist, { kind, sizeBytes: maxBytes + 1 })).rejects.toMatchObject({
    code: 'file_too_large',
    status: 413,
  });
});

test.for(['application/json', 'text/plain', 'multipart/form-data', 'audio'])(
  'stores the raw body of a PUT with the content type %s',
  async (contentType, { artist, fetch, mediaStore }) => {
    const { uploadUrl } = await createPendingUpload(artist);

    await fetch(uploadUrl, { method: 'PUT', headers: { 'content-type': contentType }, body: bytes });

    expect([...mediaStore.files.values()]).toEqual([bytes]);
  },
);

test.for([
  ['a Content-Length over', 413, () => Buffer.alloc(11)],
  ['a Content-Length under', 400, () => Buffer.alloc(9)],
  ['a chunked body over', 413, () => Readable.from([bytes, bytes])],
  ['a chunked body under', 400, () => Readable.from([bytes.subarray(1)])],
])('rejects %s sizeBytes with %i', async ([, status, createBody], { artist, fetch, mediaStore }) => {
  const { uploadUrl } = await createPendingUpload(artist);

  const response = await fetch(uploadUrl, { method: 'PUT', body: createBody() });

  expect([response.status, mediaStore.files.size]).toEqual([status, 0]);
});

test('accepts a retry after the connection is aborted during the body', async ({
  app,
  artist,
  baseUrl,
  fetch,
  mediaStore,
}) => {
  const { uploadUrl } = await createPendingUpload(artist);
  const { pathname, search } = new URL(uploadUrl);
  const abortedRequest = request(baseUrl + pathname + search, {
    method: 'PUT',
    headers: { 'content-length': bytes.length },
  });
  abortedRequest.write(bytes.subarray(0, 5));
  await once(app.server, 'request');
  await once(abortedRequest.destroy(), 'error');

  const response = await fetch(uploadUrl, { method: 'PUT', body: bytes });

  expect([response.status, ...mediaStore.files.values()]).toEqual([204, bytes]);
});

test('stays pending when the media store fails', async ({ artist, fetch, mediaStore }) => {
  const { uploadUrl, getUpload } = await createPendingUpload(artist);
  mediaStore.writeFile = () => Promise.reject(new Error('The store is unreachable'));

  const response = await fetch(uploadUrl, { method: 'PUT', body: bytes });

  expect([response.status, (await getUpload()).state]).toEqual([503, 'pending']);
});

test('rejects a second PUT', async ({ artist, fetch, mediaStore }) => {
  const { uploadUrl } = await createPendingUpload(artist);
  await fetch(uploadUrl, { method: 'PUT', body: bytes });

  const response = await fetch(uploadUrl, { method: 'PUT', body: Buffer.alloc(bytes.length) });

  expect([response.status, ...mediaStore.files.values()]).toEqual([409, bytes]);
});

test('keeps only the file of the concurrent PUT that ends first', async ({ artist, fetch, mediaStore }) => {
  const { uploadUrl } = await createPendingUpload(artist);
  const slowBody = new PassThrough();
  const writeFile = vi.spyOn(mediaStore, 'writeFile');
  const slowResponse = fetch(uploadUrl, { method: 'PUT', body: slowBody });
  await vi.waitFor(() => expect(writeFile).toHaveBeenCalled(), { timeout: 30_000 });
  await fetch(uploadUrl, { method: 'PUT', body: bytes });

  slowBody.end(Buffer.alloc(bytes.length));

  expect([(await slowResponse).status, ...mediaStore.files.values()]).toEqual([409, bytes]);
});

test('rejects an expired upload URL', async ({ artist, clock, fetch }) => {
  const { uploadUrl } = await createPendingUpload(artist);
  clock.advanceTime({ hours: 1 });

  expect((await fetch(uploadUrl, { method: 'PUT', body: bytes })).status).toBe(403);
});

test("rejects an upload URL with another upload's signature", async ({ artist, fetch }) => {
  const upload = await createPendingUpload(artist);
  const otherUpload = await createPendingUpload(artist);

  const response = await fetch(upload.uploadUrl.replace(upload.id, otherUpload.id), {
    method: 'PUT',
    body: bytes,
  });

  expect(response.status).toBe(403);
});

test("hides another user's upload", async ({ artist, createSignedInUser }) => {
  const { id } = await createPendingUpload(artist);
  const { client } = await createSignedInUser();

  await expect(client.getUpload({ params: { uploadId: id } })).rejects.toMatchObject({ code: 'not_found' });
});

test('fails the job, and not the upload, when the store cannot be read', async ({
  artist,
  fetch,
  mediaStore,
  runJobs,
}) => {
  const { uploadUrl, getUpload } = await createPendingUpload(artist);
  await fetch(uploadUrl, { method: 'PUT', body: bytes });
  mediaStore.readFile = () => Promise.reject(new Error('The store is unreachable'));

  await expect(runJobs()).rejects.toThrow('unreachable');

  expect((await getUpload()).state).toBe('processing');
});

test('rejects an upload once its job has exhausted its retries', async ({
  artist,
  database,
  fetch,
  jobHandlers,
  mediaStore,
  workerQueue,
}) => {
  const { uploadUrl, getUpload } = await createPendingUpload(artist);
  await fetch(uploadUrl, { method: 'PUT', body: bytes });
  mediaStore.readFile = () => Promise.reject(new Error('The store is unreachable'));

  await runFinalAttempt({ database, jobHandlers, workerQueue }, 'process-audio');

  expect(await getUpload()).toMatchObject({ state: 'rejected', errorCode: 'processing_failed' });
});

test('keeps a ready upload when an earlier run of its job is dead-lettered', async ({
  artist,
  jobHandlers,
  uploadFile,
}) => {
  const { id: uploadId } = await uploadFile('cover', await generateImage());

  await jobHandlers['fail-upload']({ uploadId });

  expect((await artist.client.getUpload({ params: { uploadId } })).state).toBe('ready');
});

test("rejects a suspended user's upload URL", async ({ artist, database, fetch }) => {
  const { uploadUrl } = await createPendingUpload(artist);
  await suspendUser(database, artist.id);

  expect((await fetch(uploadUrl, { method: 'PUT', body: bytes })).status).toBe(404);
});

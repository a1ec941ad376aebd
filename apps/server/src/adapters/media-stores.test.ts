import { subHours } from 'date-fns/subHours';
import { range } from 'es-toolkit';
import { randomBytes, randomUUID } from 'node:crypto';
import { mkdtemp, readdir, rm, utimes, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { Readable } from 'node:stream';
import { buffer, text } from 'node:stream/consumers';
import { test as baseTest, describe, expect } from 'vitest';
import { InMemoryMediaStore } from '../../test/in-memory-media-store.ts';
import { parseEnvironment } from '../config.ts';
import { s3ConfigSchema } from '../service-configs.ts';
import { createFileMediaStore } from './file-media-store.ts';
import { createS3MediaStore } from './s3-media-store.ts';

/** Reads TEST_S3_BUCKET for S3_BUCKET, and likewise the other variables. */
function readTestS3Config() {
  const variables = Object.keys(s3ConfigSchema.shape).map((name) => [name, process.env[`TEST_${name}`]]);
  return parseEnvironment(s3ConfigSchema, Object.fromEntries(variables));
}

function createContent(bytes) {
  return Readable.from(Buffer.from(bytes));
}

async function* generateFailingContent() {
  yield Buffer.from('partial');
  throw new Error('The content failed');
}

const directoryTest = baseTest.extend({
  mediaDirectory: async ({}, use) => {
    const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'music-discovery-test-'));
    await use(mediaDirectory);
    await rm(mediaDirectory, { recursive: true });
  },
});

describe.for([
  { name: 'in-memory', createStore: () => new InMemoryMediaStore() },
  { name: 'file', createStore: createFileMediaStore },
  { name: 'S3', createStore: () => createS3MediaStore(readTestS3Config()) },
])('the $name store', ({ name, createStore }) => {
  const test = directoryTest
    .extend({
      directoryKey: ({}, use) => use(`tests/${randomUUID()}`),
      key: ({ directoryKey }, use) => use(`${directoryKey}/file`),
      store: async ({ mediaDirectory, directoryKey }, use) => {
        const store = createStore(mediaDirectory);
        await use(store);
        await store.deleteDirectory(directoryKey);
      },
    })
    .skipIf(name === 'S3' && !process.env.TEST_S3_ENDPOINT);

  test.for([0, 1, 6_000_000])('reads back %i bytes', async (sizeBytes, { store, key }) => {
    const expectedBytes = randomBytes(sizeBytes);
    await store.writeFile(key, createContent(expectedBytes));

    const actualBytes = await buffer(await store.readFile(key));

    expect(actualBytes.equals(expectedBytes)).toBe(true);
  });

  test('reads a range that includes both offsets', async ({ store, key }) => {
    await store.writeFile(key, createContent('0123456789'));

    expect(await text(await store.readFile(key, { start: 2, end: 4 }))).toBe('234');
  });

  test('returns the size of a file', async ({ store, key }) => {
    await store.writeFile(key, createContent('0123456789'));

    expect(await store.getSizeBytes(key)).toBe(10);
  });

  test('returns null as the size of a missing file', async ({ store, key }) => {
    expect(await store.getSizeBytes(key)).toBeNull();
  });

  test('rejects a read of a missing file', async ({ store, key }) => {
    await expect(store.readFile(key)).rejects.toThrow();
  });

  test('replaces an existing file', async ({ store, key }) => {
    await store.writeFile(key, createContent('earlier'));

    await store.writeFile(key, createContent('later'));

    expect(await text(await store.readFile(key))).toBe('later');
  });

  test('creates no file when the content fails', async ({ store, key }) => {
    const write = store.writeFile(key, Readable.from(generateFailingContent()));

    await expect(write).rejects.toThrow('The content failed');
    expect(await store.getSizeBytes(key)).toBeNull();
  });

  test('keeps the earlier file when the content fails', async ({ store, key }) => {
    await store.writeFile(key, createContent('earlier'));

    const write = store.writeFile(key, Readable.from(generateFailingContent()));

    await expect(write).rejects.toThrow('The content failed');
    expect(await text(await store.readFile(key))).toBe('earlier');
  });

  test('deletes a directory at every depth, and not one with a longer name', async ({
    store,
    directoryKey,
  }) => {
    const keys = ['a/file', 'a/b/file', 'ab/file'].map((suffix) => `${directoryKey}/${suffix}`);
    for (const key of keys) await store.writeFile(key, createContent('x'));

    await store.deleteDirectory(`${directoryKey}/a`);

    expect(await Promise.all(keys.map((key) => store.getSizeBytes(key)))).toEqual([null, null, 1]);
  });

  test('returns a size while 60 read streams are open', async ({ store, key }) => {
    await store.writeFile(key, createContent(randomBytes(500_000)));
    const contents = await Promise.all(range(60).map(() => store.readFile(key)));

    const sizeBytes = await store.getSizeBytes(key);

    for (const content of contents) content.destroy();
    expect(sizeBytes).toBe(500_000);
  });
});

directoryTest('the file store deletes only outdated partial files', async ({ mediaDirectory }) => {
  const store = createFileMediaStore(mediaDirectory);
  const partialDirectory = path.join(mediaDirectory, 'partial');
  const outdatedTime = subHours(new Date(), 2);
  await store.writeFile('first', createContent('x'));
  await writeFile(path.join(partialDirectory, 'recent'), 'x');
  await writeFile(path.join(partialDirectory, 'outdated'), 'x');
  await utimes(path.join(partialDirectory, 'outdated'), outdatedTime, outdatedTime);

  await store.writeFile('second', createContent('x'));

  expect(await readdir(partialDirectory)).toEqual(['recent']);
});

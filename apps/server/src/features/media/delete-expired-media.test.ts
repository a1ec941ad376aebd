import { addDays } from 'date-fns/addDays';
import { expect, vi } from 'vitest';
import { createUser } from '../../../test/factories.ts';
import { initialTime } from '../../../test/fake-clock.ts';
import { test } from '../../../test/fixtures.ts';
import { createStoredTrack, createStoredUpload } from '../../../test/stored-tracks.ts';
import { deleteExpiredMedia } from './delete-expired-media.ts';

const removedFields = { state: 'removed', removedAt: initialTime };

async function listKeysAfter(dependencies, duration) {
  dependencies.clock.advanceTime(duration);
  await deleteExpiredMedia(dependencies);
  return [...dependencies.mediaStore.files.keys()];
}

test("deletes a removed track's files after 21 days", async ({ dependencies }) => {
  await createStoredTrack(dependencies, removedFields);
  const laterTrack = await createStoredTrack(dependencies, {
    state: 'removed',
    removedAt: addDays(initialTime, 1),
  });

  expect(await listKeysAfter(dependencies, { days: 21 })).toEqual(laterTrack.fileKeys);
});

test.for(['draft', 'failed', 'published'])(
  'keeps the files of a %s track',
  async (state, { dependencies }) => {
    const track = await createStoredTrack(dependencies, { state });

    expect(await listKeysAfter(dependencies, { years: 1 })).toEqual(track.fileKeys);
  },
);

test("keeps a removed track's cover while another track uses it", async ({ dependencies }) => {
  const track = await createStoredTrack(dependencies);
  await createStoredTrack(dependencies, {
    ...removedFields,
    artistId: track.artistId,
    coverUploadId: track.coverUploadId,
  });

  expect(await listKeysAfter(dependencies, { days: 21 })).toEqual(track.fileKeys);
});

test('deletes an unused upload after 7 days', async ({ database, dependencies }) => {
  const fields = { ownerId: (await createUser(database)).id, kind: 'audio' };
  await createStoredUpload(dependencies, fields);
  const laterUpload = await createStoredUpload(dependencies, {
    ...fields,
    createdAt: addDays(initialTime, 1),
  });

  expect(await listKeysAfter(dependencies, { days: 7 })).toEqual([laterUpload.fileKey]);
});

test('keeps an avatar that is in use', async ({ database, dependencies }) => {
  const avatar = await createStoredUpload(dependencies, {
    ownerId: (await createUser(database)).id,
    kind: 'avatar',
  });
  await database.updateTable('users').set({ avatarUploadId: avatar.id }).execute();

  expect(await listKeysAfter(dependencies, { years: 1 })).toEqual([avatar.fileKey]);
});

test('leaves no file, file name or title of a deleted account', async ({ database, dependencies }) => {
  const { id } = await createUser(database, { deletedAt: initialTime });
  await createStoredTrack(dependencies, { ...removedFields, artistId: id });
  await createStoredUpload(dependencies, { ownerId: id, kind: 'avatar' });

  expect(await listKeysAfter(dependencies, { hours: 1 })).toEqual([]);
  expect(await database.selectFrom('tracks').select('title').execute()).toEqual([{ title: '' }]);
  expect(await database.selectFrom('uploads').select('fileName').distinct().execute()).toEqual([
    { fileName: '' },
  ]);
});

test('finishes in the next run after the media store fails', async ({ dependencies, mediaStore }) => {
  await createStoredTrack(dependencies, removedFields);
  vi.spyOn(mediaStore, 'deleteDirectory').mockRejectedValueOnce(new Error('The store is unreachable'));
  await expect(listKeysAfter(dependencies, { days: 21 })).rejects.toThrow('unreachable');

  expect(await listKeysAfter(dependencies, { hours: 1 })).toEqual([]);
});

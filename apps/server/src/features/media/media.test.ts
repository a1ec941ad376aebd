import { expect } from 'vitest';
import { initialTime } from '../../../test/fake-clock.ts';
import { test as baseTest } from '../../../test/fixtures.ts';
import { createStoredTrack, createStoredUpload } from '../../../test/stored-tracks.ts';

const test = baseTest.extend({
  track: async ({ artist, dependencies }, use) => {
    const { id } = await createStoredTrack(dependencies, { artistId: artist.id });
    await use(await artist.client.getTrack({ params: { trackId: id } }));
  },
  signedUrls: async ({ artist, track }, use) => {
    const params = { trackId: track.id };
    const { previewUrl } = await artist.client.getTrackAudio({ params });
    const { downloadUrl } = await artist.client.getTrackOriginal({ params });
    await use([track.audioUrl, previewUrl, downloadUrl]);
  },
  allUrls: ({ signedUrls, track }, use) =>
    use([...signedUrls, track.burstUrl, track.coverUrl, track.thumbnailUrl]),
  getDistinctStatuses: ({ fetch }, use) =>
    use(async (urls) => [...new Set(await Promise.all(urls.map(async (url) => (await fetch(url)).status)))]),
});

test("serves all of a published track's URLs without a header", async ({ allUrls, getDistinctStatuses }) => {
  expect(await getDistinctStatuses(allUrls)).toEqual([200]);
});

test.for([
  ['the track is removed', 'tracks', { state: 'removed' }],
  ['the artist is suspended', 'users', { suspendedAt: initialTime }],
  ['the artist is deleted', 'users', { deletedAt: initialTime }],
])(
  'stops serving issued URLs once %s',
  async ([, table, changes], { allUrls, database, getDistinctStatuses }) => {
    await database.updateTable(table).set(changes).execute();

    expect(await getDistinctStatuses(allUrls)).toEqual([404]);
  },
);

test('rejects expired URLs', async ({ clock, getDistinctStatuses, signedUrls }) => {
  clock.advanceTime({ hours: 24 });

  expect(await getDistinctStatuses(signedUrls)).toEqual([403]);
});

test('rejects URLs with an altered expiry', async ({ getDistinctStatuses, signedUrls }) => {
  const alteredUrls = signedUrls.map((url) => url.replace('expires=', 'expires=9'));

  expect(await getDistinctStatuses(alteredUrls)).toEqual([403]);
});

test("serves a draft's cover only with its signature", async ({
  artist,
  dependencies,
  getDistinctStatuses,
}) => {
  const draft = await createStoredTrack(dependencies, {
    artistId: artist.id,
    state: 'draft',
    servedBurstStartMs: null,
  });
  const { coverUrl } = await artist.client.getTrack({ params: { trackId: draft.id } });

  expect(await getDistinctStatuses([coverUrl, coverUrl.split('?')[0]])).toEqual([200, 403]);
});

test("does not serve an unused image through a track's cover URL", async ({
  artist,
  dependencies,
  fetch,
  track,
}) => {
  const upload = await createStoredUpload(dependencies, { ownerId: artist.id, kind: 'cover' });

  expect((await fetch(`/media/tracks/${track.id}/covers/${upload.id}/thumbnail.jpg`)).status).toBe(404);
});

test('serves an avatar only while a profile uses it', async ({ artist, dependencies, fetch }) => {
  const upload = await createStoredUpload(dependencies, { ownerId: artist.id, kind: 'avatar' });
  const profile = { handle: artist.handle, displayName: 'Mika', genres: [] };
  const { avatarUrl } = await artist.client.setProfile({ body: { ...profile, avatarUploadId: upload.id } });
  const statusInUse = (await fetch(avatarUrl)).status;

  await artist.client.setProfile({ body: { ...profile, avatarUploadId: null } });

  expect([statusInUse, (await fetch(avatarUrl)).status]).toEqual([200, 404]);
});

// The file's content is its 55-byte key: uploads/<id>/stream.m4a.
test.for([
  ['bytes=0-1', 'bytes 0-1/55', 'up'],
  ['bytes=52-', 'bytes 52-54/55', 'm4a'],
  ['bytes=-3', 'bytes 52-54/55', 'm4a'],
  ['bytes=52-999', 'bytes 52-54/55', 'm4a'],
])('serves the range %s', async ([range, contentRange, content], { fetch, track }) => {
  const response = await fetch(track.audioUrl, { headers: { range } });

  expect([response.status, response.headers.get('content-range'), await response.text()]).toEqual([
    206,
    contentRange,
    content,
  ]);
});

test.for(['bytes=9-1', 'bytes=0-1,4-5', 'lines=0-1'])(
  'serves the whole file for the range %s',
  async (range, { fetch, track }) => {
    const response = await fetch(track.audioUrl, { headers: { range } });

    expect([response.status, response.headers.get('content-length')]).toEqual([200, '55']);
  },
);

test('returns 416 for a range past the end', async ({ fetch, track }) => {
  const response = await fetch(track.audioUrl, { headers: { range: 'bytes=55-' } });

  expect([response.status, response.headers.get('content-range')]).toEqual([416, 'bytes */55']);
});

test("responds to HEAD with the file's headers", async ({ fetch, track }) => {
  const response = await fetch(track.audioUrl, { method: 'HEAD' });

  expect(Object.fromEntries(response.headers)).toMatchObject({
    'accept-ranges': 'bytes',
    'cache-control': 'private',
    'content-length': '55',
    'content-type': 'audio/mp4',
  });
});

import { subDays } from 'date-fns/subDays';
import { chunk } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { initialTime } from './fake-clock.ts';

const lastMonth = subDays(initialTime, 31);

export async function insertRows(database, table, rows) {
  for (const batch of chunk(rows, 1000)) {
    const values = batch.map((row) => ({ createdAt: lastMonth, ...row }));
    await database.insertInto(table).values(values).execute();
  }
}

export async function createUsers(database, userCount) {
  const users = Array.from({ length: userCount }, () => ({ id: randomUUID() }));
  const rows = users.map(({ id }) => ({ id, handle: `user_${id.slice(-12)}` }));
  await insertRows(database, 'users', rows);
  return users;
}

/** Creates tracks that are too old for new-track slots, each by a new artist unless `artistId` is given. */
export async function createOldTracks(database, trackCount, overrides = {}) {
  const artists = await createUsers(database, trackCount);
  const tracks = artists.map((artist) => {
    const uploadId = randomUUID();
    return {
      id: randomUUID(),
      artistId: artist.id,
      title: 'Untitled',
      genre: 'pop',
      explicit: false,
      audioUploadId: uploadId,
      coverUploadId: uploadId,
      durationMs: 180_000,
      burstStartMs: 0,
      servedBurstStartMs: 0,
      waveformPeaks: Buffer.alloc(64),
      burstPeaks: Buffer.alloc(60),
      state: 'published',
      publishedAt: lastMonth,
      ...overrides,
    };
  });
  const uploads = tracks.map((track) => ({
    id: track.audioUploadId,
    ownerId: track.artistId,
    kind: 'audio',
    state: 'ready',
    fileName: 'file',
    sizeBytes: 1,
  }));
  await insertRows(database, 'uploads', uploads);
  await insertRows(database, 'tracks', tracks);
  return tracks;
}

export function createNewTracks(database, trackCount, overrides = {}) {
  return createOldTracks(database, trackCount, { publishedAt: initialTime, ...overrides });
}

/** Each of `users` likes each of `tracks`. */
export function createLikes(database, users, tracks) {
  const likes = users.flatMap((user) => tracks.map((track) => ({ userId: user.id, trackId: track.id })));
  return insertRows(database, 'likes', likes);
}

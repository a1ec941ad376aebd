import { range } from 'es-toolkit';
import { addDays } from 'date-fns/addDays';
import { randomBytes } from 'node:crypto';
import { selectSearchArtist } from '../src/features/profiles/search-artist.ts';
import { initialTime } from './fake-clock.ts';

// Factories insert rows directly, so they leave counters such as `likeCount` unchanged.

export function insertRow(database, table, values) {
  return database
    .insertInto(table)
    .values({ createdAt: initialTime, ...values })
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function getRow(database, table, id) {
  return database.selectFrom(table).selectAll().where('id', '=', id).executeTakeFirstOrThrow();
}

export function createUser(database, overrides = {}) {
  const handle = `user_${randomBytes(6).toString('hex')}`;
  return insertRow(database, 'users', {
    email: `${handle}@example.com`,
    handle,
    displayName: handle,
    ...overrides,
  });
}

export function suspendUser(database, userId) {
  return database.updateTable('users').set({ suspendedAt: initialTime }).where('id', '=', userId).execute();
}

export function createUpload(database, overrides) {
  return insertRow(database, 'uploads', { state: 'ready', fileName: 'file', sizeBytes: 1, ...overrides });
}

/** A published track without media files, by a new artist unless `artistId` is given. */
export async function createTrack(database, overrides = {}) {
  const artistId = overrides.artistId ?? (await createUser(database)).id;
  const audioUpload = await createUpload(database, { ownerId: artistId, kind: 'audio' });
  const coverUpload = await createUpload(database, { ownerId: artistId, kind: 'cover' });
  return insertRow(database, 'tracks', {
    artistId,
    searchArtist: selectSearchArtist(artistId),
    title: 'Untitled',
    genre: 'pop',
    explicit: false,
    audioUploadId: audioUpload.id,
    coverUploadId: coverUpload.id,
    durationMs: 180_000,
    burstStartMs: 60_000,
    servedBurstStartMs: 60_000,
    waveformPeaks: Buffer.alloc(64, 128),
    burstPeaks: Buffer.alloc(60, 128),
    state: 'published',
    publishedAt: initialTime,
    ...overrides,
  });
}

export async function createTrackIds(database, trackCount, overrides) {
  const tracks = await Promise.all(range(trackCount).map(() => createTrack(database, overrides)));
  return tracks.map((track) => track.id);
}

export function createLike(database, values) {
  return insertRow(database, 'likes', values);
}

export function createFollow(database, values) {
  return insertRow(database, 'follows', values);
}

export function createBlock(database, values) {
  return insertRow(database, 'blocks', values);
}

/** Gives `userId` a new session with a registered device, and returns the device's push token. */
export async function createPushToken(database, userId) {
  const session = await database
    .insertInto('sessions')
    .values({ userId, expiresAt: addDays(initialTime, 30) })
    .returning('id')
    .executeTakeFirstOrThrow();
  const token = randomBytes(32).toString('hex');
  await database.insertInto('pushTokens').values({ token, platform: 'ios', sessionId: session.id }).execute();
  return token;
}

import { subDays } from 'date-fns/subDays';
import { chunk } from 'es-toolkit';
import type { Insertable, InsertObject } from 'kysely';
import { randomUUID } from 'node:crypto';
import type { Database } from '../src/database/database.ts';
import type { Tables } from '../src/database/tables.ts';
import { initialTime } from './fake-clock.ts';

// These insert many rows per statement, because feed tests need hundreds of tracks.

type TrackValues = Insertable<Tables['tracks']> & { id: string };

export const lastMonth = subDays(initialTime, 31);

export async function insertRows<Table extends keyof Tables>(
  database: Database,
  table: Table,
  rows: InsertObject<Tables, Table>[],
): Promise<void> {
  for (const batch of chunk(rows, 1000)) await database.insertInto(table).values(batch).execute();
}

export function buildUser(id: string = randomUUID()): Insertable<Tables['users']> & { id: string } {
  return { id, handle: `user_${id.slice(-12)}`, createdAt: lastMonth };
}

/** A published track that is too old for new-track slots. */
export function buildTrack(values: Partial<TrackValues> & { artistId: string }): TrackValues {
  const uploadId = randomUUID();
  return {
    id: randomUUID(),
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
    createdAt: lastMonth,
    publishedAt: lastMonth,
    ...values,
  };
}

export async function insertTracks(database: Database, tracks: TrackValues[]): Promise<void> {
  const uploads = tracks.map((track): Insertable<Tables['uploads']> => ({
    id: track.audioUploadId,
    ownerId: track.artistId,
    kind: 'audio',
    state: 'ready',
    fileName: 'file',
    sizeBytes: 1,
    createdAt: lastMonth,
  }));
  await insertRows(database, 'uploads', uploads);
  await insertRows(database, 'tracks', tracks);
}

export async function createUsers(database: Database, userCount: number): Promise<{ id: string }[]> {
  const users = Array.from({ length: userCount }, () => buildUser());
  await insertRows(database, 'users', users);
  return users;
}

/** Each track is by a new artist, unless `overrides` has an `artistId`. */
export async function createOldTracks(
  database: Database,
  trackCount: number,
  overrides: Partial<TrackValues> = {},
): Promise<TrackValues[]> {
  const artists = await createUsers(database, trackCount);
  const tracks = artists.map((artist) => buildTrack({ artistId: artist.id, ...overrides }));
  await insertTracks(database, tracks);
  return tracks;
}

export function createNewTracks(
  database: Database,
  trackCount: number,
  overrides: Partial<TrackValues> = {},
): Promise<TrackValues[]> {
  return createOldTracks(database, trackCount, { publishedAt: initialTime, ...overrides });
}

/** Each of `users` likes each of `tracks`. */
export function createLikes(
  database: Database,
  users: { id: string }[],
  tracks: { id: string }[],
): Promise<void> {
  const likes = users.flatMap((user) =>
    tracks.map((track) => ({ userId: user.id, trackId: track.id, createdAt: lastMonth })),
  );
  return insertRows(database, 'likes', likes);
}

import { ApiError } from '@music-discovery/contract';
import type { NotNull, SelectQueryBuilder } from 'kysely';
import type { Database } from '../../database/database.ts';
import type { Tables } from '../../database/tables.ts';
import type { TrackRow } from '../../database/tables/tracks.ts';
import { isAccountEnabled, selectActiveUsers } from '../visibility/visibility.ts';

// Every media request runs one of these, so a removal, suspension or deletion applies to issued URLs too.

export function createMediaNotFoundError(): ApiError {
  return new ApiError('not_found', 'The media file was not found');
}

function selectServedTrack(
  database: Database,
  trackId: string,
): SelectQueryBuilder<Tables, 'tracks' | 'users', object> {
  return selectActiveUsers(database)
    .innerJoin('tracks', 'tracks.artistId', 'users.id')
    .where('tracks.id', '=', trackId)
    .where('tracks.state', '!=', 'removed');
}

export function requireServedTrack(
  database: Database,
  trackId: string,
): Promise<Pick<TrackRow, 'state' | 'audioUploadId' | 'coverUploadId'>> {
  return selectServedTrack(database, trackId)
    .select(['state', 'audioUploadId', 'coverUploadId'])
    .executeTakeFirstOrThrow(createMediaNotFoundError);
}

export function requireServedOriginal(
  database: Database,
  trackId: string,
): Promise<{ originalKey: string; fileName: string }> {
  return selectServedTrack(database, trackId)
    .innerJoin('uploads', 'uploads.id', 'tracks.audioUploadId')
    .select(['originalKey', 'fileName'])
    .$narrowType<{ originalKey: NotNull }>()
    .executeTakeFirstOrThrow(createMediaNotFoundError);
}

export async function requireServedPreview(database: Database, uploadId: string): Promise<void> {
  await database
    .selectFrom('uploads')
    .innerJoin('users', 'users.id', 'uploads.ownerId')
    .leftJoin('tracks', 'tracks.audioUploadId', 'uploads.id')
    .select('uploads.id')
    .where('uploads.id', '=', uploadId)
    .where('tracks.state', 'is distinct from', 'removed')
    .where(isAccountEnabled)
    .executeTakeFirstOrThrow(createMediaNotFoundError);
}

export async function requireServedAvatar(database: Database, uploadId: string): Promise<void> {
  await selectActiveUsers(database)
    .select('id')
    .where('avatarUploadId', '=', uploadId)
    .executeTakeFirstOrThrow(createMediaNotFoundError);
}

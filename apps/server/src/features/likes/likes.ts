import type { Page, PageQuery, Track } from '@music-discovery/contract';
import { selectIdPage } from '../../database/pagination.ts';
import { selectLockedUserId } from '../../database/row-locks.ts';
import { loadTrackPage } from '../tracks/load-track-page.ts';
import { loadTrack, type TrackDependencies } from '../tracks/load-tracks.ts';
import {
  createTrackNotFoundError,
  requireVisibleUser,
  selectAvailableTracks,
  selectVisibleTracks,
  type ViewerAndTrack,
  type ViewerAndUser,
} from '../visibility/visibility.ts';

async function loadPublishedTrack(
  dependencies: TrackDependencies,
  { viewerId, trackId }: ViewerAndTrack,
): Promise<Track> {
  const track = await loadTrack(dependencies, { viewerId, trackId });
  if (track.state !== 'published') throw createTrackNotFoundError(trackId);
  return track;
}

export async function likeTrack(
  dependencies: TrackDependencies,
  { viewerId, trackId }: ViewerAndTrack,
): Promise<Track> {
  const { clock, database } = dependencies;
  const newLike = selectAvailableTracks(database, viewerId)
    .select((eb) => [eb.val(viewerId).as('userId'), 'tracks.id', eb.val(clock.getNow()).as('createdAt')])
    .where('tracks.id', '=', trackId)
    .where((eb) => eb.exists(selectLockedUserId(database, viewerId)));
  await database
    .with('insertedLikes', (query) =>
      query
        .insertInto('likes')
        .columns(['userId', 'trackId', 'createdAt'])
        .expression(newLike)
        .onConflict((conflict) => conflict.doNothing())
        .returning('trackId'),
    )
    .updateTable('tracks')
    .from('insertedLikes')
    .set('likeCount', (eb) => eb('likeCount', '+', 1))
    .whereRef('tracks.id', '=', 'insertedLikes.trackId')
    .execute();
  return loadPublishedTrack(dependencies, { viewerId, trackId });
}

export async function unlikeTrack(
  dependencies: TrackDependencies,
  { viewerId, trackId }: ViewerAndTrack,
): Promise<Track> {
  const { database } = dependencies;
  await database
    .with('deletedLikes', (query) =>
      query
        .deleteFrom('likes')
        .where('userId', '=', selectLockedUserId(database, viewerId))
        .where('trackId', '=', trackId)
        .returning('trackId'),
    )
    .updateTable('tracks')
    .from('deletedLikes')
    .set('likeCount', (eb) => eb('likeCount', '-', 1))
    .whereRef('tracks.id', '=', 'deletedLikes.trackId')
    .execute();
  return loadPublishedTrack(dependencies, { viewerId, trackId });
}

export async function listLikedTracks(
  dependencies: TrackDependencies,
  { viewerId, userId, ...pageQuery }: ViewerAndUser & PageQuery,
): Promise<Page<Track>> {
  const { database } = dependencies;
  await requireVisibleUser(database, { viewerId, userId });
  const likedTracks = selectVisibleTracks(database, viewerId)
    .innerJoin('likes', 'likes.trackId', 'tracks.id')
    .where('likes.userId', '=', userId);
  const idPage = await selectIdPage(likedTracks, {
    timeColumn: 'likes.createdAt',
    idColumn: 'likes.trackId',
    ...pageQuery,
  });
  return loadTrackPage(dependencies, viewerId, idPage);
}

import type { Page, PageQuery, Track } from '@music-discovery/contract';
import type { Database } from '../../database/database.ts';
import { selectIdPage } from '../../database/pagination.ts';
import { selectLockedUserId } from '../../database/row-locks.ts';
import { adjustFunnelLikeCount } from '../insights/funnel-counts.ts';
import { loadTrack, loadTrackPage, type TrackDependencies } from '../tracks/load-tracks.ts';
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

async function updateLikeCounts(
  transaction: Database,
  like: { userId: string; trackId: string },
  increment: 1 | -1,
): Promise<void> {
  await transaction
    .updateTable('tracks')
    .set('likeCount', (eb) => eb('likeCount', '+', increment))
    .where('id', '=', like.trackId)
    .execute();
  await adjustFunnelLikeCount(transaction, like, increment);
}

export async function likeTrack(
  dependencies: TrackDependencies,
  { viewerId, trackId }: ViewerAndTrack,
): Promise<Track> {
  const { clock, database } = dependencies;
  await database.transaction().execute(async (transaction) => {
    const newLike = selectAvailableTracks(transaction, viewerId)
      .select((eb) => [eb.val(viewerId).as('userId'), 'tracks.id', eb.val(clock.getNow()).as('createdAt')])
      .where('tracks.id', '=', trackId)
      .where((eb) => eb.exists(selectLockedUserId(transaction, viewerId)));
    const insertedLike = await transaction
      .insertInto('likes')
      .columns(['userId', 'trackId', 'createdAt'])
      .expression(newLike)
      .onConflict((conflict) => conflict.doNothing())
      .returning(['userId', 'trackId'])
      .executeTakeFirst();
    if (insertedLike) await updateLikeCounts(transaction, insertedLike, 1);
  });
  return loadPublishedTrack(dependencies, { viewerId, trackId });
}

export async function unlikeTrack(
  dependencies: TrackDependencies,
  { viewerId, trackId }: ViewerAndTrack,
): Promise<Track> {
  await dependencies.database.transaction().execute(async (transaction) => {
    const deletedLike = await transaction
      .deleteFrom('likes')
      .where('userId', '=', selectLockedUserId(transaction, viewerId))
      .where('trackId', '=', trackId)
      .returning(['userId', 'trackId'])
      .executeTakeFirst();
    if (deletedLike) await updateLikeCounts(transaction, deletedLike, -1);
  });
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

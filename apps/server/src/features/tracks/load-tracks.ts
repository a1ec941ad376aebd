import { buildTrackSharePath, type Page, type Track } from '@music-discovery/contract';
import { sql, type AliasedRawBuilder, type NotNull } from 'kysely';
import { matchAnyId, orderByIds } from '../../database/id-lists.ts';
import type { Dependencies } from '../../dependencies.ts';
import { buildTrackMediaUrls } from '../media/media-urls.ts';
import { selectIsFollowed, serializeUserSummary, userSummaryColumns } from '../profiles/load-users.ts';
import {
  createTrackNotFoundError,
  selectVisibleUsers,
  type ViewerAndTrack,
  type ViewerId,
} from '../visibility/visibility.ts';

export type TrackDependencies = Pick<Dependencies, 'clock' | 'config' | 'database' | 'signingKeys'>;

const trackColumns = [
  'tracks.id',
  'tracks.title',
  'tracks.genre',
  'tracks.explicit',
  'tracks.lookingFor',
  'tracks.isShareVideoEnabled',
  'tracks.coverUploadId',
  'tracks.durationMs',
  'tracks.burstStartMs',
  'tracks.servedBurstStartMs',
  'tracks.state',
  'tracks.removalReason',
  'tracks.playCount',
  'tracks.likeCount',
  'tracks.top8Count',
  'tracks.score',
  'tracks.publishedAt',
  'tracks.waveformPeaks',
  'tracks.burstPeaks',
] as const;

const isFeatured = sql<boolean>`EXISTS (
  SELECT FROM featured_entries
  WHERE track_id = tracks.id AND playlist_id = (SELECT id FROM featured_playlists WHERE active)
)`;

export function selectIsLiked(viewerId: ViewerId): AliasedRawBuilder<boolean, 'isLiked'> {
  return sql<boolean>`(
    SELECT true FROM likes WHERE user_id = ${viewerId} AND track_id = tracks.id
  ) IS NOT NULL`.as('isLiked');
}

/**
 * Returns tracks in the order of `trackIds`, in any state, without those whose artist is not in `artistQuery`.
 * The caller takes the ids from `selectVisibleTracks` or from the viewer's own tracks.
 */
export async function loadTracks(
  dependencies: TrackDependencies,
  viewerId: string,
  trackIds: readonly string[],
  artistQuery = selectVisibleUsers(dependencies.database, viewerId),
): Promise<Track[]> {
  if (trackIds.length === 0) return [];
  const rows = await artistQuery
    .innerJoin('tracks', 'tracks.artistId', 'users.id')
    .select(trackColumns)
    .select([...userSummaryColumns, selectIsFollowed(viewerId)])
    .select([selectIsLiked(viewerId), isFeatured.as('isFeatured')])
    .where('tracks.id', '=', matchAnyId(trackIds))
    .$narrowType<{ handle: NotNull }>()
    .execute();

  return orderByIds(rows, trackIds).map((row) => ({
    id: row.id,
    artist: serializeUserSummary(dependencies, row),
    title: row.title,
    genre: row.genre,
    explicit: row.explicit,
    lookingFor: row.lookingFor,
    isShareVideoEnabled: row.isShareVideoEnabled,
    durationMs: row.durationMs,
    burstStartMs: row.burstStartMs,
    state: row.state,
    removalReason: row.removalReason,
    playCount: row.playCount,
    likeCount: row.likeCount,
    top8Count: row.top8Count,
    score: row.score,
    publishedAt: row.publishedAt?.toISOString() ?? null,
    isLiked: row.isLiked,
    isFeatured: row.isFeatured,
    waveformPeaks: Array.from(row.waveformPeaks),
    burstPeaks: Array.from(row.burstPeaks),
    shareUrl: dependencies.config.PUBLIC_BASE_URL + buildTrackSharePath(row.id),
    ...buildTrackMediaUrls(dependencies, row),
  }));
}

/** `loadTracks` for one id, with the same requirement on the caller. */
export async function loadTrack(
  dependencies: TrackDependencies,
  { viewerId, trackId }: ViewerAndTrack,
): Promise<Track> {
  const [track] = await loadTracks(dependencies, viewerId, [trackId]);
  if (!track) throw createTrackNotFoundError(trackId);
  return track;
}

export async function loadTrackPage(
  dependencies: TrackDependencies,
  viewerId: string,
  idPage: Page<string>,
): Promise<Page<Track>> {
  return { ...idPage, items: await loadTracks(dependencies, viewerId, idPage.items) };
}

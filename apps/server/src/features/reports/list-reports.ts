import type { Page, PageQuery, ProfileLink, Report, ReportState, Track } from '@music-discovery/contract';
import { sql, type NotNull } from 'kysely';
import { matchAnyId, orderByIds } from '../../database/id-lists.ts';
import { selectIdPage } from '../../database/pagination.ts';
import { selectIsFollowed, serializeUserSummary, userSummaryColumns } from '../profiles/load-users.ts';
import { loadTracks, type TrackDependencies } from '../tracks/load-tracks.ts';
import { selectActiveUsers } from '../visibility/visibility.ts';
import { canUndoColumn } from './resolve-report.ts';

interface ContentRow {
  messageId: string | null;
  messageBody: string | null;
  trackTitle: string | null;
  bio: string;
  links: ProfileLink[];
}

/** Ignores blocks, so that an artist cannot hide a reported track by blocking the curators. */
async function loadPlayableTracks(
  dependencies: TrackDependencies,
  curatorId: string,
  trackIds: string[],
): Promise<Track[]> {
  const tracks = await loadTracks(
    dependencies,
    curatorId,
    trackIds,
    selectActiveUsers(dependencies.database),
  );
  return tracks.filter((track) => track.state === 'published');
}

function serializeContent(row: ContentRow, track: Track | null): Report['content'] {
  if (row.messageId !== null) return { kind: 'message', body: row.messageBody, track };
  if (row.trackTitle !== null) return { kind: 'track', title: row.trackTitle, track };
  return { kind: 'user', bio: row.bio, links: row.links };
}

async function loadReports(
  dependencies: TrackDependencies,
  curatorId: string,
  reportIds: string[],
): Promise<Report[]> {
  const rows = await dependencies.database
    .selectFrom('reports')
    .innerJoin('users', 'users.id', 'reports.userId')
    .leftJoin('tracks', 'tracks.id', 'reports.trackId')
    .leftJoin('messages', 'messages.id', 'reports.messageId')
    .select(['reports.id', 'reports.state', 'reports.reason', 'reports.createdAt', 'reports.messageId'])
    .select([...userSummaryColumns, selectIsFollowed(curatorId), 'users.bio', 'users.links'])
    .select(['tracks.title as trackTitle', 'messages.body as messageBody'])
    .select((eb) => eb.fn.coalesce('reports.trackId', 'messages.trackId').as('trackId'))
    .select(canUndoColumn)
    .where('reports.id', '=', matchAnyId(reportIds))
    .where('users.handle', 'is not', null)
    .$narrowType<{ handle: NotNull }>()
    .execute();
  const trackIds = rows.map((row) => row.trackId).filter((trackId) => trackId !== null);
  const tracks = await loadPlayableTracks(dependencies, curatorId, trackIds);

  return orderByIds(rows, reportIds).map((row) => ({
    id: row.id,
    state: row.state,
    reason: row.reason,
    createdAt: row.createdAt.toISOString(),
    reportedUser: serializeUserSummary(dependencies, row),
    content: serializeContent(row, tracks.find((track) => track.id === row.trackId) ?? null),
    canUndo: row.canUndo,
  }));
}

export async function listReports(
  dependencies: TrackDependencies,
  { viewerId, state, ...pageQuery }: PageQuery & { viewerId: string; state: ReportState },
): Promise<Page<Report>> {
  const page = await selectIdPage(
    dependencies.database.selectFrom('reports').where('state', '=', sql.lit(state)),
    {
      ...pageQuery,
      timeColumn: state === 'open' ? 'createdAt' : 'resolvedAt',
      idColumn: 'id',
      direction: state === 'open' ? 'asc' : 'desc',
    },
  );
  return { ...page, items: await loadReports(dependencies, viewerId, page.items) };
}

import type {
  ConnectionRequestDirection,
  Page,
  PageQuery,
  PendingConnectionRequest,
} from '@music-discovery/contract';
import type { NotNull } from 'kysely';
import { matchAnyId, orderByIds } from '../../database/id-lists.ts';
import { selectIdPage } from '../../database/pagination.ts';
import { loadAttachedTracks } from '../chat/load-messages.ts';
import { selectPendingRequests } from '../connections/connections.ts';
import { selectIsFollowed, serializeUserSummary, userSummaryColumns } from '../profiles/load-users.ts';
import type { TrackDependencies } from '../tracks/load-tracks.ts';

export async function listConnectionRequests(
  dependencies: TrackDependencies,
  {
    viewerId,
    direction,
    ...pageQuery
  }: PageQuery & { viewerId: string; direction: ConnectionRequestDirection },
): Promise<Page<PendingConnectionRequest>> {
  const pendingRequests = selectPendingRequests(dependencies.database, viewerId, direction);
  const page = await selectIdPage(pendingRequests, {
    ...pageQuery,
    timeColumn: 'connectionRequests.createdAt',
    idColumn: 'connectionRequests.id',
  });
  const rows = await pendingRequests
    .select(['connectionRequests.id', 'connectionRequests.createdAt', 'note', 'trackId'])
    .select([...userSummaryColumns, selectIsFollowed(viewerId)])
    .where('connectionRequests.id', '=', matchAnyId(page.items))
    .$narrowType<{ handle: NotNull }>()
    .execute();

  const tracksById = await loadAttachedTracks(dependencies, viewerId, rows);
  const items = orderByIds(rows, page.items).map((row) => ({
    id: row.id,
    user: serializeUserSummary(dependencies, row),
    note: row.note,
    track: tracksById.get(row.trackId) ?? null,
    createdAt: row.createdAt.toISOString(),
  }));
  return { ...page, items };
}

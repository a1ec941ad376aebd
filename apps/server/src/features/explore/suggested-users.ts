import type { Page, PageQuery, Role, SuggestedUser, UserSummary } from '@music-discovery/contract';
import { slicePage } from '../../database/pagination.ts';
import { loadUserSummaries, type UserDependencies } from '../profiles/load-users.ts';
import { listSuggestionCandidates, type Candidate } from './suggestion-candidates.ts';

function listMentionedUserIds({ userId, reason }: Candidate): string[] {
  return reason.kind === 'followed_by' ? [userId, reason.followerId] : [userId];
}

/** Returns undefined if a mentioned user became hidden after the candidates were selected. */
function buildSuggestion(
  { userId, reason }: Candidate,
  usersById: Map<string, UserSummary>,
): SuggestedUser | undefined {
  const user = usersById.get(userId);
  if (!user) return undefined;
  if (reason.kind !== 'followed_by') return { user, reason };

  const follower = usersById.get(reason.followerId);
  return follower && { user, reason: { kind: 'followed_by', follower } };
}

export async function listSuggestedUsers(
  dependencies: UserDependencies,
  { viewerId, role, ...pageQuery }: { viewerId: string; role?: Role } & PageQuery,
): Promise<Page<SuggestedUser>> {
  const { database } = dependencies;
  const viewer = await database
    .selectFrom('users')
    .select('genres')
    .where('id', '=', viewerId)
    .executeTakeFirstOrThrow();
  const candidates = await listSuggestionCandidates(database, {
    viewerId,
    favouriteGenres: viewer.genres,
    role,
  });

  const page = slicePage(candidates, pageQuery);
  const users = await loadUserSummaries(dependencies, viewerId, page.items.flatMap(listMentionedUserIds));
  const usersById = new Map(users.map((user) => [user.id, user]));
  const suggestions = page.items.map((candidate) => buildSuggestion(candidate, usersById));
  return { ...page, items: suggestions.filter((suggestion) => suggestion !== undefined) };
}

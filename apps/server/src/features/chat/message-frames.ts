import { formatRoom, type ServerFrame, type Track } from '@music-discovery/contract';
import { sql } from 'kysely';
import { matchAnyId } from '../../database/id-lists.ts';
import { selectIsFollowed } from '../profiles/load-users.ts';
import { loadTracks, selectIsLiked, type TrackDependencies } from '../tracks/load-tracks.ts';
import { selectAvailableTracks } from '../visibility/visibility.ts';
import { serializeMessage, type MessageWithSender } from './load-messages.ts';

export interface MessageDelivery extends MessageWithSender {
  /** The members who can see the message, the sender included. */
  recipientIds: string[];
}

interface TrackView {
  userIds: string[];
  track: Track | null;
}

/** Groups `userIds` by how they see a track, in two queries for any number of users. */
async function loadTrackViews(
  dependencies: TrackDependencies,
  trackId: string,
  userIds: string[],
): Promise<TrackView[]> {
  const { database } = dependencies;
  const recipientId = sql.ref<string>('recipient.id');
  const availableTrack = selectAvailableTracks(database, recipientId)
    .select([selectIsLiked(recipientId), selectIsFollowed(recipientId)])
    .where('tracks.id', '=', trackId);
  const views = await database
    .selectFrom('users as recipient')
    .leftJoinLateral(availableTrack.as('view'), (join) => join.onTrue())
    .select(['isLiked', 'isFollowed', sql<string[]>`array_agg(recipient.id)`.as('userIds')])
    .where('recipient.id', '=', matchAnyId(userIds))
    .groupBy(['isLiked', 'isFollowed'])
    .execute();

  const viewerId = views.find((view) => view.isLiked !== null)?.userIds[0];
  const [track] = viewerId ? await loadTracks(dependencies, viewerId, [trackId]) : [];
  return views.map(({ userIds, isLiked, isFollowed }) => {
    const isVisible = track && isLiked !== null && isFollowed !== null;
    return {
      userIds,
      track: isVisible ? { ...track, isLiked, artist: { ...track.artist, isFollowed } } : null,
    };
  });
}

/** Returns one frame for each distinct view of the message. Without a track there is only one. */
export async function buildMessageFrames(
  dependencies: TrackDependencies,
  delivery: MessageDelivery,
): Promise<{ userIds: string[]; frame: ServerFrame }[]> {
  const { conversationId, trackId, recipientIds } = delivery;
  const views = trackId
    ? await loadTrackViews(dependencies, trackId, recipientIds)
    : [{ userIds: recipientIds, track: null }];
  const room = formatRoom(conversationId);
  return views.map(({ userIds, track }) => ({
    userIds,
    frame: { type: 'message.new', room, message: serializeMessage(dependencies, delivery, track) },
  }));
}

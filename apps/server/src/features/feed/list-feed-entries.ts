import { uniqBy } from 'es-toolkit';
import type { Database } from '../../database/database.ts';
import type { FeedPosition } from './cursor.ts';
import { loadFeedContext } from './feed-context.ts';
import type { FeedEntry } from './feed-entry.ts';
import { fillSlots } from './fill-slots.ts';
import { listNewTracks, sampleNewTracks } from './new-tracks/list-new-tracks.ts';
import { loadCandidatePool } from './ranking/candidate-pool.ts';
import { chooseReason } from './ranking/reasons.ts';
import { rankCandidates, type ScoredCandidate } from './ranking/scoring.ts';
import { listHeardEntries, listRepeatedEntries } from './recycling.ts';

interface FeedRequest {
  viewerId: string;
  now: Date;
  position: FeedPosition;
  limit: number;
}

/** Chooses a page's tracks. The page is short if a full one would repeat a recent card. */
export async function listFeedEntries(
  database: Database,
  { viewerId, now, position, limit }: FeedRequest,
): Promise<FeedEntry[]> {
  const [context, newTrackSample] = await Promise.all([
    loadFeedContext(database, { viewerId, now, excludedTrackIds: position.recentTrackIds }),
    sampleNewTracks(database, now),
  ]);
  const { signals } = context;

  const [candidates, newTracks] = await Promise.all([
    loadCandidatePool(database, context, limit),
    listNewTracks(database, context, newTrackSample, limit),
  ]);
  // A new track can also win a ranked slot.
  const rankedTracks = rankCandidates(
    uniqBy([...candidates, ...newTracks], (track) => track.id),
    signals,
  );
  const heardEntries = rankedTracks.length < limit ? await listHeardEntries(database, context, limit) : [];
  const hasOtherTracks = rankedTracks.length > 0 || heardEntries.length > 0;
  const recycledEntries = hasOtherTracks ? heardEntries : await listRepeatedEntries(database, context, limit);
  const newEntries = newTracks.map(({ id, artistId }): FeedEntry => ({
    id,
    artistId,
    reason: { kind: 'new_track' },
  }));

  const pools = { rankedTracks, newTracks: newEntries, recycledTracks: recycledEntries };
  return fillSlots<FeedEntry | ScoredCandidate>(pools, position, limit).map((track) => ({
    id: track.id,
    artistId: track.artistId,
    // `chooseReason` visits each of the viewer's likes, so it runs only for the ranked tracks on the page.
    reason: 'reason' in track ? track.reason : chooseReason(track, signals),
  }));
}

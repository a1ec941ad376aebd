import { uniqBy } from 'es-toolkit';
import type { Database } from '../../database/database.ts';
import type { FeedPosition } from './cursor.ts';
import type { FeedEntry, FeedScope } from './feed-entry.ts';
import { fillSlots } from './fill-slots.ts';
import { listNewTracks } from './new-tracks/list-new-tracks.ts';
import { loadCandidatePool } from './ranking/candidate-pool.ts';
import { chooseReason } from './ranking/reasons.ts';
import { rankCandidates, type ScoredCandidate } from './ranking/scoring.ts';
import { calculateSignals } from './ranking/signals.ts';
import { listRecycledEntries, listRepeatedEntries } from './recycling.ts';
import { loadViewerActivity } from './viewer-activity.ts';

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
  const activity = await loadViewerActivity(database, viewerId);
  const signals = calculateSignals(activity);
  const scope: FeedScope = {
    viewerId,
    now,
    modelId: activity.modelId,
    excludedTrackIds: position.recentTrackIds,
  };

  const [candidates, newTracks] = await Promise.all([
    loadCandidatePool(database, scope, { signals, pageSize: limit }),
    listNewTracks(database, scope, signals),
  ]);
  // A new track can also win a ranked slot.
  const rankedTracks = rankCandidates(
    uniqBy([...candidates, ...newTracks], (track) => track.id),
    signals,
  );
  const recycledEntries =
    rankedTracks.length < limit ? await listRecycledEntries(database, scope, limit) : [];

  const hasOtherTracks = rankedTracks.length > 0 || recycledEntries.length > 0;
  const heardEntries = hasOtherTracks ? recycledEntries : await listRepeatedEntries(database, scope, limit);
  const newEntries = newTracks.map(({ id, artistId }): FeedEntry => ({
    id,
    artistId,
    reason: { kind: 'new_track' },
  }));

  const pools = { rankedTracks, newTracks: newEntries, heardTracks: heardEntries };
  return fillSlots<FeedEntry | ScoredCandidate>(pools, position, limit).map((track) => ({
    id: track.id,
    artistId: track.artistId,
    reason: 'reason' in track ? track.reason : chooseReason(track, signals),
  }));
}

import type { FeedPosition } from './cursor.ts';

/** The third card of every five is a new track. */
const slotCycleLength = 5;
const newTrackSlotIndex = 2;

/** Each pool is ordered best first. A track can be in several. */
interface Pools<Track> {
  rankedTracks: Track[];
  newTracks: Track[];
  heardTracks: Track[];
}

/**
 * Returns up to `limit` different tracks. A slot takes from its own pool, then from the other unheard pool,
 * and from `heardTracks` only when both are used up. It avoids the previous card's artist if it can.
 */
export function fillSlots<Track extends { id: string; artistId: string }>(
  { rankedTracks, newTracks, heardTracks }: Pools<Track>,
  position: Pick<FeedPosition, 'cardIndex' | 'previousArtistId'>,
  limit: number,
): Track[] {
  const pageTracks: Track[] = [];
  const usedIds = new Set<string>();
  const isUnused = (track: Track): boolean => !usedIds.has(track.id);
  const newTrackSlotOptions = [...newTracks, ...rankedTracks];
  const rankedSlotOptions = [...rankedTracks, ...newTracks];

  while (pageTracks.length < limit) {
    const isNewTrackSlot = (position.cardIndex + pageTracks.length) % slotCycleLength === newTrackSlotIndex;
    const unheardTracks = isNewTrackSlot ? newTrackSlotOptions : rankedSlotOptions;
    const options = unheardTracks.some(isUnused) ? unheardTracks : heardTracks;

    const previousArtistId = pageTracks.at(-1)?.artistId ?? position.previousArtistId;
    const nextTrack =
      options.find((track) => isUnused(track) && track.artistId !== previousArtistId) ??
      options.find(isUnused);
    if (!nextTrack) break;
    pageTracks.push(nextTrack);
    usedIds.add(nextTrack.id);
  }
  return pageTracks;
}

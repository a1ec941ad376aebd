import type { FeedPosition } from './cursor.ts';

/** The third card of every five is a new track. */
const slotCycleLength = 5;
const newTrackSlotIndex = 2;

/** Each pool is ordered best first. */
interface Pools<Track> {
  /** The unheard tracks, including those of `newTracks`. */
  rankedTracks: Track[];
  newTracks: Track[];
  /** Used only when no unheard track is left. */
  recycledTracks: Track[];
}

/**
 * Returns up to `limit` different tracks. A slot takes its best option by another artist than the previous
 * card's. If there is none, it at least avoids the previous card's track.
 */
export function fillSlots<Track extends { id: string; artistId: string }>(
  { rankedTracks, newTracks, recycledTracks }: Pools<Track>,
  position: FeedPosition,
  limit: number,
): Track[] {
  const pageTracks: Track[] = [];
  const usedIds = new Set<string>();
  const isUnused = (track: Track): boolean => !usedIds.has(track.id);
  const newTrackSlotOptions = [...newTracks, ...rankedTracks];

  while (pageTracks.length < limit) {
    const isNewTrackSlot = (position.cardIndex + pageTracks.length) % slotCycleLength === newTrackSlotIndex;
    const unheardTracks = isNewTrackSlot ? newTrackSlotOptions : rankedTracks;
    const options = unheardTracks.some(isUnused) ? unheardTracks : recycledTracks;

    const previousArtistId = pageTracks.at(-1)?.artistId ?? position.previousArtistId;
    const previousTrackId = pageTracks.at(-1)?.id ?? position.recentTrackIds.at(-1);
    const nextTrack =
      options.find((track) => isUnused(track) && track.artistId !== previousArtistId) ??
      options.find((track) => isUnused(track) && track.id !== previousTrackId) ??
      options.find(isUnused);
    if (!nextTrack) break;
    pageTracks.push(nextTrack);
    usedIds.add(nextTrack.id);
  }
  return pageTracks;
}

import type { Genre } from '@music-discovery/contract';
import { meanBy } from 'es-toolkit';
import { calculateDotProduct } from '../model/vectors.ts';
import { calculateFeedbackFactor } from '../ranking/scoring.ts';
import type { Signals } from '../ranking/signals.ts';

/** Every artist gets this many impressions within `scheduleHours`, if there are enough listeners. */
const guaranteedImpressionCount = 15;
/** Shorter than the new-track period, so that a track that falls behind has time to catch up. */
const scheduleHours = 70;
/** An artist with this many impressions gets only the slots that no other artist can fill. */
const maxImpressionCount = 50;
/** The number of impressions that halves an artist's priority. */
const halvingImpressionCount = 5;
const followedArtistLift = 10;
const followeeLikeLift = 2;
/** The lift for a viewer whose taste equals that of the track's first likers. */
const maxLikerLift = 2;

export interface NewTrack {
  id: string;
  artistId: string;
  genre: Genre;
  ageHours: number;
  impressionCount: number;
  /** The sum over all of the artist's tracks from the new-track period, which share one quota. */
  artistImpressionCount: number;
  /** The taste directions of the track's first likers. They are loaded for the shortlist only. */
  likerTastes?: Float32Array[];
}

/** A track of a lower tier precedes every track of a higher one, regardless of priority. */
const tiers = { behindSchedule: 0, onSchedule: 1, overQuota: 2 };

function getTier({ ageHours, artistImpressionCount }: NewTrack): number {
  if (artistImpressionCount >= maxImpressionCount) return tiers.overQuota;
  const scheduledCount = Math.floor(guaranteedImpressionCount * Math.min(ageHours / scheduleHours, 1));
  // The first impression is due immediately.
  return artistImpressionCount < Math.max(scheduledCount, 1) ? tiers.behindSchedule : tiers.onSchedule;
}

/** From 0 to `maxLikerLift`, by the similarity of `viewerTaste` to `likerTastes`. 1 without likers. */
function calculateLikerLift({ likerTastes = [] }: NewTrack, viewerTaste: Float32Array): number {
  if (likerTastes.length === 0) return 1;
  const similarities = likerTastes.map((taste) => Math.max(0, calculateDotProduct(taste, viewerTaste)));
  return maxLikerLift * meanBy(similarities, (similarity) => similarity ** 2);
}

/** Estimates how many times more likely the viewer is to like the track than an average user. */
function calculateLift(track: NewTrack, signals: Signals): number {
  return (
    signals.genrePreferences[track.genre].lift *
    (signals.followeeIds.has(track.artistId) ? followedArtistLift : 1) *
    (signals.followeeLikeScores.has(track.id) ? followeeLikeLift : 1) *
    (signals.tasteDirection ? calculateLikerLift(track, signals.tasteDirection) : 1) *
    calculateFeedbackFactor({ artistId: track.artistId, genre: track.genre, modelIndex: null }, signals)
  );
}

function calculatePriority(track: NewTrack, signals: Signals): number {
  return calculateLift(track, signals) / (halvingImpressionCount + track.artistImpressionCount);
}

/**
 * Orders `tracks` for the viewer's new-track slots. Every artist's first track precedes any artist's second.
 */
export function sortNewTracks<Track extends NewTrack>(tracks: Track[], signals: Signals): Track[] {
  const sortedTracks = tracks
    .map((track) => ({ track, tier: getTier(track), priority: calculatePriority(track, signals) }))
    .sort(
      (first, second) =>
        first.tier - second.tier ||
        second.priority - first.priority ||
        first.track.impressionCount - second.track.impressionCount,
    )
    .map(({ track }) => track);

  const rounds: Track[][] = [];
  for (const artistTracks of Map.groupBy(sortedTracks, (track) => track.artistId).values()) {
    artistTracks.forEach((track, roundIndex) => (rounds[roundIndex] ??= []).push(track));
  }
  return rounds.flat();
}

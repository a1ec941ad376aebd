import { expect, test } from 'vitest';
import { chooseReason } from './reasons.ts';
import { calculateSignals } from './signals.ts';

const modelIndex = 7;

/** The viewer likes one track per entry of `similaritiesByTrackId`, with that similarity to the candidate. */
function createSignals(similaritiesByTrackId) {
  const reactions = Object.entries(similaritiesByTrackId).map(([trackId, similarity]) => ({
    kind: 'like',
    trackId,
    genre: 'jazz',
    isVisibleLike: true,
    neighbours: { indexes: Int32Array.of(modelIndex), weights: Float32Array.of(similarity) },
    column: null,
  }));
  return calculateSignals({
    reactions,
    followees: [],
    favouriteGenres: [],
    ownColumn: null,
    meanGenreShares: null,
  });
}

function createCandidate(contributions) {
  return {
    genre: 'jazz',
    isNew: false,
    modelIndex,
    factors: new Float32Array(128),
    contributions: {
      taste: 0,
      similarity: 0.1,
      followeeLikes: 0.1,
      followedArtist: 0.1,
      genre: 0.1,
      ...contributions,
    },
  };
}

test.for([
  { signal: 'similarity', expectedKind: 'liked_track' },
  { signal: 'followeeLikes', expectedKind: 'liked_by_followees' },
  { signal: 'followedArtist', expectedKind: 'followed_artist' },
  { signal: 'genre', expectedKind: 'popular_in_genre' },
])('gives $expectedKind when $signal contributes most', ({ signal, expectedKind }) => {
  const candidate = createCandidate({ [signal]: 0.2 });

  expect(chooseReason(candidate, createSignals({ liked: 1 })).kind).toBe(expectedKind);
});

test('names the liked track that contributes most', () => {
  const signals = createSignals({ first: 0.2, second: 0.5, third: 0.3 });

  expect(chooseReason(createCandidate({ similarity: 1 }), signals)).toEqual({
    kind: 'liked_track',
    trackId: 'second',
  });
});

test('attributes the taste score that no like explains to the followees', () => {
  const candidate = createCandidate({ taste: 0.5, similarity: 0.3, followedArtist: 0 });
  candidate.factors[0] = 1;
  const signals = createSignals({ liked: 1 });
  signals.tasteVector[0] = 1;

  expect(chooseReason(candidate, signals).kind).toBe('liked_by_followees');
});

test('does not give liked_by_followees when no followee likes the track', () => {
  const candidate = createCandidate({ taste: 0.5, similarity: 0, followeeLikes: 0, followedArtist: 0 });

  expect(chooseReason(candidate, createSignals({})).kind).toBe('popular_in_genre');
});

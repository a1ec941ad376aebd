import { expect, test } from 'vitest';
import { rankCandidates } from './scoring.ts';
import { calculateSignals } from './signals.ts';

function createCandidate(overrides) {
  return { artistId: 'other', chartScore: 0, isNew: false, modelIndex: null, factors: null, ...overrides };
}

test('gives the scores of the example in docs/feed.md', () => {
  const signals = calculateSignals({
    favouriteGenres: ['jazz'],
    followees: [{ id: 'ana', followerCount: 1, likedTrackIds: ['likedByAna'], column: null }],
    reactions: [
      { kind: 'skip', trackId: 'skipped', genre: 'rock', neighbours: { indexes: [], weights: [] } },
    ],
    ownColumn: null,
    meanGenreShares: null,
  });
  const candidates = [
    createCandidate({ id: 'popHit', genre: 'pop', chartScore: 1000 }),
    createCandidate({ id: 'jazzHit', genre: 'jazz', chartScore: 10 }),
    createCandidate({ id: 'likedByAna', genre: 'jazz' }),
    createCandidate({ id: 'byAna', genre: 'rock', artistId: 'ana' }),
  ];

  expect(rankCandidates(candidates, signals)).toMatchObject([
    { id: 'likedByAna', score: expect.closeTo(2.04, 2) },
    { id: 'byAna', score: expect.closeTo(1.24, 2) },
    { id: 'jazzHit', score: expect.closeTo(1.005, 3) },
    { id: 'popHit', score: expect.closeTo(0.005, 3) },
  ]);
});

test('starts with the most popular track for a viewer without genres or activity', () => {
  const signals = calculateSignals({
    favouriteGenres: [],
    followees: [],
    reactions: [],
    ownColumn: null,
    meanGenreShares: null,
  });
  const candidates = [
    createCandidate({ id: 'unplayed', genre: 'pop' }),
    createCandidate({ id: 'jazzHit', genre: 'jazz', chartScore: 10 }),
  ];

  expect(rankCandidates(candidates, signals)).toMatchObject([{ id: 'jazzHit' }, { id: 'unplayed' }]);
});

import { buildTrack, createPlaybackHarness } from '../../../test/playback-harness.ts';
import type { DiscoverFeed } from './discover-feed.ts';

const savedFeed = {
  cards: [101, 102, 103].map((trackNumber) => ({
    track: buildTrack(trackNumber),
    reason: { kind: 'new_track' as const },
  })),
  index: 1,
};

function getTrackNumbers(feed: DiscoverFeed) {
  return feed.queue.store.getState().items.map((card) => Number(card.track.id.replace('track-', '')));
}

test('requests pages of 3 cards after the first, following the cursor', async () => {
  const { server, skipCards, startDiscover } = createPlaybackHarness();
  await startDiscover();

  await skipCards(4);

  expect(server.feedQueries).toEqual([{ limit: 6 }, { limit: 3, cursor: '6' }, { limit: 3, cursor: '9' }]);
});

test('queues each track of a small catalogue once', async () => {
  const { feed, startDiscover } = createPlaybackHarness({ catalogueSize: 2 });

  await startDiscover();

  expect(getTrackNumbers(feed)).toEqual([1, 2]);
});

test('saves 20 cards, ending with the 5 prefetched ones', async () => {
  const { feed, skipCards, startDiscover } = createPlaybackHarness();
  const restartedFeed = createPlaybackHarness().feed;
  feed.subscribeToSavedFeed((feedToSave) => restartedFeed.restoreCards(feedToSave));
  await startDiscover();

  await skipCards(30);

  expect(getTrackNumbers(restartedFeed)).toEqual(Array.from({ length: 20 }, (_, index) => 17 + index));
  expect(restartedFeed.queue.getCurrentItem()?.track.id).toBe('track-31');
});

test('replaces only the upcoming cards when it reloads', async () => {
  const { feed } = createPlaybackHarness();
  feed.restoreCards(savedFeed);

  await feed.reloadUpcomingCards();

  expect(getTrackNumbers(feed)).toEqual([101, 102, 1, 2, 3, 4, 5, 6]);
});

test('keeps the saved cards when the reload fails', async () => {
  const { feed, server } = createPlaybackHarness();
  feed.restoreCards(savedFeed);
  server.isReachable = false;

  await feed.reloadUpcomingCards();

  expect(getTrackNumbers(feed)).toEqual([101, 102, 103]);
});

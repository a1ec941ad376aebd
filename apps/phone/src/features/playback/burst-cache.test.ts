import { InMemoryBurstDirectory } from '../../../test/in-memory-burst-directory.ts';
import { buildTrack, getCachedBurstUri } from '../../../test/playback-harness.ts';
import { BurstCache, maxCachedBurstCount } from './burst-cache.ts';

function createCache() {
  const directory = new InMemoryBurstDirectory(async () => new Uint8Array());
  return { directory, cache: new BurstCache(directory) };
}

test('finds its files again after a restart', async () => {
  const { cache, directory } = createCache();
  await cache.prefetch(buildTrack(1));

  const restartedCache = new BurstCache(directory);
  await restartedCache.restore();

  expect(restartedCache.getUri(buildTrack(1))).toBe(getCachedBurstUri(1));
});

test('misses after the artist has moved the Burst', async () => {
  const { cache } = createCache();
  await cache.prefetch(buildTrack(1));

  expect(cache.getUri(buildTrack(1, { burstUrl: 'https://music.example/bursts/5000.m4a' }))).toBeNull();
});

test('evicts the least recently requested file', async () => {
  const { cache } = createCache();
  for (let trackNumber = 1; trackNumber <= maxCachedBurstCount; trackNumber++)
    await cache.prefetch(buildTrack(trackNumber));

  await cache.prefetch(buildTrack(1));
  await cache.prefetch(buildTrack(maxCachedBurstCount + 1));

  expect([cache.getUri(buildTrack(1)), cache.getUri(buildTrack(2))]).toEqual([getCachedBurstUri(1), null]);
});

test('leaves no file when it is cleared during a download', async () => {
  const { cache, directory } = createCache();
  await cache.prefetch(buildTrack(1));

  const download = cache.prefetch(buildTrack(2));
  cache.clear();
  await download;

  expect(directory.files).toEqual([]);
});

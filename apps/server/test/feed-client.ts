import { randomUUID } from 'node:crypto';

export function getIds(rows) {
  return rows.map((row) => row.id);
}

export function getTrackIds(cards) {
  return cards.map((card) => card.track.id);
}

export async function getFeedCards(viewer, query = {}) {
  return (await viewer.client.getFeed({ query })).items;
}

export async function getFeedTrackIds(viewer, query = {}) {
  return getTrackIds(await getFeedCards(viewer, query));
}

export async function reportBursts(viewer, tracks, { skipped = false } = {}) {
  for (const track of tracks) {
    await viewer.client.recordPlay({
      params: { playId: randomUUID() },
      body: { trackId: track.id, kind: 'burst', listenedMs: skipped ? 1000 : 15_000, skipped },
    });
  }
}

/** Follows the cursor for `cardCount` cards, and calls `handlePage` with each page's tracks. */
export async function scrollFeed(viewer, { cardCount, limit = 20, handlePage = undefined }) {
  const cards = [];
  let cursor;
  while (cards.length < cardCount && cursor !== null) {
    const page = await viewer.client.getFeed({ query: { limit, cursor } });
    await handlePage?.(page.items.map((card) => card.track));
    cards.push(...page.items);
    cursor = page.nextCursor;
  }
  return cards.slice(0, cardCount);
}

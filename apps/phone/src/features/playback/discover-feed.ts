import type { FeedCard, Page, PageQuery } from '@music-discovery/contract';
import { PlaybackQueue, prefetchItemCount } from './playback-queue.ts';

/** Pages are small so that a like or a skip changes the feed within a few cards. */
const minPageSize = 3;
const savedCardCount = 20;

export interface DiscoverItem extends FeedCard {
  key: string;
}

export interface SavedFeed {
  cards: FeedCard[];
  index: number;
}

type LoadFeedPage = (query: PageQuery) => Promise<Page<FeedCard>>;

/** The current card, the prefetched ones after it, and as many earlier ones as fit in `savedCardCount`. */
function selectCardsToSave(items: DiscoverItem[], index: number): SavedFeed {
  const endIndex = Math.min(items.length, index + 1 + prefetchItemCount);
  const startIndex = Math.max(0, endIndex - savedCardCount);
  return {
    cards: items.slice(startIndex, endIndex).map(({ track, reason }) => ({ track, reason })),
    index: Math.max(0, Math.min(index, endIndex - 1) - startIndex),
  };
}

/** The endless queue of Discover cards. */
export class DiscoverFeed {
  readonly queue = new PlaybackQueue<DiscoverItem>({
    source: 'discover',
    kind: 'burst',
    loadMoreItems: () => this.#loadMoreItems(),
  });
  readonly #loadFeedPage: LoadFeedPage;
  #cursor: string | undefined;
  #createdItemCount = 0;

  constructor(loadFeedPage: LoadFeedPage) {
    this.#loadFeedPage = loadFeedPage;
  }

  restoreCards({ cards, index }: SavedFeed): void {
    this.queue.setItems(this.#createItems(cards, []), index);
  }

  /** Calls `listener` with the cards to store for the next launch. Returns a function that unsubscribes. */
  subscribeToSavedFeed(listener: (feed: SavedFeed) => void): () => void {
    return this.queue.store.subscribe(({ items, index }, previousState) => {
      if (items !== previousState.items || index !== previousState.index)
        listener(selectCardsToSave(items, index));
    });
  }

  /** Replaces the cards after the current one with a newly ranked page. They are kept if the request fails. */
  async reloadUpcomingCards(): Promise<void> {
    if (!this.queue.getCurrentItem()) return this.queue.refill();

    const cards = await this.#loadCards(prefetchItemCount + 1).catch(() => null);
    if (!cards) return;
    const { items, index } = this.queue.store.getState();
    const retainedItems = items.slice(0, index + 1);
    this.queue.setItems([...retainedItems, ...this.#createItems(cards, retainedItems.slice(-1))], index);
  }

  async #loadMoreItems(): Promise<DiscoverItem[]> {
    const missingCardCount = prefetchItemCount + 1 - this.queue.getUpcomingItems().length;
    const cards = await this.#loadCards(Math.max(minPageSize, missingCardCount));
    // The server recycles a small catalogue indefinitely, so a page can repeat tracks that are still queued.
    const { items, index } = this.queue.store.getState();
    return this.#createItems(cards, items.slice(index));
  }

  async #loadCards(limit: number): Promise<FeedCard[]> {
    const page = await this.#loadFeedPage({ limit, cursor: this.#cursor });
    this.#cursor = page.nextCursor ?? undefined;
    return page.items;
  }

  #createItems(cards: FeedCard[], excludedItems: DiscoverItem[]): DiscoverItem[] {
    const excludedTrackIds = new Set(excludedItems.map((item) => item.track.id));
    return cards
      .filter((card) => !excludedTrackIds.has(card.track.id))
      .map((card) => ({ ...card, key: `card-${this.#createdItemCount++}` }));
  }
}

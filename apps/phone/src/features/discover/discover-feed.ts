import type { FeedCard, Page, PageQuery } from '@music-discovery/contract';
import { PlaybackQueue, prefetchItemCount } from '../playback/playback-queue.ts';

/** Pages are small so that a like or a skip changes the feed within a few cards. */
const minPageSize = 3;
const savedCardCount = 20;

export interface DiscoverCard extends FeedCard {
  key: string;
}

export interface SavedFeed {
  cards: FeedCard[];
  index: number;
}

interface DiscoverFeedDependencies {
  loadFeedPage: (query: PageQuery) => Promise<Page<FeedCard>>;
  saveFeed: (feed: SavedFeed) => void;
}

/** The endless queue of Discover cards. Its last cards are saved for the next launch. */
export class DiscoverFeed {
  readonly queue = new PlaybackQueue<DiscoverCard>({
    source: 'discover',
    kind: 'burst',
    loadMoreItems: () => this.loadMoreCards(),
  });
  private readonly dependencies: DiscoverFeedDependencies;
  private cursor: string | undefined;
  private createdCardCount = 0;

  constructor(dependencies: DiscoverFeedDependencies, savedFeed: SavedFeed | null) {
    this.dependencies = dependencies;
    if (savedFeed) this.queue.setItems(this.createCards(savedFeed.cards, []), savedFeed.index);

    this.queue.store.subscribe(({ items, index }, previousState) => {
      if (items !== previousState.items || index !== previousState.index) this.saveCards(items, index);
    });
  }

  /** Replaces the cards after the current one with a newly ranked page. They stay if it fails. */
  async reloadUpcomingCards(): Promise<void> {
    if (!this.queue.getCurrentItem()) return this.queue.refill();

    const feedCards = await this.loadPage(prefetchItemCount + 1).catch(() => null);
    if (!feedCards) return;
    const { items, index } = this.queue.store.getState();
    const retainedCards = items.slice(0, index + 1);
    this.queue.setItems([...retainedCards, ...this.createCards(feedCards, retainedCards.slice(-1))], index);
  }

  private async loadMoreCards(): Promise<DiscoverCard[]> {
    const missingCardCount = prefetchItemCount + 1 - this.queue.getUpcomingItems().length;
    const feedCards = await this.loadPage(Math.max(minPageSize, missingCardCount));
    // The server recycles a small catalogue without end, and one upcoming card per track is enough.
    return this.createCards(feedCards, this.queue.getUpcomingItems());
  }

  private async loadPage(limit: number): Promise<FeedCard[]> {
    const page = await this.dependencies.loadFeedPage({ limit, cursor: this.cursor });
    this.cursor = page.nextCursor ?? undefined;
    return page.items;
  }

  private createCards(feedCards: FeedCard[], excludedCards: FeedCard[]): DiscoverCard[] {
    const excludedTrackIds = new Set(excludedCards.map((card) => card.track.id));
    return feedCards
      .filter((card) => !excludedTrackIds.has(card.track.id))
      .map((card) => ({ ...card, key: `card-${this.createdCardCount++}` }));
  }

  private saveCards(cards: DiscoverCard[], index: number): void {
    const endIndex = Math.min(cards.length, Math.max(savedCardCount, index + 1 + prefetchItemCount));
    const startIndex = Math.max(0, endIndex - savedCardCount);
    this.dependencies.saveFeed({
      cards: cards.slice(startIndex, endIndex).map(({ track, reason }) => ({ track, reason })),
      index: Math.max(0, Math.min(index, endIndex - 1) - startIndex),
    });
  }
}

import type { PlayKind, Track } from '@music-discovery/contract';
import { createStore, type StoreApi } from 'zustand/vanilla';

/** A queue loads more items while it has fewer than this many after the current one. */
export const prefetchItemCount = 5;

export type QueueSource = 'discover' | 'list';

export interface QueueItem {
  /** Unique within its queue, where a track can appear more than once. */
  key: string;
  track: Track;
}

interface QueueState<Item> {
  items: Item[];
  /** Equals `items.length` while the queue has no current item. */
  index: number;
  /** Starts as 'loading', so that a new queue does not show the empty state. */
  refillStatus: 'idle' | 'loading' | 'failed';
}

interface PlaybackQueueOptions<Item> {
  source: QueueSource;
  kind: PlayKind;
  /** Resolves to the items to append, or to none when there are no more for now. */
  loadMoreItems: () => Promise<Item[]>;
}

/** An ordered list of tracks with a current item, which extends itself ahead of that item. */
export class PlaybackQueue<Item extends QueueItem = QueueItem> {
  readonly source: QueueSource;
  readonly kind: PlayKind;
  readonly #writableStore = createStore<QueueState<Item>>(() => ({
    items: [],
    index: 0,
    refillStatus: 'loading',
  }));
  readonly store: Omit<StoreApi<QueueState<Item>>, 'setState'> = this.#writableStore;
  readonly #loadMoreItems: () => Promise<Item[]>;
  #pendingRefill: Promise<void> | null = null;

  constructor({ source, kind, loadMoreItems }: PlaybackQueueOptions<Item>) {
    this.source = source;
    this.kind = kind;
    this.#loadMoreItems = loadMoreItems;
  }

  getIndex(): number {
    return this.store.getState().index;
  }

  findIndex(itemKey: string): number {
    return this.store.getState().items.findIndex((item) => item.key === itemKey);
  }

  getCurrentItem(): Item | null {
    const { items, index } = this.store.getState();
    return items[index] ?? null;
  }

  getUpcomingItems(): Item[] {
    const { items, index } = this.store.getState();
    return items.slice(index + 1);
  }

  setItems(items: Item[], index: number): void {
    this.#writableStore.setState({ items, index });
  }

  selectIndex(index: number): void {
    this.#writableStore.setState({ index });
    void this.refill();
  }

  replaceTrack(track: Track): void {
    const { items, index } = this.store.getState();
    this.setItems(
      items.map((item) => (item.track.id === track.id ? { ...item, track } : item)),
      index,
    );
  }

  /** If the current item is removed, the next remaining one becomes current. */
  removeTracks(shouldRemove: (track: Track) => boolean): void {
    const { items, index } = this.store.getState();
    const isRetained = (item: Item): boolean => !shouldRemove(item.track);
    if (items.every(isRetained)) return;
    this.setItems(items.filter(isRetained), items.slice(0, index).filter(isRetained).length);
    void this.refill();
  }

  /** Never rejects: a failure is kept in `refillStatus`. Concurrent calls share one request. */
  refill(): Promise<void> {
    if (!this.#needsMoreItems()) return Promise.resolve();
    this.#pendingRefill ??= this.#appendUntilFull();
    return this.#pendingRefill;
  }

  #needsMoreItems(): boolean {
    return this.getUpcomingItems().length < prefetchItemCount;
  }

  async #appendUntilFull(): Promise<void> {
    this.#writableStore.setState({ refillStatus: 'loading' });
    try {
      do {
        const newItems = await this.#loadMoreItems();
        if (newItems.length === 0) break;
        this.#writableStore.setState(({ items }) => ({ items: [...items, ...newItems] }));
      } while (this.#needsMoreItems());
      this.#writableStore.setState({ refillStatus: 'idle' });
    } catch {
      this.#writableStore.setState({ refillStatus: 'failed' });
    } finally {
      this.#pendingRefill = null;
    }
  }
}

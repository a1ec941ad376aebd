import type { Page, PlayKind, Track } from '@music-discovery/contract';
import { PlaybackQueue, type QueueItem } from './playback-queue.ts';

/** The pages of a list that have not been loaded yet. */
interface RemainingPages {
  nextCursor: string | null;
  loadPage: (cursor: string) => Promise<Page<Track>>;
}

interface ListQueueOptions {
  tracks: readonly Track[];
  index: number;
  kind: PlayKind;
  remainingPages?: RemainingPages;
}

/** A queue of `tracks`, starting at `index`, that continues into the list's further pages. */
export function createListQueue({ tracks, index, kind, remainingPages }: ListQueueOptions): PlaybackQueue {
  let cursor = remainingPages?.nextCursor ?? null;
  let itemCount = 0;

  function createItem(track: Track): QueueItem {
    return { key: `item-${itemCount++}`, track };
  }

  async function loadMoreItems(): Promise<QueueItem[]> {
    if (!remainingPages || cursor === null) return [];
    const page = await remainingPages.loadPage(cursor);
    cursor = page.nextCursor;
    return page.items.map(createItem);
  }

  const queue = new PlaybackQueue({ source: 'list', kind, loadMoreItems });
  queue.setItems(tracks.map(createItem), index);
  return queue;
}

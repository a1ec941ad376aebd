import type { Track } from '@music-discovery/contract';
import { createStore } from 'zustand/vanilla';
import { PlayTracker, type PlayEndReason, type PlayTrackerDependencies } from './play-tracker.ts';
import { prefetchItemCount, type PlaybackQueue } from './playback-queue.ts';
import { isActiveStatus, stoppedState, type PlaybackState } from './playback-state.ts';
import { QueuePlayer, type ItemStatus, type QueuePlayerDependencies } from './queue-player.ts';

const maxBurstCountWithoutInput = 40;
const maxConsecutiveErrorCount = 3;
/** Past this position, Previous restarts the current item. */
const restartThresholdMs = 3000;

export interface PlaybackDependencies extends PlayTrackerDependencies, QueuePlayerDependencies {
  /** Resolves to the track with new media URLs, or to null if it is no longer available. */
  refreshTrack: (trackId: string) => Promise<Track | null>;
}

/**
 * Plays one queue at a time. It acts on commands and player events only, because timers and React
 * do not run on a locked Android phone.
 */
export class PlaybackController {
  readonly store = createStore<PlaybackState>(() => stoppedState);
  readonly #dependencies: PlaybackDependencies;
  readonly #player: QueuePlayer;
  #queue: PlaybackQueue | null = null;
  #unsubscribeFromQueue: (() => void) | null = null;
  #playTracker: PlayTracker | null = null;
  #burstCountWithoutInput = 0;
  #consecutiveErrorCount = 0;

  constructor(dependencies: PlaybackDependencies) {
    this.#dependencies = dependencies;
    this.#player = new QueuePlayer(dependencies, {
      onStatus: (status) => this.#handleStatus(status),
      onEnded: () => void this.#advanceOrFinish('completed'),
      onError: () => void this.#recoverFromError(),
    });
  }

  /** Replaces the current queue. An empty queue starts as soon as it has a current item. */
  playQueue(queue: PlaybackQueue, positionMs = 0): void {
    this.stop();
    this.#queue = queue;
    this.#unsubscribeFromQueue = queue.store.subscribe(() => this.#handleQueueChange(queue));
    this.#startCurrentItem(queue, positionMs);
    void queue.refill();
  }

  isCurrentQueue(queue: PlaybackQueue): boolean {
    return this.#queue === queue;
  }

  stop(): void {
    this.#endPlay('stopped');
    this.#unsubscribeFromQueue?.();
    this.#queue = null;
    this.#player.release();
    this.recordInput();
    this.store.setState(stoppedState);
  }

  pause(): void {
    this.#player.pause();
    if (isActiveStatus(this.store.getState().status)) this.store.setState({ status: 'paused' });
  }

  resume(): void {
    this.recordInput();
    this.#playCurrentItem();
  }

  togglePause(): void {
    if (isActiveStatus(this.store.getState().status)) this.pause();
    else this.resume();
  }

  seekTo(positionMs: number): void {
    this.#playTracker?.recordSeek(positionMs);
    this.#player.seekTo(positionMs);
    this.store.setState({ positionMs });
  }

  skipToIndex(index: number): void {
    if (!this.#queue || index === this.#queue.getIndex()) return;
    this.recordInput();
    this.#moveToIndex(index, index > this.#queue.getIndex() ? 'advanced' : 'stopped');
  }

  skipToNext(): void {
    if (this.#queue && this.store.getState().hasNext) this.skipToIndex(this.#queue.getIndex() + 1);
  }

  skipToPrevious(): void {
    const index = this.#queue?.getIndex() ?? 0;
    if (index === 0 || this.store.getState().positionMs > restartThresholdMs) this.seekTo(0);
    else this.skipToIndex(index - 1);
  }

  removeTracks(shouldRemove: (track: Track) => boolean): void {
    this.#queue?.removeTracks(shouldRemove);
  }

  /** Resets the counters that limit playback without user input. */
  recordInput(): void {
    this.#burstCountWithoutInput = 0;
    this.#consecutiveErrorCount = 0;
  }

  #handleQueueChange(queue: PlaybackQueue): void {
    if (queue.getCurrentItem()?.key === this.store.getState().nowPlaying?.key) this.#prepareUpcomingItems();
    else this.#startCurrentItem(queue, 0);
  }

  #startCurrentItem(queue: PlaybackQueue, positionMs: number): void {
    this.#endPlay('stopped');
    const item = queue.getCurrentItem();
    const nowPlaying = item && { key: item.key, track: item.track, source: queue.source, kind: queue.kind };
    this.store.setState({ ...stoppedState, nowPlaying, positionMs });
    if (item) this.#playCurrentItem();
    else this.#player.release();
  }

  #playCurrentItem(): void {
    const item = this.#queue?.getCurrentItem();
    if (!this.#queue || !item) return;

    const { positionMs } = this.store.getState();
    this.#startOrContinuePlay();
    this.store.setState({ status: 'buffering', isPausedForInactivity: false });
    if (!this.#player.playItem(item, this.#queue.kind, positionMs)) this.#failCurrentItem();
    this.#prepareUpcomingItems();
  }

  #prepareUpcomingItems(): void {
    const currentItem = this.#queue?.getCurrentItem();
    if (!this.#queue || !currentItem) return;

    const upcomingItems = this.#queue.getUpcomingItems().slice(0, prefetchItemCount);
    this.store.setState({ hasNext: upcomingItems.length > 0 });
    this.#player.setUpcomingItems(upcomingItems, this.#queue.kind);

    if (this.#queue.kind !== 'burst' || !this.#dependencies.isOnline()) return;
    for (const { track } of [...upcomingItems, currentItem]) {
      void this.#dependencies.burstCache.prefetch(track).then((wasDownloaded) => {
        if (wasDownloaded) this.#prepareUpcomingItems();
      });
    }
  }

  #handleStatus({ itemKey, positionMs, state }: ItemStatus): void {
    const { nowPlaying, status, positionMs: previousPositionMs } = this.store.getState();
    if (itemKey !== nowPlaying?.key) return this.#handlePlayerItemChange(itemKey);

    // A buffering player reports neither a reliable position nor whether it will play afterwards.
    if (state === 'buffering') {
      if (status === 'playing') this.store.setState({ status: 'buffering' });
      return;
    }
    if (state === 'playing' && !isActiveStatus(status)) this.#handleSystemResume();
    if (state === 'playing' && positionMs > previousPositionMs) this.#consecutiveErrorCount = 0;
    this.#playTracker?.recordPosition(positionMs);
    this.store.setState({ status: state, positionMs });
  }

  /** A call ended, or Play was pressed on a headset or the lock screen. */
  #handleSystemResume(): void {
    this.recordInput();
    this.#startOrContinuePlay();
    void this.#queue?.refill();
  }

  /** The player changed its item without a command: the item ended, or a headset or lock-screen button was pressed. */
  #handlePlayerItemChange(itemKey: string): void {
    if (!this.#queue) return;
    const index = this.#queue.findIndex(itemKey);
    // Previous can reach an item that has been removed from the queue since it played.
    if (index === -1) this.#playCurrentItem();
    else if (index > this.#queue.getIndex() && this.#playTracker?.isNearEnd())
      this.#moveToIndex(index, 'completed');
    else this.skipToIndex(index);
  }

  #moveToIndex(index: number, endReason: PlayEndReason): void {
    // The play is reported first, so that it affects the page that `selectIndex` requests.
    this.#endPlay(endReason);
    this.#queue?.selectIndex(index);
    if (endReason !== 'completed' || this.#queue?.source !== 'discover') return;

    this.#burstCountWithoutInput += 1;
    if (this.#burstCountWithoutInput >= maxBurstCountWithoutInput) {
      this.pause();
      this.store.setState({ isPausedForInactivity: true });
    }
  }

  async #advanceOrFinish(endReason: PlayEndReason): Promise<void> {
    const { nowPlaying, hasNext } = this.store.getState();
    this.#endPlay(endReason);
    if (!hasNext) {
      this.store.setState({ status: 'buffering' });
      await this.#queue?.refill();
    }

    const state = this.store.getState();
    if (!this.#queue || state.nowPlaying !== nowPlaying) return;
    if (state.hasNext && (hasNext || isActiveStatus(state.status))) {
      this.#moveToIndex(this.#queue.getIndex() + 1, endReason);
    } else {
      this.#player.rewind();
      this.store.setState({ status: 'paused', positionMs: 0 });
    }
  }

  /** Retries with new URLs after the first error, and advances after further errors. */
  async #recoverFromError(): Promise<void> {
    const { nowPlaying, status } = this.store.getState();
    if (!nowPlaying || !isActiveStatus(status)) return;
    this.#consecutiveErrorCount += 1;
    this.store.setState({ status: 'buffering' });
    if (nowPlaying.kind === 'burst') this.#dependencies.burstCache.evict(nowPlaying.track);

    const track = await this.#dependencies
      .refreshTrack(nowPlaying.track.id)
      .catch(() => 'unreachable' as const);
    const state = this.store.getState();
    if (state.nowPlaying !== nowPlaying || state.status !== 'buffering') return;

    if (track === 'unreachable') return this.#failCurrentItem();
    if (track === null) return this.removeTracks(({ id }) => id === nowPlaying.track.id);
    this.#queue?.replaceTrack(track);
    if (this.#consecutiveErrorCount <= 1) return this.#playCurrentItem();
    if (state.hasNext && this.#consecutiveErrorCount <= maxConsecutiveErrorCount)
      return this.#advanceOrFinish('stopped');
    this.#failCurrentItem();
  }

  #failCurrentItem(): void {
    this.#endPlay('stopped');
    this.store.setState({ status: 'failed' });
  }

  #startOrContinuePlay(): void {
    const { nowPlaying, positionMs } = this.store.getState();
    if (!nowPlaying) return;
    this.#playTracker ??= new PlayTracker(this.#dependencies, nowPlaying.track, nowPlaying.kind);
    this.#playTracker.recordSeek(positionMs);
  }

  #endPlay(reason: PlayEndReason): void {
    this.#playTracker?.endPlay(reason);
    this.#playTracker = null;
  }
}

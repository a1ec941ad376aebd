import type { PlayKind, Track } from '@music-discovery/contract';
import type { AudioPlayer, PlayerState, Playlist, PlaylistEvent } from './audio-player.ts';
import type { BurstCache } from './burst-cache.ts';
import type { QueueItem } from './playback-queue.ts';

/** The playlist holds this many items after the current one, so that two quick presses of Next work. */
const lookaheadItemCount = 2;
/** Played sources cannot be removed from a playlist, so a skip past this index starts a new one. */
const maxPlaylistIndex = 50;

export interface QueuePlayerDependencies {
  audioPlayer: Pick<AudioPlayer, 'createPlaylist'>;
  burstCache: BurstCache;
  isOnline: () => boolean;
}

export interface ItemStatus {
  itemKey: string;
  positionMs: number;
  state: PlayerState;
}

interface QueuePlayerListener {
  onStatus: (status: ItemStatus) => void;
  onEnded: () => void;
  onError: () => void;
}

interface PlaylistSource {
  itemKey: string;
  uri: string;
}

/** Mirrors the current and next queue items into the system's playlist and onto the lock screen. */
export class QueuePlayer {
  readonly #dependencies: QueuePlayerDependencies;
  readonly #listener: QueuePlayerListener;
  #playlist: Playlist | null = null;
  /**
   * Stays open, paused, until `playlist` plays. Releasing it earlier would end Android's foreground
   * service, which cannot be started again in the background.
   */
  #replacedPlaylist: Playlist | null = null;
  #sources: PlaylistSource[] = [];
  #index = 0;
  /** A failed playlist stays on the lock screen, whose Play can restart it. `playItem` replaces it. */
  #hasFailed = false;

  constructor(dependencies: QueuePlayerDependencies, listener: QueuePlayerListener) {
    this.#dependencies = dependencies;
    this.#listener = listener;
  }

  /**
   * Plays `item` from `positionMs`, or resumes it if the playlist is already there.
   * Releases the playlist and returns false when the audio is neither cached nor reachable.
   */
  playItem({ key, track }: QueueItem, kind: PlayKind, positionMs: number): boolean {
    if (this.#hasFailed || this.#sources[this.#index]?.itemKey !== key) {
      const uri = this.#resolveUri(track, kind);
      if (uri === null) {
        this.release();
        return false;
      }
      this.#moveToSource({ itemKey: key, uri });
      if (positionMs > 0) this.seekTo(positionMs);
    }
    this.#playlist?.play();
    this.#playlist?.showOnLockScreen({
      title: track.title,
      artist: track.artist.displayName,
      artworkUrl: track.coverUrl,
    });
    return true;
  }

  /** Sets the sources after the current one. A source whose Burst has been downloaded since is replaced. */
  setUpcomingItems(items: QueueItem[], kind: PlayKind): void {
    if (this.#sources.length === 0) return;

    let index = this.#index + 1;
    for (const { key, track } of items.slice(0, lookaheadItemCount)) {
      const uri = this.#resolveUri(track, kind);
      if (uri === null) break;
      const source = { itemKey: key, uri };
      if (this.#findIndex(source) !== index) {
        this.#truncateSources(index);
        this.#sources.push(source);
        this.#playlist?.append(uri);
      }
      index += 1;
    }
    this.#truncateSources(index);
  }

  pause(): void {
    this.#playlist?.pause();
  }

  seekTo(positionMs: number): void {
    this.#playlist?.seekTo(positionMs);
  }

  /** Pauses at the start of the item that has ended, so that the lock screen's Play still works. */
  rewind(): void {
    this.pause();
    this.#playlist?.skipTo(this.#index);
  }

  release(): void {
    this.#releaseReplacedPlaylist();
    this.#playlist?.release();
    this.#playlist = null;
    this.#sources = [];
  }

  #resolveUri(track: Track, kind: PlayKind): string | null {
    const { burstCache, isOnline } = this.#dependencies;
    if (kind === 'full') return isOnline() ? track.audioUrl : null;
    return burstCache.getUri(track) ?? (isOnline() ? track.burstUrl : null);
  }

  #findIndex({ itemKey, uri }: PlaylistSource): number {
    return this.#sources.findIndex((source) => source.itemKey === itemKey && source.uri === uri);
  }

  #moveToSource(source: PlaylistSource): void {
    const index = this.#findIndex(source);
    if (!this.#hasFailed && index >= 0 && index <= maxPlaylistIndex) {
      this.#index = index;
      this.#playlist?.skipTo(index);
    } else {
      this.#replacePlaylist(source);
    }
  }

  #replacePlaylist(source: PlaylistSource): void {
    this.pause();
    this.#releaseReplacedPlaylist();
    this.#replacedPlaylist = this.#playlist;

    const playlist = this.#dependencies.audioPlayer.createPlaylist(source.uri, (event) => {
      if (playlist === this.#playlist) this.#handleEvent(event);
    });
    this.#playlist = playlist;
    this.#sources = [source];
    this.#index = 0;
    this.#hasFailed = false;
  }

  #releaseReplacedPlaylist(): void {
    this.#replacedPlaylist?.release();
    this.#replacedPlaylist = null;
  }

  #truncateSources(sourceCount: number): void {
    if (this.#sources.length <= sourceCount) return;
    this.#sources = this.#sources.slice(0, sourceCount);
    this.#playlist?.truncate(sourceCount);
  }

  #handleEvent(event: PlaylistEvent): void {
    const source = this.#sources[event.type === 'status' ? event.index : this.#index];
    if (!source) return;

    switch (event.type) {
      case 'status':
        if (this.#hasFailed && event.state !== 'playing') return;
        this.#hasFailed = false;
        this.#index = event.index;
        if (event.state === 'playing' && event.positionMs > 0) this.#releaseReplacedPlaylist();
        return this.#listener.onStatus({
          itemKey: source.itemKey,
          positionMs: event.positionMs,
          state: event.state,
        });
      case 'ended':
        return this.#listener.onEnded();
      case 'error':
        this.pause();
        if (this.#hasFailed) return;
        this.#hasFailed = true;
        return this.#listener.onError();
    }
  }
}

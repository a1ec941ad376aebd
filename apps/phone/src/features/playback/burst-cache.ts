import type { Track } from '@music-discovery/contract';
import { createStore } from 'zustand/vanilla';

/** About 15 MB: the 20 cards that are kept for offline use, and the Bursts heard before them. */
export const maxCachedBurstCount = 60;

export interface BurstFile {
  name: string;
  uri: string;
}

/** One user's directory of downloaded Bursts. */
export interface BurstDirectory {
  /** Oldest first. */
  listFiles(): Promise<BurstFile[]>;
  /** Leaves no file called `name` when it rejects. */
  downloadFile(url: string, name: string): Promise<BurstFile>;
  deleteFile(name: string): void;
}

type BurstSource = Pick<Track, 'id' | 'burstUrl'>;

/** The last segment of `burstUrl` changes with the Burst's content, and has the extension that iOS needs. */
function getFileName({ id, burstUrl }: BurstSource): string {
  return `${id}-${burstUrl?.split('/').at(-1)}`;
}

/** Keeps the most recently requested Bursts as local files. */
export class BurstCache {
  /** `files` is ordered from least to most recently requested. */
  readonly store = createStore<{ files: BurstFile[] }>(() => ({ files: [] }));
  readonly #directory: BurstDirectory;
  readonly #downloadingNames = new Set<string>();

  constructor(directory: BurstDirectory) {
    this.#directory = directory;
  }

  async restore(): Promise<void> {
    this.store.setState({ files: await this.#directory.listFiles() });
  }

  getUri(track: BurstSource): string | null {
    return this.#findFile(track)?.uri ?? null;
  }

  /** Resolves to true if it downloaded a file. A failed download is tried again by the next call. */
  async prefetch(track: BurstSource): Promise<boolean> {
    const name = getFileName(track);
    const cachedFile = this.#findFile(track);
    if (cachedFile) this.#addAsMostRecent(cachedFile);
    if (cachedFile || track.burstUrl === null || this.#downloadingNames.has(name)) return false;

    this.#downloadingNames.add(name);
    const file = await this.#directory.downloadFile(track.burstUrl, name).catch(() => null);
    const wasCleared = !this.#downloadingNames.delete(name);
    if (!file) return false;
    if (wasCleared) this.#directory.deleteFile(name);
    else this.#addAsMostRecent(file);
    return !wasCleared;
  }

  evict(track: BurstSource): void {
    const name = getFileName(track);
    this.#retainFiles(this.store.getState().files.filter((file) => file.name !== name));
  }

  clear(): void {
    this.#downloadingNames.clear();
    this.#retainFiles([]);
  }

  #findFile(track: BurstSource): BurstFile | undefined {
    const name = getFileName(track);
    return this.store.getState().files.find((file) => file.name === name);
  }

  #addAsMostRecent(file: BurstFile): void {
    const otherFiles = this.store.getState().files.filter(({ name }) => name !== file.name);
    this.#retainFiles([...otherFiles, file].slice(-maxCachedBurstCount));
  }

  #retainFiles(files: BurstFile[]): void {
    const retainedNames = new Set(files.map((file) => file.name));
    for (const { name } of this.store.getState().files) {
      if (!retainedNames.has(name)) this.#directory.deleteFile(name);
    }
    this.store.setState({ files });
  }
}

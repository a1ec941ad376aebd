import type { BurstDirectory, BurstFile } from '../src/features/playback/burst-cache.ts';

export class InMemoryBurstDirectory implements BurstDirectory {
  files: (BurstFile & { url: string })[] = [];
  private readonly downloadBytes: (url: string) => Promise<Uint8Array>;

  constructor(downloadBytes: (url: string) => Promise<Uint8Array>) {
    this.downloadBytes = downloadBytes;
  }

  async listFiles() {
    return this.files;
  }

  async downloadFile(url: string, name: string) {
    await this.downloadBytes(url);
    const file = { name, uri: `file:///bursts/${name}`, url };
    this.files = [...this.files, file];
    return file;
  }

  deleteFile(name: string) {
    this.files = this.files.filter((file) => file.name !== name);
  }
}

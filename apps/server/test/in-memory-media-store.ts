import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import type { ByteRange, MediaStore } from '../src/features/media/media-store.ts';

export class InMemoryMediaStore implements MediaStore {
  readonly files = new Map<string, Buffer>();

  async writeFile(key: string, content: Readable) {
    this.files.set(key, await buffer(content));
  }

  async readFile(key: string, range?: ByteRange) {
    const bytes = this.files.get(key);
    if (!bytes) throw new Error(`No file has the key ${key}`);
    return Readable.from(range ? bytes.subarray(range.start, range.end + 1) : bytes);
  }

  async getSizeBytes(key: string) {
    return this.files.get(key)?.length ?? null;
  }

  async deleteDirectory(directoryKey: string) {
    for (const key of this.files.keys()) {
      if (key.startsWith(`${directoryKey}/`)) this.files.delete(key);
    }
  }
}

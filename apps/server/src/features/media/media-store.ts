import { ApiError } from '@music-discovery/contract';
import type { Readable } from 'node:stream';

/** Both offsets are inclusive, as in an HTTP `Range` header. */
export interface ByteRange {
  start: number;
  end: number;
}

/** File storage. A key is a relative path that the server builds from ids, never from a user's text. */
export interface MediaStore {
  /** Atomic: if `content` fails, the key keeps its earlier file or stays absent. */
  writeFile: (key: string, content: Readable) => Promise<void>;
  /** Rejects if the file does not exist. */
  readFile: (key: string, range?: ByteRange) => Promise<Readable>;
  /** Null if the file does not exist. */
  getSizeBytes: (key: string) => Promise<number | null>;
  /** Deletes every file whose key starts with `${directoryKey}/`. */
  deleteDirectory: (directoryKey: string) => Promise<void>;
}

/** Converts a store failure to a 503. An `ApiError` comes from the `content` stream, and is rethrown. */
export function throwStoreError(error: unknown): never {
  if (error instanceof ApiError) throw error;
  throw new ApiError('service_unavailable', 'The media store is unavailable', { cause: error });
}

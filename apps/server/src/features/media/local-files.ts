import { createWriteStream } from 'node:fs';
import { open } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import type { MediaStore } from './media-store.ts';

// ffmpeg seeks in its input and in an MP4 output, so jobs work on local copies.

/** Lets the next chunks be read while one is written. */
const writeBufferBytes = 2 ** 20;

export async function copyFromMediaStore(
  mediaStore: MediaStore,
  key: string,
  filePath: string,
): Promise<void> {
  await pipeline(
    await mediaStore.readFile(key),
    createWriteStream(filePath, { highWaterMark: writeBufferBytes }),
  );
}

export async function copyToMediaStore(mediaStore: MediaStore, filePath: string, key: string): Promise<void> {
  const content = (await open(filePath)).createReadStream();
  try {
    await mediaStore.writeFile(key, content);
  } finally {
    // A store that fails before it reads `content` would leave the file open.
    content.destroy();
  }
}

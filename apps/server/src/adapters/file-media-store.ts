import { millisecondsInHour } from 'date-fns/constants';
import { randomUUID } from 'node:crypto';
import type { Stats } from 'node:fs';
import { mkdir, open, readdir, rename, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { MediaStore } from '../features/media/media-store.ts';

/** Far longer than a running write can be idle. */
const maxPartialFileAgeMs = millisecondsInHour;

async function findFileStats(filePath: string): Promise<Stats | undefined> {
  try {
    return await stat(filePath);
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'ENOENT') return undefined;
    throw error;
  }
}

/** Deletes the files of processes that were killed during a write. */
async function deleteOutdatedFiles(partialDirectory: string): Promise<void> {
  for (const fileName of await readdir(partialDirectory)) {
    const filePath = path.join(partialDirectory, fileName);
    const stats = await findFileStats(filePath);
    if (stats && Date.now() - stats.mtimeMs > maxPartialFileAgeMs) await rm(filePath, { force: true });
  }
}

export function createFileMediaStore(mediaDirectory: string): MediaStore {
  const partialDirectory = path.join(mediaDirectory, 'partial');

  return {
    async writeFile(key, content) {
      await mkdir(partialDirectory, { recursive: true });
      await deleteOutdatedFiles(partialDirectory);

      const filePath = path.join(mediaDirectory, key);
      const partialPath = path.join(partialDirectory, randomUUID());
      try {
        await writeFile(partialPath, content, { flush: true });
        await mkdir(path.dirname(filePath), { recursive: true });
        await rename(partialPath, filePath);
      } finally {
        await rm(partialPath, { force: true });
      }

      // On a journaling file system, this makes the rename survive a power failure.
      await using file = await open(filePath, 'r+');
      await file.sync();
    },

    async readFile(key, range) {
      const file = await open(path.join(mediaDirectory, key));
      return file.createReadStream(range);
    },

    async getSizeBytes(key) {
      const stats = await findFileStats(path.join(mediaDirectory, key));
      return stats?.size ?? null;
    },

    async deleteDirectory(directoryKey) {
      await rm(path.join(mediaDirectory, directoryKey), { recursive: true, force: true });
    },
  };
}

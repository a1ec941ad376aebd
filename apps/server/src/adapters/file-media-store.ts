import { randomUUID } from 'node:crypto';
import { mkdir, open, rename, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { MediaStore } from '../features/media/media-store.ts';

export function createFileMediaStore(mediaDirectory: string): MediaStore {
  return {
    async writeFile(key, content) {
      const filePath = path.join(mediaDirectory, key);
      const temporaryPath = `${filePath}.${randomUUID()}.tmp`;
      await mkdir(path.dirname(filePath), { recursive: true });
      try {
        await writeFile(temporaryPath, content, { flush: true });
        await rename(temporaryPath, filePath);
      } finally {
        await rm(temporaryPath, { force: true });
      }
    },

    async readFile(key, range) {
      const file = await open(path.join(mediaDirectory, key));
      return file.createReadStream(range);
    },

    async getSizeBytes(key) {
      try {
        return (await stat(path.join(mediaDirectory, key))).size;
      } catch (error) {
        if ((error as NodeJS.ErrnoException).code === 'ENOENT') return null;
        throw error;
      }
    },

    async deleteDirectory(directoryKey) {
      await rm(path.join(mediaDirectory, directoryKey), { recursive: true, force: true });
    },
  };
}

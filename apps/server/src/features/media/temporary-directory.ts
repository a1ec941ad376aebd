import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

const directoryPrefix = 'music-discovery-job-';

/** Runs `useDirectory` with a new directory, and deletes it afterwards. */
export async function runInTemporaryDirectory<Result>(
  useDirectory: (directoryPath: string) => Promise<Result>,
): Promise<Result> {
  const directoryPath = await mkdtemp(path.join(tmpdir(), directoryPrefix));
  try {
    return await useDirectory(directoryPath);
  } finally {
    await rm(directoryPath, { recursive: true, force: true });
  }
}

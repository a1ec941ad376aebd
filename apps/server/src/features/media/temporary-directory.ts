import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { hostname, tmpdir } from 'node:os';
import path from 'node:path';

/** Containers can share a temporary directory, and a process id is unique only on its host. */
const directoryPrefix = `music-discovery-job-${hostname()}@`;

/** Runs `useDirectory` with a new directory, and deletes it afterwards. */
export async function runInTemporaryDirectory<Result>(
  useDirectory: (directoryPath: string) => Promise<Result>,
): Promise<Result> {
  const directoryPath = await mkdtemp(path.join(tmpdir(), `${directoryPrefix}${process.pid}-`));
  try {
    return await useDirectory(directoryPath);
  } finally {
    await rm(directoryPath, { recursive: true, force: true });
  }
}

function isProcessRunning(processId: number): boolean {
  try {
    // Signal 0 only tests whether the process exists.
    return process.kill(processId, 0);
  } catch (error) {
    return (error as NodeJS.ErrnoException).code !== 'ESRCH';
  }
}

/** Deletes the directories of killed workers and of this process. Call it only at start-up and shutdown. */
export async function deleteOrphanedDirectories(): Promise<void> {
  const directoryNames = (await readdir(tmpdir())).filter((name) => name.startsWith(directoryPrefix));
  for (const directoryName of directoryNames) {
    const processId = Number.parseInt(directoryName.slice(directoryPrefix.length));
    // A restarted container has the process id of its predecessor.
    if (processId === process.pid || !isProcessRunning(processId)) {
      await rm(path.join(tmpdir(), directoryName), { recursive: true, force: true });
    }
  }
}

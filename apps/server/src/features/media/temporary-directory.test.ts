import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { expect, test } from 'vitest';
import { deleteOrphanedDirectories, runInTemporaryDirectory } from './temporary-directory.ts';

/** Starts a process that stays inside `runInTemporaryDirectory` until its standard input ends. */
async function startJobProcess() {
  const script = `
    import { runInTemporaryDirectory } from './temporary-directory.ts';
    await runInTemporaryDirectory((directoryPath) => {
      process.stdout.write(directoryPath);
      return process.stdin.toArray();
    });`;
  const child = spawn(process.execPath, ['--input-type=module', '--eval', script], {
    cwd: import.meta.dirname,
  });
  const [output] = await once(child.stdout, 'data');
  return { child, directoryPath: output.toString() };
}

test('deletes the directory when the job throws', async () => {
  const error = await runInTemporaryDirectory((directoryPath) =>
    Promise.reject(new Error(directoryPath)),
  ).catch((reason) => reason);

  expect(existsSync(error.message)).toBe(false);
});

test('deletes the directory of a killed process, and not that of a running one', async () => {
  const [killedJob, runningJob] = await Promise.all([startJobProcess(), startJobProcess()]);
  killedJob.child.kill('SIGKILL');
  await once(killedJob.child, 'exit');

  await deleteOrphanedDirectories();

  const remainingPaths = [killedJob.directoryPath, runningJob.directoryPath].filter(existsSync);
  runningJob.child.stdin.end();
  expect(remainingPaths).toEqual([runningJob.directoryPath]);
});

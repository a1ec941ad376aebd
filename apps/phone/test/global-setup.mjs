import { fork } from 'node:child_process';
import path from 'node:path';
import process from 'node:process';

function startServerProcess() {
  const serverProcess = fork(path.join(import.meta.dirname, 'server/main.mts'));
  return new Promise((resolve, reject) => {
    serverProcess.once('message', (baseUrl) => resolve({ serverProcess, baseUrl }));
    serverProcess.once('exit', (exitCode) =>
      reject(new Error(`The test server exited with code ${exitCode}`)),
    );
  });
}

/** Starts one real server, with its own database, for each Jest worker. */
export default async function startServers({ maxWorkers }) {
  globalThis.testServers = await Promise.all(Array.from({ length: maxWorkers }, startServerProcess));
  process.env.TEST_SERVER_URLS = globalThis.testServers.map(({ baseUrl }) => baseUrl).join(',');
}

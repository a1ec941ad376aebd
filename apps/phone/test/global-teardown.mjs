import { once } from 'node:events';

export default async function stopServers() {
  for (const { serverProcess } of globalThis.testServers) {
    serverProcess.disconnect();
    await once(serverProcess, 'exit');
  }
}

import type { BurstDirectory, BurstFile } from '../../apps/phone/src/features/playback/burst-cache.ts';

/** Keeps Bursts in the browser's Cache Storage and plays them from object URLs. */
export function openBrowserBurstDirectory(userId: string): BurstDirectory {
  const openCache = (): Promise<Cache> => caches.open(`bursts-${userId}`);
  const objectUrls = new Map<string, string>();

  async function readFile(name: string): Promise<BurstFile> {
    const response = await (await openCache()).match(`/${name}`);
    if (!response) throw new Error(`No cached Burst is named ${name}`);
    const uri = URL.createObjectURL(await response.blob());
    objectUrls.set(name, uri);
    return { name, uri };
  }

  async function listFiles(): Promise<BurstFile[]> {
    const requests = await (await openCache()).keys();
    return Promise.all(requests.map((request) => readFile(new URL(request.url).pathname.slice(1))));
  }

  async function downloadFile(url: string, name: string): Promise<BurstFile> {
    const response = await fetch(url);
    if (!response.ok) throw new Error(`GET ${url} returned status ${response.status}`);
    await (await openCache()).put(`/${name}`, response);
    return readFile(name);
  }

  function deleteFile(name: string): void {
    URL.revokeObjectURL(objectUrls.get(name) ?? '');
    objectUrls.delete(name);
    void openCache().then((cache) => cache.delete(`/${name}`));
  }

  return { listFiles, downloadFile, deleteFile };
}

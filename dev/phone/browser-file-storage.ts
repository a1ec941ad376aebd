import type { FileStorage } from '../../apps/phone/src/features/files/file-storage.ts';

const cacheName = 'documents';

/** Keeps files in the browser's Cache Storage, which survives a reload. */
export const browserFileStorage: FileStorage = {
  async saveFile(sourceUri, relativePath) {
    const cache = await caches.open(cacheName);
    await cache.put(`/${relativePath}`, await fetch(sourceUri));
  },

  async getFileUri(relativePath) {
    const response = await caches.match(`/${relativePath}`, { cacheName });
    return response ? URL.createObjectURL(await response.blob()) : null;
  },

  async deleteFile(relativePath) {
    const cache = await caches.open(cacheName);
    await cache.delete(`/${relativePath}`);
  },

  async sendFile(fileUri, url, { onProgress, signal }) {
    const content = await (await fetch(fileUri)).blob();
    // `fetch` reports no upload progress.
    return new Promise((resolve, reject) => {
      const request = new XMLHttpRequest();
      request.upload.onprogress = ({ loaded, total }) => onProgress?.(loaded / total);
      request.onloadend = () => {
        if (request.status === 0) reject(new Error(`The PUT of ${fileUri} failed or was aborted`));
        else resolve({ status: request.status, body: request.responseText });
      };
      signal.addEventListener('abort', () => request.abort());
      request.open('PUT', url);
      request.send(content);
    });
  },
};

import { File, Paths } from 'expo-file-system';
import type { FileStorage } from '../features/files/file-storage.ts';

export const deviceFileStorage: FileStorage = {
  async saveFile(sourceUri, relativePath) {
    const file = new File(Paths.document, relativePath);
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    await new File(sourceUri).copy(file, { overwrite: true });
  },

  getFileUri(relativePath) {
    const file = new File(Paths.document, relativePath);
    return Promise.resolve(file.exists ? file.uri : null);
  },

  deleteFile(relativePath) {
    const file = new File(Paths.document, relativePath);
    if (file.exists) file.delete();
    return Promise.resolve();
  },

  sendFile(fileUri, url, { onProgress, signal }) {
    return new File(fileUri).upload(url, {
      httpMethod: 'PUT',
      onProgress: ({ bytesSent, totalBytes }) => onProgress?.(bytesSent / Math.max(totalBytes, 1)),
      signal,
    });
  },
};

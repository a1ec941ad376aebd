import { Directory, File, Paths } from 'expo-file-system';
import type { BurstDirectory, BurstFile } from '../features/playback/burst-cache.ts';

const formatVersion = 1;
const partialFileSuffix = '.partial';

export function openExpoBurstDirectory(userId: string): BurstDirectory {
  const directory = new Directory(Paths.cache, `bursts-v${formatVersion}`, userId);

  function listFiles(): Promise<BurstFile[]> {
    const completeFiles: File[] = [];
    for (const entry of directory.exists ? directory.list() : []) {
      if (entry instanceof File && !entry.name.endsWith(partialFileSuffix)) completeFiles.push(entry);
      else entry.delete();
    }
    completeFiles.sort((first, second) => (first.lastModified ?? 0) - (second.lastModified ?? 0));
    return Promise.resolve(completeFiles.map(({ name, uri }) => ({ name, uri })));
  }

  async function downloadFile(url: string, name: string): Promise<BurstFile> {
    // The system can purge the cache directory at any time.
    directory.create({ intermediates: true, idempotent: true });
    // Android writes directly to the destination, and leaves a partial file after a failure.
    const partialName = name + partialFileSuffix;
    const file = new File(directory, name);
    try {
      const partialFile = await File.downloadFileAsync(url, new File(directory, partialName), {
        idempotent: true,
      });
      await partialFile.move(file, { overwrite: true });
    } finally {
      deleteFile(partialName);
    }
    return { name, uri: file.uri };
  }

  function deleteFile(name: string): void {
    const file = new File(directory, name);
    if (file.exists) file.delete();
  }

  return { listFiles, downloadFile, deleteFile };
}

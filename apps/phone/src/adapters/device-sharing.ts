import { setStringAsync } from 'expo-clipboard';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { sanitizeFileName } from '../features/sharing/sanitize-file-name.ts';
import type { Sharing } from '../features/sharing/sharing.ts';

export const deviceSharing: Sharing = {
  async downloadFile({ url, fileName, signal }) {
    // An Android app can still read a shared file after the sheet closes, so only the next download deletes it.
    const directory = new Directory(Paths.cache, 'shared-file');
    if (directory.exists) directory.delete();
    directory.create();
    const file = await File.downloadFileAsync(url, new File(directory, sanitizeFileName(fileName)), {
      signal,
    });
    return { uri: file.uri, fileName: file.name };
  },

  shareFile: (file) => shareAsync(file.uri),

  async shareLink(url) {
    // Android ignores the `url` field.
    await Share.share({ message: url });
  },

  async copyText(text) {
    await setStringAsync(text);
  },
};

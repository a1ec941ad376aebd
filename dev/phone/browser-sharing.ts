import { deviceSharing } from '../../apps/phone/src/adapters/device-sharing.ts';
import type { Sharing } from '../../apps/phone/src/features/sharing/sharing.ts';

/** Most desktop browsers have no share sheet, so a file is saved and a link opens in a new tab. */
export const browserSharing: Sharing = {
  async downloadFile({ url, fileName, signal }) {
    const response = await fetch(url, { signal });
    if (!response.ok) throw new Error(`GET ${url} returned ${response.status}`);
    return { uri: URL.createObjectURL(await response.blob()), fileName };
  },

  shareFile({ uri, fileName }) {
    const link = document.createElement('a');
    link.href = uri;
    link.download = fileName;
    link.click();
    return Promise.resolve();
  },

  shareLink(url) {
    window.open(url);
    return Promise.resolve();
  },

  copyText: deviceSharing.copyText,
};

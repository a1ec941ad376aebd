import type { Sharing } from '../src/features/sharing/sharing.ts';

/** Downloads from the test server, and records the values passed to the share sheet and the clipboard. */
export class FakeSharing implements Sharing {
  /** Each is `{ uri, fileName, bytes }`. */
  readonly sharedFiles = [];
  readonly sharedLinks: string[] = [];
  readonly copiedTexts: string[] = [];
  readonly #downloadBytes;

  constructor(downloadBytes) {
    this.#downloadBytes = downloadBytes;
  }

  async downloadFile({ url, fileName }) {
    return { uri: `file:///cache/${fileName}`, fileName, bytes: Buffer.from(await this.#downloadBytes(url)) };
  }

  async shareFile(file) {
    this.sharedFiles.push(file);
  }

  async shareLink(url: string) {
    this.sharedLinks.push(url);
  }

  async copyText(text: string) {
    this.copiedTexts.push(text);
  }
}

import type { Sharing } from '../src/features/sharing/sharing.ts';

/** Downloads for real, and records what reaches the system share sheet and the clipboard. */
export class FakeSharing implements Sharing {
  /** Each is `{ uri, fileName, bytes }`. */
  readonly sharedFiles = [];
  readonly sharedLinks: string[] = [];
  readonly copiedTexts: string[] = [];
  readonly #fetch;

  constructor(fetch) {
    this.#fetch = fetch;
  }

  async downloadFile({ url, fileName }) {
    const response = await this.#fetch(url, { method: 'GET' });
    if (!response.ok) throw new Error(`GET ${url} returned ${response.status}`);
    return { uri: `file:///cache/${fileName}`, fileName, bytes: Buffer.from(await response.arrayBuffer()) };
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

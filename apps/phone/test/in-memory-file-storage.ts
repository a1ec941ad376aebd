const documentsUri = 'file:///documents/';

export class InMemoryFileStorage {
  /** Bytes by URI. */
  files = new Map();
  #fetch;

  constructor(fetch) {
    this.#fetch = fetch;
  }

  async saveFile(sourceUri, relativePath) {
    this.files.set(documentsUri + relativePath, this.#readFile(sourceUri));
  }

  async getFileUri(relativePath) {
    return this.files.has(documentsUri + relativePath) ? documentsUri + relativePath : null;
  }

  async deleteFile(relativePath) {
    this.files.delete(documentsUri + relativePath);
  }

  async sendFile(fileUri, url, { onProgress }) {
    const response = await this.#fetch(url, { method: 'PUT', body: this.#readFile(fileUri) });
    onProgress?.(1);
    return { status: response.status, body: await response.text() };
  }

  #readFile(uri) {
    if (!this.files.has(uri)) throw new Error(`No file has the URI ${uri}`);
    return this.files.get(uri);
  }
}

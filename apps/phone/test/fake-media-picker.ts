export class FakeMediaPicker {
  audioResult = { status: 'cancelled' };
  imageResult = { status: 'cancelled' };
  #fileStorage;

  constructor(fileStorage) {
    this.#fileStorage = fileStorage;
  }

  pickAudio = async () => this.audioResult;
  pickImage = async () => this.imageResult;

  setAudio(fileName, bytes) {
    this.audioResult = { status: 'picked', file: this.#createFile(fileName, bytes) };
  }

  setImage(bytes, sizePx) {
    this.imageResult = { status: 'picked', file: { ...this.#createFile('image.jpg', bytes), sizePx } };
  }

  #createFile(fileName, bytes) {
    const uri = `file:///cache/${fileName}`;
    this.#fileStorage.files.set(uri, bytes);
    return { uri, fileName, sizeBytes: bytes.length };
  }
}

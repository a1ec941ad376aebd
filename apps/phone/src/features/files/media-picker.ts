export interface LocalFile {
  uri: string;
  fileName: string;
  sizeBytes: number;
}

export interface SquareImage extends LocalFile {
  sizePx: number;
}

export type PickResult<File> =
  { status: 'picked'; file: File } | { status: 'cancelled' } | { status: 'denied' };

/** A picked file is a copy that the system can purge. `FileStorage.saveFile` keeps it. */
export interface MediaPicker {
  pickAudio: () => Promise<PickResult<LocalFile>>;
  /** The photo is cropped to a square and encoded as JPEG. */
  pickImage: () => Promise<PickResult<SquareImage>>;
}

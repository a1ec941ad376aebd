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

/** The `uri` of a picked file is temporary. `FileStorage.saveFile` keeps a copy. */
export interface MediaPicker {
  pickAudio: () => Promise<PickResult<LocalFile>>;
  /** The photo is cropped to a square and encoded as JPEG. */
  pickImage: () => Promise<PickResult<SquareImage>>;
}

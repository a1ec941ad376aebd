export interface TransferOptions {
  /** `fraction` is from 0 to 1. */
  onProgress?: (fraction: number) => void;
  signal: AbortSignal;
}

/** Files in the document directory. Store relative paths and not URIs: the iOS container moves on update. */
export interface FileStorage {
  /** Copies `sourceUri`, creating directories and replacing an existing file. */
  saveFile: (sourceUri: string, relativePath: string) => Promise<void>;
  /** Null if the file does not exist. */
  getFileUri: (relativePath: string) => Promise<string | null>;
  deleteFile: (relativePath: string) => Promise<void>;
  /** Streams the file in a PUT request. Resolves for any status, and rejects if there is no response. */
  sendFile: (
    fileUri: string,
    url: string,
    options: TransferOptions,
  ) => Promise<{ status: number; body: string }>;
}

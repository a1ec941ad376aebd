export interface DownloadedFile {
  uri: string;
  fileName: string;
}

interface DownloadRequest {
  url: string;
  /** The name that the receiving app sees. Its extension decides the file's type. */
  fileName: string;
  signal?: AbortSignal;
}

/** The system share sheet and the clipboard. The sheet does not report whether the user cancelled. */
export interface Sharing {
  /** Downloads to a temporary file, which replaces that of the previous call. */
  downloadFile: (request: DownloadRequest) => Promise<DownloadedFile>;
  shareFile: (file: DownloadedFile) => Promise<void>;
  shareLink: (url: string) => Promise<void>;
  copyText: (text: string) => Promise<void>;
}

import type { UploadErrorCode } from '@music-discovery/contract';

/** Rejects the upload with `code`. Any other error makes the job retry. */
export class InvalidFileError extends Error {
  readonly code: UploadErrorCode;

  constructor(code: UploadErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}

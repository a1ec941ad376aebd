import type { UploadErrorCode } from '@music-discovery/contract';

/** The uploaded file is at fault, so the upload is rejected. Any other error makes the job retry. */
export class InvalidFileError extends Error {
  readonly code: UploadErrorCode;

  constructor(code: UploadErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}

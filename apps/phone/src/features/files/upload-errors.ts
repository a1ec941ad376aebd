import type { UploadErrorCode } from '@music-discovery/contract';
import { describeError } from '../../api/describe-error.ts';

/** The server's codes, and those of the checks that only the phone makes. */
type RejectionCode = UploadErrorCode | 'unsupported_extension' | 'wav_too_large' | 'file_missing';

const uploadErrorMessages: Record<RejectionCode, string> = {
  unsupported_extension: "This format isn't supported. Pick an MP3, M4A or WAV file.",
  file_missing: 'This file is no longer on your phone. Pick it again.',
  wav_too_large: 'This WAV file is too large: 50 MB maximum. Export it as M4A or MP3 to make it smaller.',
  file_too_large: 'This file is too large: 50 MB maximum.',
  audio_too_short: 'This track is too short: 30 s minimum.',
  audio_too_long: 'This track is too long: 15 min maximum.',
  audio_truncated: 'This file is cut off before its end. Export or download it again.',
  audio_unreadable: "We can't find any audio in this file. Pick an MP3, M4A or WAV file.",
  image_too_small: 'This image is too small: 500 × 500 px minimum.',
  image_unreadable: "We can't read this image. Pick another one.",
  processing_failed: 'Something went wrong on our side. Try the upload again.',
};

/** The phone's check or the server's processing rejected a file. */
export class UploadRejectedError extends Error {
  override readonly name = 'UploadRejectedError';
  readonly code: RejectionCode;

  constructor(code: RejectionCode) {
    super(`The upload was rejected with code ${code}`);
    this.code = code;
  }
}

export function describeUploadError(error: unknown): string {
  return error instanceof UploadRejectedError ? uploadErrorMessages[error.code] : describeError(error);
}

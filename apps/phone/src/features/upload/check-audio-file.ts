import { hasAudioFileExtension, limits } from '@music-discovery/contract';
import type { LocalFile } from '../files/media-picker.ts';
import { UploadRejectedError } from '../files/upload-errors.ts';
import type { AudioPlayer } from '../playback/audio-player.ts';

/** Players and the server count encoder delay differently, so a file near the limit is left to the server. */
const durationToleranceMs = 100;

/** Throws `UploadRejectedError` for a file that the server would reject. */
export async function checkAudioFile(
  audioPlayer: AudioPlayer,
  { uri, fileName, sizeBytes }: LocalFile,
): Promise<void> {
  if (!hasAudioFileExtension(fileName)) throw new UploadRejectedError('unsupported_extension');
  if (sizeBytes === 0) throw new UploadRejectedError('audio_unreadable');
  if (sizeBytes > limits.maxAudioBytes) {
    throw new UploadRejectedError(/\.wav\s*$/i.test(fileName) ? 'wav_too_large' : 'file_too_large');
  }

  // An unknown duration, or one over the maximum, can be a bad estimate. The server validates those.
  const durationMs = await audioPlayer.readDurationMs(uri);
  if (durationMs !== null && durationMs < limits.minAudioDurationMs - durationToleranceMs) {
    throw new UploadRejectedError('audio_too_short');
  }
}

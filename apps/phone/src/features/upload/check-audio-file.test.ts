import { checkAudioFile } from './check-audio-file.ts';

const mebibyte = 1024 * 1024;

function checkFile({ fileName = 'song.mp3', sizeBytes = mebibyte, durationMs = 60_000 }) {
  return checkAudioFile(
    { readDurationMs: async () => durationMs },
    { uri: 'file:///song', fileName, sizeBytes },
  );
}

test.each([
  { fileName: 'SONG.MP3' },
  { fileName: "夜 🎵 it's 100% (v1.2).m4a" },
  { sizeBytes: 50 * mebibyte },
  { durationMs: 30_000 },
  { durationMs: null },
  { durationMs: 20 * 60_000 },
])('accepts %j', async (file) => {
  await expect(checkFile(file)).resolves.toBeUndefined();
});

test.each([
  [{ fileName: 'song.flac' }, 'unsupported_extension'],
  [{ sizeBytes: 0 }, 'audio_unreadable'],
  [{ sizeBytes: 50 * mebibyte + 1 }, 'file_too_large'],
  [{ fileName: 'song.WAV', sizeBytes: 51 * mebibyte }, 'wav_too_large'],
  [{ durationMs: 29_000 }, 'audio_too_short'],
])('rejects %j with %s', async (file, code) => {
  await expect(checkFile(file)).rejects.toMatchObject({ code });
});

import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { runFfmpeg } from '../src/features/media/ffmpeg.ts';
import { runInTemporaryDirectory } from '../src/features/media/temporary-directory.ts';

export const wavDataSizeOffset = 40;

/** A mono 16-bit WAV file. `getSample(seconds)` returns a value from -1 to 1. */
export function generateWav({ durationSeconds, getSample, sampleRate = 8000 }) {
  const samples = new Int16Array(Math.round(durationSeconds * sampleRate)).map((_, index) =>
    Math.round(32_767 * getSample(index / sampleRate)),
  );
  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(36 + samples.byteLength, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // Chunk size
  header.writeUInt16LE(1, 20); // PCM
  header.writeUInt16LE(1, 22); // Channel count
  header.writeUInt32LE(sampleRate, 24);
  header.writeUInt32LE(2 * sampleRate, 28); // Bytes per second
  header.writeUInt16LE(2, 32); // Bytes per frame
  header.writeUInt16LE(16, 34); // Bits per sample
  header.write('data', 36);
  header.writeUInt32LE(samples.byteLength, wavDataSizeOffset);
  return Buffer.concat([header, new Uint8Array(samples.buffer)]);
}

/** The tone encodes its own timestamp: a clip cut at 60 s starts at 1400 Hz. Valid up to 189 s. */
export function getToneFrequencyHz(seconds) {
  return 200 + 20 * Math.floor(seconds);
}

export function getToneSample(seconds) {
  return Math.sin(2 * Math.PI * getToneFrequencyHz(seconds) * seconds);
}

export function generateToneWav(durationSeconds) {
  return generateWav({ durationSeconds, getSample: (seconds) => 0.4 * getToneSample(seconds) });
}

/** Converts `bytes` with ffmpeg to the format that `extension` names. */
export function convertMedia(bytes, extension, { inputArguments = [], outputArguments = [] } = {}) {
  return runInTemporaryDirectory(async (workingDirectory) => {
    const outputName = `output.${extension}`;
    await writeFile(path.join(workingDirectory, 'input'), bytes);
    await runFfmpeg([...inputArguments, '-i', 'input', ...outputArguments, outputName], { workingDirectory });
    return readFile(path.join(workingDirectory, outputName));
  });
}

/** Stereo AAC-LC, which the server stream-copies. `extraArguments` are further ffmpeg output options. */
export function generateToneM4a(durationSeconds, extraArguments = []) {
  const encoderArguments = '-ac 2 -ar 44100 -q:a 1 -aac_coder fast -aac_pns 0 -aac_is 0'.split(' ');
  return convertMedia(generateToneWav(durationSeconds), 'm4a', {
    outputArguments: [...encoderArguments, ...extraArguments],
  });
}

/** Top left, top right, bottom left and bottom right, in sRGB. */
export const quadrantColors = [
  [200, 50, 50],
  [50, 160, 70],
  [50, 80, 170],
  [230, 200, 50],
];

/** A JPEG whose quadrants have `quadrantColors`. */
export function generateImage({ width = 600, height = width } = {}) {
  return sharp(Buffer.from(quadrantColors.flat()), { raw: { width: 2, height: 2, channels: 3 } })
    .resize(width, height, { fit: 'fill', kernel: 'nearest' })
    .jpeg({ quality: 95 })
    .toBuffer();
}

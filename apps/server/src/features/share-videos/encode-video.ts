import { limits, maxWaveformPeak } from '@music-discovery/contract';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import sharp, { type Sharp } from 'sharp';
import { buildAudioInputArguments, runFfmpeg } from '../media/ffmpeg.ts';
import { videoColors, waveformBox } from './video-layout.ts';

const framesPerSecond = 30;
const durationSeconds = limits.burstDurationMs / 1000;
const barWidthPx = 16;
const barSpacingPx = 26;

interface VideoInputs {
  frame: Buffer;
  burst: Buffer;
  burstPeaks: number[];
}

/** White bars on black, in a strip that is wider than `waveformBox`. */
function drawBarMask(peaks: number[]): Sharp {
  const bars = peaks.map((peak, index) => {
    const height = Math.max(barWidthPx, (waveformBox.height * peak) / maxWaveformPeak);
    const top = (waveformBox.height - height) / 2;
    return `<rect x="${index * barSpacingPx}" y="${top}" width="${barWidthPx}" height="${height}" rx="${barWidthPx / 2}"/>`;
  });
  const svg = `<svg width="${peaks.length * barSpacingPx}" height="${waveformBox.height}" fill="white">${bars.join('')}</svg>`;
  return sharp(Buffer.from(svg)).flatten();
}

/** The played colour beside the unplayed one, each as wide as `waveformBox`. */
function drawBarColors(): Sharp {
  const { width, height } = waveformBox;
  return sharp({ create: { width, height, channels: 3, background: videoColors.playedBar } }).extend({
    right: width,
    background: videoColors.unplayedBar,
  });
}

/** Each image is converted once and then repeated. The bars scroll left while the played colour advances. */
function buildFilterGraph(): string {
  const convertToYuv = 'scale=out_color_matrix=bt709:out_range=tv,format=yuv420p';
  const repeatFrame = `loop=${durationSeconds * framesPerSecond - 1}:1,settb=1/${framesPerSecond},setpts=N`;
  const cropToBox = `crop=w=${waveformBox.width}:exact=1`;
  const progress = `t/${durationSeconds}`;
  return [
    `[0]${convertToYuv},${repeatFrame}[frame]`,
    `[1]${convertToYuv},${repeatFrame},${cropToBox}:x=ow*(1-${progress})[colors]`,
    `[2]format=gray,${repeatFrame},${cropToBox}:x=(iw-ow)*${progress}[mask]`,
    '[colors][mask]alphamerge[waveform]',
    `[frame][waveform]overlay=${waveformBox.left}:${waveformBox.top}[video]`,
  ].join(';');
}

/** Writes an MP4 in the format that social apps accept to `workingDirectory`, and returns its path. */
export async function encodeVideo(
  workingDirectory: string,
  { frame, burst, burstPeaks }: VideoInputs,
): Promise<string> {
  await writeFile(path.join(workingDirectory, 'frame.png'), frame);
  await drawBarColors().toFile(path.join(workingDirectory, 'colors.png'));
  await drawBarMask(burstPeaks).toFile(path.join(workingDirectory, 'mask.png'));
  await writeFile(path.join(workingDirectory, 'burst.m4a'), burst);
  await runFfmpeg(
    [
      ['-i', 'frame.png', '-i', 'colors.png', '-i', 'mask.png', ...buildAudioInputArguments('burst.m4a')],
      ['-filter_complex', buildFilterGraph(), '-map', '[video]', '-map', '3:a'],
      ['-c:v', 'libx264', '-preset', 'ultrafast', '-qp', '24', '-r', String(framesPerSecond)],
      // The default of one thread per core costs more CPU, and would slow down the publishing jobs.
      ['-threads', '2', '-filter_complex_threads', '1'],
      ['-colorspace', 'bt709', '-color_primaries', 'bt709', '-color_trc', 'bt709'],
      ['-c:a', 'aac', '-b:a', '128k'],
      ['-map_metadata', '-1', '-movflags', '+faststart', 'video.mp4'],
    ].flat(),
    { workingDirectory },
  );
  return path.join(workingDirectory, 'video.mp4');
}

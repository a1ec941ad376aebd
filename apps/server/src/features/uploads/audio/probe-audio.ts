import { readFile } from 'node:fs/promises';
import { z } from 'zod';
import { buildAudioInputArguments, runFfprobe } from '../../media/ffmpeg.ts';
import { InvalidFileError } from '../invalid-file-error.ts';
import type { StreamSampleRate } from './loudness-meter.ts';
import { readDeclaredWavDurationMs } from './wav-header.ts';

const minSampleRate = 8000;
const samplesPerAacFrame = 1024;
/** The usual encoder delay of 576 samples, plus the decoder's 529. */
const mp3DelaySampleCount = 1105;
/** An encoder's delay and padding add up to less than this. */
export const maxEncoderPaddingMs = 100;

const streamSchema = z.object({
  codec_name: z.string().optional(),
  profile: z.string().optional(),
  channels: z.number().optional(),
  sample_rate: z.coerce.number().default(0),
  start_time: z.coerce.number().default(0),
  duration: z.coerce.number().optional(),
  nb_frames: z.coerce.number().optional(),
});

type Stream = z.output<typeof streamSchema>;

const probeOutputSchema = z.object({
  streams: z.array(streamSchema),
  format: z.object({ format_name: z.string() }),
});

export interface AudioProbe {
  isMp4: boolean;
  /** Whether the packets can go into the stream file without being encoded again. */
  canCopyPackets: boolean;
  streamSampleRate: StreamSampleRate;
  /** The silence that the codec puts before the first sample and that ffmpeg does not remove. */
  codecDelayMs: number;
  /** The duration in the file's header. Null if there is only an estimate. */
  declaredDurationMs: number | null;
}

/** The summed duration of an AAC-LC stream's frames. Null for other codecs and for a fragmented MP4. */
function calculateAacFramesMs({ codec_name, profile, nb_frames, sample_rate }: Stream): number | null {
  if (codec_name !== 'aac' || profile !== 'LC' || nb_frames === undefined) return null;
  return (1000 * nb_frames * samplesPerAacFrame) / sample_rate;
}

/** False if an edit list or a gap trims or delays the frames, which players apply inconsistently. */
function isContinuousAac(stream: Stream): boolean {
  const framesMs = calculateAacFramesMs(stream);
  if (framesMs === null || stream.duration === undefined) return false;
  return (
    Math.abs(framesMs - 1000 * stream.duration) < maxEncoderPaddingMs &&
    Math.abs(1000 * stream.start_time) < maxEncoderPaddingMs
  );
}

function getDeclaredDurationMs(stream: Stream, warnings: string): number | null {
  if (stream.duration === undefined || warnings.includes('Estimating duration from bitrate')) return null;
  // The duration of a paused recording includes gaps that have no frames.
  return Math.min(1000 * stream.duration, calculateAacFramesMs(stream) ?? Infinity);
}

/** Describes the first audio stream of `filePath` from its headers. */
export async function probeAudio(filePath: string): Promise<AudioProbe> {
  const { stdout, stderr } = await runFfprobe([
    ...['-loglevel', 'warning', '-of', 'json', '-select_streams', 'a:0'],
    ...['-show_entries', `format=format_name:stream=${Object.keys(streamSchema.shape).join(',')}`],
    ...buildAudioInputArguments(filePath),
  ]);
  const { streams, format } = probeOutputSchema.parse(JSON.parse(stdout.toString()));
  const [stream] = streams;
  if (!stream || stream.sample_rate < minSampleRate) {
    throw new InvalidFileError('audio_unreadable', `No audio stream has at least ${minSampleRate} Hz`);
  }

  const streamSampleRate = stream.sample_rate % 11_025 === 0 ? 44_100 : 48_000;
  // Encoders of compressed WAV write an unreliable byte rate.
  const isPcmWav = format.format_name === 'wav' && stream.codec_name?.startsWith('pcm_');
  // ffmpeg removes an MP3's delay only if a header states it, and then reports it as `start_time`.
  const hasMp3Delay = format.format_name === 'mp3' && stream.start_time === 0;
  return {
    isMp4: format.format_name.includes('mp4'),
    canCopyPackets:
      isContinuousAac(stream) && stream.channels === 2 && stream.sample_rate === streamSampleRate,
    streamSampleRate,
    codecDelayMs: hasMp3Delay ? Math.round((1000 * mp3DelaySampleCount) / stream.sample_rate) : 0,
    declaredDurationMs: isPcmWav
      ? readDeclaredWavDurationMs(await readFile(filePath))
      : getDeclaredDurationMs(stream, stderr),
  };
}

import { limits } from '@music-discovery/contract';
import type { AudioAnalysis } from '../../../database/tables/tracks.ts';
import { m4aOutputArguments, streamEncoderArguments } from '../../media/audio-encoding.ts';
import { buildAudioInputArguments, FfmpegInputError, runFfmpeg } from '../../media/ffmpeg.ts';
import { decodeLoudnessProfile } from '../../media/loudness-profile.ts';
import { InvalidFileError } from '../invalid-file-error.ts';
import { AudioAnalyzer } from './audio-analyzer.ts';
import { maxEncoderPaddingMs, probeAudio, type AudioProbe } from './probe-audio.ts';

const maxMissingDurationMs = 1000;
const decodeLimitMs = limits.maxAudioDurationMs + 1000;
/** The AAC encoder attenuates a frame that nears full scale. Up to this peak it takes off under 1 dB. */
const maxPreservedPeak = 1.05;

/** The encoder's own attenuation skips some frames, so the level of a signal over full scale would jump. */
const peakLimiterFilter = 'alimiter=limit=1:level=0:latency=1';

const sampleOutputArguments = ['-flush_packets', '0', '-f', 'f32le', 'pipe:1'];

function requireNotTooLong(durationMs: number): void {
  if (durationMs > limits.maxAudioDurationMs + maxEncoderPaddingMs) {
    throw new InvalidFileError('audio_too_long', `${durationMs} ms exceeds ${limits.maxAudioDurationMs} ms`);
  }
}

function requireValidDuration(durationMs: number, { codecDelayMs, declaredDurationMs }: AudioProbe): void {
  if (durationMs === 0) throw new InvalidFileError('audio_unreadable', 'No sample is decodable');
  // ffmpeg exits with 0 when a file ends early.
  if (declaredDurationMs !== null && declaredDurationMs - durationMs > maxMissingDurationMs) {
    throw new InvalidFileError('audio_truncated', `${durationMs} of ${declaredDurationMs} ms are decodable`);
  }
  if (durationMs + codecDelayMs < limits.minAudioDurationMs) {
    throw new InvalidFileError(
      'audio_too_short',
      `${durationMs} ms is under ${limits.minAudioDurationMs} ms`,
    );
  }
  requireNotTooLong(durationMs);
}

/** One decode has two outputs: the stream file, and float samples on the standard output. */
function buildConversionArguments(probe: AudioProbe, originalPath: string, streamPath: string): string[] {
  const selectionArguments = [
    ...['-map', '0:a:0', '-t', `${decodeLimitMs}ms`],
    ...(probe.codecDelayMs > 0 ? ['-ss', `${probe.codecDelayMs}ms`] : []),
  ];
  const stereoFilter = [
    // An MP4's timestamps can start late or have gaps. Renumbering makes time equal the sample count.
    ...(probe.isMp4 ? ['asetpts=N/SR/TB'] : []),
    `aformat=sample_fmts=fltp:sample_rates=${probe.streamSampleRate}:channel_layouts=stereo`,
  ].join(',');
  const codecArguments = probe.canCopyPackets
    ? ['-c:a', 'copy']
    : ['-af', `${stereoFilter},${peakLimiterFilter}`, ...streamEncoderArguments];
  return [
    ...buildAudioInputArguments(originalPath),
    ...[...selectionArguments, ...codecArguments, ...m4aOutputArguments, streamPath],
    ...[...selectionArguments, '-af', stereoFilter, ...sampleOutputArguments],
  ];
}

async function analyzeOutput(probe: AudioProbe, ffmpegArguments: string[]): Promise<AudioAnalyzer> {
  const analyzer = new AudioAnalyzer(probe.streamSampleRate);
  await runFfmpeg(ffmpegArguments, { onOutput: (chunk) => analyzer.appendBytes(chunk) });
  return analyzer;
}

function isLevelPreserved(probe: AudioProbe, { loudnessProfile }: AudioAnalysis): boolean {
  return (
    probe.canCopyPackets ||
    decodeLoudnessProfile(loudnessProfile).every(({ peak }) => peak <= maxPreservedPeak)
  );
}

/** Validates and analyses the file at `originalPath`, and writes what listeners hear to `streamPath`. */
export async function convertAudio(originalPath: string, streamPath: string): Promise<AudioAnalysis> {
  try {
    const probe = await probeAudio(originalPath);
    if (probe.declaredDurationMs !== null) requireNotTooLong(probe.declaredDurationMs);

    const analyzer = await analyzeOutput(probe, buildConversionArguments(probe, originalPath, streamPath));
    requireValidDuration(analyzer.getDurationMs(), probe);
    const analysis = analyzer.finishAnalysis();
    if (isLevelPreserved(probe, analysis)) return analysis;

    const streamAnalyzer = await analyzeOutput(probe, [
      ...buildAudioInputArguments(streamPath),
      ...sampleOutputArguments,
    ]);
    return { ...analysis, loudnessProfile: streamAnalyzer.finishAnalysis().loudnessProfile };
  } catch (error) {
    throw error instanceof FfmpegInputError ? new InvalidFileError('audio_unreadable', error.message) : error;
  }
}

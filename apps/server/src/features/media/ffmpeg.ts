import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { StartupError } from '../../config.ts';

const defaultTimeoutMs = 180_000;
const probeTimeoutMs = 20_000;
/** A damaged file logs one line per frame, and only the last lines contain the fatal error. */
const maxStderrLength = 4000;

const inputErrorPattern =
  /Invalid data found|Invalid argument|End of file|Not yet implemented|Decoder .* not found|no decoder found/;
const systemErrorPattern = /No space left|quota exceeded|Cannot allocate memory|Input\/output error/;
/** ffmpeg catches SIGINT and SIGTERM, and then exits with this code. */
const interruptedExitCode = 255;

interface ProgramOutput {
  stdout: Buffer;
  stderr: string;
}

interface RunOptions {
  timeoutMs?: number;
  /** Lets a filter graph name files without escaping their paths. */
  workingDirectory?: string;
  /** Receives the standard output as it arrives, in which case `stdout` stays empty. */
  onOutput?: (chunk: Buffer) => void;
}

/** The program reported invalid input data. A timeout, a signal or a full disk is a plain `Error`. */
export class FfmpegInputError extends Error {}

async function runProgram(
  program: 'ffmpeg' | 'ffprobe',
  programArguments: string[],
  { timeoutMs = defaultTimeoutMs, workingDirectory, onOutput }: RunOptions = {},
): Promise<ProgramOutput> {
  const child = spawn(program, ['-hide_banner', ...programArguments], {
    cwd: workingDirectory,
    stdio: ['ignore', 'pipe', 'pipe'],
    signal: AbortSignal.timeout(timeoutMs),
    killSignal: 'SIGKILL',
  });
  const outputChunks: Buffer[] = [];
  let stderr = '';
  child.stdout.on('data', onOutput ?? ((chunk: Buffer) => outputChunks.push(chunk)));
  child.stderr.setEncoding('utf8').on('data', (text: string) => {
    stderr = (stderr + text).slice(-maxStderrLength);
  });

  try {
    await once(child, 'close');
  } catch (error) {
    if (!child.killed) throw error;
    throw new Error(`${program} exceeded its timeout of ${timeoutMs} ms`, { cause: error });
  }

  // ffmpeg 5 exits with 0 if the disk fills up while it finishes a file.
  const isSystemError =
    child.signalCode !== null || child.exitCode === interruptedExitCode || systemErrorPattern.test(stderr);
  if (child.exitCode === 0 && !isSystemError) return { stdout: Buffer.concat(outputChunks), stderr };

  const message = `${program} exited with ${child.signalCode ?? child.exitCode}: ${stderr}`;
  throw !isSystemError && inputErrorPattern.test(stderr) ? new FfmpegInputError(message) : new Error(message);
}

/** Runs ffmpeg without a shell, and kills it after `timeoutMs`. */
export function runFfmpeg(ffmpegArguments: string[], options?: RunOptions): Promise<ProgramOutput> {
  return runProgram('ffmpeg', ['-nostdin', '-loglevel', 'error', '-y', ...ffmpegArguments], options);
}

export function runFfprobe(ffprobeArguments: string[]): Promise<ProgramOutput> {
  return runProgram('ffprobe', ffprobeArguments, { timeoutMs: probeTimeoutMs });
}

/**
 * Opens `filePath` as MP3, MP4 or WAV only. Other demuxers, such as those for playlists, can make
 * ffmpeg read further files or hosts.
 */
export function buildAudioInputArguments(filePath: string): string[] {
  return ['-protocol_whitelist', 'file', '-format_whitelist', 'mp3,mov,wav', '-i', `file:${filePath}`];
}

/** Throws `StartupError` unless ffmpeg and ffprobe both run. */
export async function requireFfmpeg(): Promise<void> {
  try {
    await Promise.all([runFfmpeg(['-version']), runFfprobe(['-version'])]);
  } catch (error) {
    throw new StartupError('Cannot run ffmpeg and ffprobe: install ffmpeg 5.1 or later and add it to PATH', {
      cause: error,
    });
  }
}

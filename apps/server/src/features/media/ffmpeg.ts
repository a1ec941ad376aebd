import { execFile } from 'node:child_process';
import { StartupError } from '../../config.ts';

const defaultTimeoutMs = 180_000;
const maxOutputBytes = 64 * 1024 * 1024;

interface ProgramOutput {
  stdout: Buffer;
  stderr: string;
}

interface RunOptions {
  timeoutMs?: number;
  /** Lets a filter graph name files without escaping their paths. */
  workingDirectory?: string;
}

/** The program ran to its end and reported a failure, as opposed to being missing, killed or timed out. */
export class FfmpegExitError extends Error {}

function runProgram(
  program: 'ffmpeg' | 'ffprobe',
  programArguments: string[],
  { timeoutMs = defaultTimeoutMs, workingDirectory }: RunOptions = {},
): Promise<ProgramOutput> {
  const options = {
    cwd: workingDirectory,
    encoding: 'buffer',
    maxBuffer: maxOutputBytes,
    timeout: timeoutMs,
    killSignal: 'SIGKILL',
  } as const;
  return new Promise((resolve, reject) => {
    execFile(program, ['-hide_banner', ...programArguments], options, (error, stdout, stderrBytes) => {
      const stderr = stderrBytes.toString();
      if (!error) {
        resolve({ stdout, stderr });
      } else if (typeof error.code === 'number') {
        reject(new FfmpegExitError(`${program} exited with code ${error.code}: ${stderr.slice(-1000)}`));
      } else if (error.killed) {
        reject(new Error(`${program} exceeded its timeout of ${timeoutMs} ms`));
      } else {
        reject(new Error(`${program} failed with ${error.signal ?? error.code}`));
      }
    });
  });
}

/** Runs ffmpeg without a shell, and kills it after `timeoutMs`. */
export function runFfmpeg(ffmpegArguments: string[], options?: RunOptions): Promise<ProgramOutput> {
  return runProgram('ffmpeg', ['-nostdin', '-loglevel', 'error', '-y', ...ffmpegArguments], options);
}

export function runFfprobe(ffprobeArguments: string[]): Promise<ProgramOutput> {
  return runProgram('ffprobe', ffprobeArguments);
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

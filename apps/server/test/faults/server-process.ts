import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

/** A production entry point in its own process, with only the variables of `environment`. */
export class ServerProcess {
  logEntries = [];
  #child;
  #logLines;

  constructor(entryPoint, environment) {
    const scriptPath = path.join(import.meta.dirname, '../../src', entryPoint);
    this.#child = spawn(process.execPath, [scriptPath], {
      env: environment,
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    this.#logLines = createInterface(this.#child.stdout);
    this.#logLines.on('line', (line) => this.logEntries.push(JSON.parse(line)));
    /** The exit code, or the name of the signal that ended the process. */
    this.exitStatus = once(this.#child, 'close').then(([code, signal]) => code ?? signal);
  }

  /** Resolves with the first entry that has `message`. Rejects if the process exits first. */
  async waitForLogEntry(message) {
    const isMatch = (entry) => entry.msg === message;
    while (!this.logEntries.some(isMatch)) {
      const event = await Promise.race([once(this.#logLines, 'line'), this.exitStatus]);
      if (!Array.isArray(event)) throw new Error(`The process exited with ${event} before "${message}"`);
    }
    return this.logEntries.find(isMatch);
  }

  /** `series` is a metric's name and labels, as Prometheus writes them. */
  async readMetric(series) {
    const { origin } = await this.waitForLogEntry('Metrics server started');
    const lines = (await (await fetch(`${origin}/metrics`)).text()).split('\n');
    return Number(lines.find((line) => line.startsWith(`${series} `))?.slice(series.length));
  }

  /** Resolves with `exitStatus`. */
  sendSignal(signal) {
    this.#child.kill(signal);
    return this.exitStatus;
  }
}

import { mkdir, mkdtemp, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect } from 'vitest';
import { startSmtpServer } from '../smtp-server.ts';
import { createTestConfig } from '../test-adapters.ts';
import { createTestDatabase, dropTestDatabase } from '../test-database.ts';
import { ServerProcess } from './server-process.ts';
import { TcpProxy } from './tcp-proxy.ts';

const defaultPostgresPort = 5432;

/** A database, an SMTP server and directories, and the API and worker processes that share them. */
export class Deployment {
  #processes = [];

  async start(templateDatabaseName) {
    this.database = await createTestDatabase(templateDatabaseName);
    const databaseUrl = new URL(this.database.url);
    databaseUrl.port ||= defaultPostgresPort;
    databaseUrl.searchParams.set('application_name', 'deployment');
    this.databaseProxy = await new TcpProxy().start(databaseUrl);

    this.smtpServer = await startSmtpServer();
    this.smtpProxy = await new TcpProxy().start(this.smtpServer.url);

    this.directory = await mkdtemp(path.join(tmpdir(), 'music-discovery-test-'));
    this.mediaDirectory = path.join(this.directory, 'media');
    this.temporaryDirectory = path.join(this.directory, 'temporary');
    await Promise.all([mkdir(this.mediaDirectory), mkdir(this.temporaryDirectory)]);
    return this;
  }

  async stop() {
    await Promise.all(this.#processes.map((serverProcess) => serverProcess.sendSignal('SIGTERM')));
    this.databaseProxy.stop();
    this.smtpProxy.stop();
    await this.smtpServer.close();
    await dropTestDatabase(this.database.name);
    await rm(this.directory, { recursive: true });
  }

  /** Returns the process, with the `origin` that it listens on. */
  async startApi() {
    const api = this.#startProcess('main.ts');
    const { origin } = await api.waitForLogEntry('API started');
    return Object.assign(api, { origin });
  }

  async startWorker(extraVariables) {
    const worker = this.#startProcess('worker.ts', extraVariables);
    await worker.waitForLogEntry('Worker started');
    return worker;
  }

  /** The next ffmpeg process runs `shellCommand` first, with ffmpeg's arguments in "$@". */
  async interceptNextFfmpeg(shellCommand) {
    await writeFile(path.join(this.directory, 'process-id'), '');
    await writeFile(path.join(this.directory, 'next-command'), shellCommand);
  }

  /** Resolves with the process id of the intercepted ffmpeg, once it has started. */
  async waitForInterceptedFfmpeg() {
    const readProcessId = async () => Number(await readFile(path.join(this.directory, 'process-id'), 'utf8'));
    await expect.poll(readProcessId).toBeGreaterThan(0);
    return readProcessId();
  }

  /** Makes every operation of the media store fail until `runAction` has settled. */
  async runDuringStoreOutage(runAction) {
    const savedDirectory = path.join(this.directory, 'saved-media');
    await rename(this.mediaDirectory, savedDirectory);
    await writeFile(this.mediaDirectory, 'Not a directory');
    try {
      return await runAction();
    } finally {
      await rm(this.mediaDirectory);
      await rename(savedDirectory, this.mediaDirectory);
    }
  }

  /** The jobs' working directories and the media store's partial files. */
  async listTemporaryFiles() {
    const mediaPaths = await readdir(this.mediaDirectory, { recursive: true });
    const partialPaths = mediaPaths.filter((mediaPath) => mediaPath.startsWith('partial/'));
    return [...(await readdir(this.temporaryDirectory)), ...partialPaths];
  }

  #startProcess(entryPoint, extraVariables) {
    const serverProcess = new ServerProcess(entryPoint, {
      ...createTestConfig(this.databaseProxy.url),
      SMTP_URL: this.smtpProxy.url,
      MAIL_FROM: 'hello@music.test',
      MEDIA_DIRECTORY: this.mediaDirectory,
      PORT: '0',
      METRICS_PORT: '0',
      TMPDIR: this.temporaryDirectory,
      PATH: [path.join(import.meta.dirname, 'bin'), process.env.PATH].join(path.delimiter),
      FFMPEG_CONTROL_DIRECTORY: this.directory,
      // Later processes then start faster.
      NODE_COMPILE_CACHE: path.join(tmpdir(), 'node-compile-cache'),
      ...extraVariables,
    });
    this.#processes.push(serverProcess);
    return serverProcess;
  }
}

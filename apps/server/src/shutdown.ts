import closeWithGrace from 'close-with-grace';
import { once } from 'es-toolkit';
import type { FastifyInstance } from 'fastify';
import type { Logger } from 'pino';

/** The time limit for running requests and jobs during a shutdown. */
export const drainTimeoutMs = 8000;
const shutdownTimeoutMs = 15_000;
const idleCheckIntervalMs = 100;
const stopSignals = ['SIGINT', 'SIGTERM'] satisfies NodeJS.Signals[];

/** Runs `closeResources` and exits, after SIGTERM, SIGINT or an uncaught error. */
export function registerShutdown(logger: Logger, closeResources: () => Promise<void>): void {
  const { close } = closeWithGrace(
    { delay: shutdownTimeoutMs, logger, skip: stopSignals },
    async ({ err }) => {
      if (err) logger.fatal({ err }, 'Uncaught error');
      logger.info('Shutdown started');
      await closeResources();
    },
  );
  // npm forwards signals, so one that is sent to the process group arrives twice. close-with-grace's own
  // handler would exit at the second.
  const handleSignal = once(close);
  for (const signal of stopSignals) process.on(signal, handleSignal);
}

/** Stops listening and waits for running requests. Those that exceed `drainTimeoutMs` are disconnected. */
export async function drainApp(app: FastifyInstance): Promise<void> {
  // `close` alone would also wait for the keep-alive timeout of each connection that is busy now.
  const idleTimer = setInterval(() => app.server.closeIdleConnections(), idleCheckIntervalMs);
  const drainTimer = setTimeout(() => app.server.closeAllConnections(), drainTimeoutMs);
  await app.close();
  clearInterval(idleTimer);
  clearTimeout(drainTimer);
}

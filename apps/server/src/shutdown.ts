import closeWithGrace from 'close-with-grace';
import type { FastifyInstance } from 'fastify';
import type { Logger } from 'pino';

/** How long running requests and jobs get to finish. */
export const drainTimeoutMs = 8000;
const shutdownTimeoutMs = 15_000;
const idleCheckIntervalMs = 100;

/** Runs `closeResources` and exits, after SIGTERM, SIGINT or an uncaught error. */
export function registerShutdown(logger: Logger, closeResources: () => Promise<void>): void {
  closeWithGrace({ delay: shutdownTimeoutMs, logger }, async ({ err, signal }) => {
    if (err) logger.fatal({ err }, 'Uncaught error');
    logger.info({ signal }, 'Shutdown started');
    await closeResources();
  });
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

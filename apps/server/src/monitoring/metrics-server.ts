import { fastify } from 'fastify';
import { sql } from 'kysely';
import { collectDefaultMetrics, Gauge } from 'prom-client';
import type { Config } from '../config.ts';
import type { Database } from '../database/database.ts';
import type { Dependencies } from '../dependencies.ts';
import { queueNames } from '../jobs/queues.ts';

type MetricsDependencies = Pick<Dependencies, 'database' | 'logger' | 'metrics'>;

interface QueueDepth {
  queue: string;
  jobCount: number;
}

/** pg-boss's own counts are refreshed by workers, so they would stop changing when every worker is down. */
async function listQueueDepths(database: Database): Promise<QueueDepth[]> {
  const { rows } = await sql<QueueDepth>`
    SELECT queue, (
      SELECT count(*)::integer FROM pgboss.job
      WHERE name = queue AND state < 'active' AND NOT blocked AND start_after <= now()
    ) AS job_count
    FROM unnest(${queueNames}::text[]) AS queue
  `.execute(database);
  return rows;
}

function registerQueueDepthGauge({ database, logger, metrics }: MetricsDependencies): void {
  new Gauge({
    name: 'job_queue_depth',
    help: 'Jobs that are due and that no worker has started',
    labelNames: ['queue'],
    registers: [metrics.registry],
    async collect() {
      try {
        for (const { queue, jobCount } of await listQueueDepths(database)) this.set({ queue }, jobCount);
      } catch (error) {
        // The other metrics must stay available during a database outage.
        this.reset();
        logger.warn({ err: error }, 'Queue depth is unavailable');
      }
    },
  });
}

/** Serves `GET /metrics` until the process exits. Does nothing unless `METRICS_PORT` is set. */
export async function startMetricsServer(
  dependencies: MetricsDependencies,
  { METRICS_HOST, METRICS_PORT }: Config,
): Promise<void> {
  if (METRICS_PORT === undefined) return;
  const { registry } = dependencies.metrics;
  collectDefaultMetrics({ register: registry });
  registerQueueDepthGauge(dependencies);

  const server = fastify();
  server.get('/metrics', (_request, reply) => {
    reply.type(registry.contentType);
    return registry.metrics();
  });
  const origin = await server.listen({ host: METRICS_HOST, port: METRICS_PORT });
  dependencies.logger.info({ origin }, 'Metrics server started');
}

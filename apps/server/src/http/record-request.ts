import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Metrics } from '../monitoring/metrics.ts';

/** Records the route's pattern and not the URL, which can contain a signature, a code or a search query. */
export function recordRequest(metrics: Metrics, request: FastifyRequest, reply: FastifyReply): void {
  const labels = {
    method: request.method,
    route: request.routeOptions.url ?? 'unknown',
    status: reply.statusCode,
  };
  metrics.requestDuration.observe(labels, reply.elapsedTime / 1000);
  request.log.info({ ...labels, durationMs: Math.round(reply.elapsedTime) }, 'Request completed');
}

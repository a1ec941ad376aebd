import type { FastifyReply, FastifyRequest } from 'fastify';

/** Logs the route's pattern and not the URL, which can contain a signature, a code or a search query. */
export function logRequest(request: FastifyRequest, reply: FastifyReply, done: () => void): void {
  request.log.info(
    {
      method: request.method,
      route: request.routeOptions.url,
      status: reply.statusCode,
      durationMs: Math.round(reply.elapsedTime),
    },
    'Request completed',
  );
  done();
}

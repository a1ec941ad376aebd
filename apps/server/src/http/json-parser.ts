import type { FastifyInstance } from 'fastify';

/** Many clients send `Content-Type: application/json` with no body, which Fastify's own parser rejects. */
export function registerJsonParser(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) =>
    body === '' ? done(null) : parseJson(request, body, done),
  );
}

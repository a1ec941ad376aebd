import swagger from '@fastify/swagger';
import { apiPathPrefix, limits } from '@music-discovery/contract';
import { fastify, LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { jsonSchemaTransform, validatorCompiler } from 'fastify-type-provider-zod';
import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import type { Dependencies } from './dependencies.ts';
import { findViewer } from './features/auth/sessions.ts';
import { handleError, handleUnknownRoute } from './http/errors.ts';
import { registerJsonParser } from './http/json-parser.ts';
import { recordRequest } from './http/record-request.ts';
import { compileResponseSerializer } from './http/response-serializer.ts';
import { createRouter } from './http/router.ts';
import { registerRoutes } from './routes.ts';

/** A phone that loses its network during an upload or a download does not close the connection. */
const idleConnectionTimeoutMs = 120_000;
/** Enough to receive a 50 MiB upload at 128 kbit/s. */
const requestTimeoutMs = 3_600_000;

export async function createApp(dependencies: Dependencies): Promise<FastifyInstance> {
  const loggerInstance: FastifyBaseLogger = dependencies.logger;
  const app = fastify({
    loggerInstance,
    // Fastify's request log includes URLs, which carry signatures. `recordRequest` replaces it.
    logController: new LogController({ disableRequestLogging: true }),
    genReqId: () => randomUUID(),
    trustProxy: dependencies.config.TRUSTED_PROXIES,
    bodyLimit: limits.maxJsonBytes,
    connectionTimeout: idleConnectionTimeoutMs,
    requestTimeout: requestTimeoutMs,
    // During a shutdown, a request on an open connection is still served.
    return503OnClosing: false,
    frameworkErrors: handleError,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(compileResponseSerializer);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(handleUnknownRoute);
  app.addHook('onResponse', (request, reply, done) => {
    recordRequest(dependencies.metrics, request, reply);
    done();
  });
  registerJsonParser(app);

  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Music Discovery Social', version: '1' },
      components: { securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });
  app.get(`${apiPathPrefix}/openapi.json`, () => app.swagger());
  app.get('/health', async () => {
    await sql`SELECT 1`.execute(dependencies.database);
    return { status: 'ok' };
  });

  const router = createRouter(app, (accessToken) => findViewer(dependencies, accessToken));
  registerRoutes(router, dependencies);
  return app;
}

import formBody from '@fastify/formbody';
import {
  authorizationQuerySchema,
  endpoints,
  identityProviderNames,
  identityProviderNameSchema,
  type IdentityProviderName,
} from '@music-discovery/contract';
import type { FastifyInstance, FastifyReply } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { Dependencies } from '../../dependencies.ts';
import type { Router } from '../../http/router.ts';
import { finishAuthorization, startAuthorization } from './authorization.ts';
import { createSocialSession } from './create-social-session.ts';

const paramsSchema = z.object({ provider: identityProviderNameSchema });
const callbackParametersSchema = z.record(z.string(), z.string());

/** The routes that the system browser visits. */
async function registerBrowserRoutes(scope: FastifyInstance, dependencies: Dependencies): Promise<void> {
  async function handleCallback(
    reply: FastifyReply,
    provider: IdentityProviderName,
    parameters: Record<string, string>,
  ): Promise<FastifyReply> {
    const appUrl = await finishAuthorization(dependencies, provider, new URLSearchParams(parameters));
    return appUrl === null
      ? reply.status(400).send('This sign-in has expired. Close this window and try again.')
      : reply.redirect(appUrl, 303);
  }

  await scope.register(formBody);
  const app = scope.withTypeProvider<ZodTypeProvider>();
  app.get(
    '/auth/:provider/authorize',
    { schema: { params: paramsSchema, querystring: authorizationQuerySchema } },
    async ({ params, query, ip }, reply) =>
      reply.redirect(await startAuthorization(dependencies, params.provider, { ...query, ipAddress: ip })),
  );
  app.get(
    '/auth/:provider/callback',
    { schema: { params: paramsSchema, querystring: callbackParametersSchema } },
    ({ params, query }, reply) => handleCallback(reply, params.provider, query),
  );
  app.post(
    '/auth/:provider/callback',
    { schema: { params: paramsSchema, body: callbackParametersSchema } },
    ({ params, body }, reply) => handleCallback(reply, params.provider, body),
  );
}

export function registerSocialSignInRoutes(router: Router, dependencies: Dependencies): void {
  router.addRoute(endpoints.listIdentityProviders, () => ({
    providers: identityProviderNames.filter((name) => dependencies.socialSignIn.providers[name]),
  }));
  router.addRoute(endpoints.createSocialSession, ({ body }) => createSocialSession(dependencies, body));
  // The plugin's scope limits the form parser to the browser routes.
  router.app.register((scope) => registerBrowserRoutes(scope, dependencies));
}

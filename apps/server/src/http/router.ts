import {
  ApiError,
  apiPathPrefix,
  endpoints,
  errorResponseSchema,
  type Access,
  type Endpoint,
  type EndpointResponse,
  type ParsedEndpointInput,
} from '@music-discovery/contract';
import { findKey, pick } from 'es-toolkit';
import type { FastifyInstance, FastifyRequest, FastifySchema } from 'fastify';
import { z } from 'zod';

/** The signed-in caller. */
export interface Viewer {
  viewerId: string;
  sessionId: string;
  hasProfile: boolean;
  isCurator: boolean;
}

type FindViewer = (accessToken: string) => Promise<Viewer | undefined>;

type RouteRequest<E extends Endpoint> = ParsedEndpointInput<E> & {
  ipAddress: string;
} & (E['access'] extends 'public' ? unknown : Viewer);

type RouteHandler<E extends Endpoint> = (
  request: RouteRequest<E>,
) => EndpointResponse<E> | Promise<EndpointResponse<E>>;

export interface Router {
  /** Serves `endpoint`. Access and input are checked before `handleRequest` runs. */
  addRoute: <E extends Endpoint>(endpoint: E, handleRequest: RouteHandler<E>) => void;
  /** For routes that are not JSON endpoints: files, pages and the socket. */
  app: FastifyInstance;
}

function requireAccess(access: Access, viewer: Viewer | undefined): void {
  if (!viewer) {
    throw new ApiError('unauthenticated', 'Authorization must be "Bearer" and the token of a valid session');
  }
  if (access !== 'session' && !viewer.hasProfile) {
    throw new ApiError('profile_required', `User ${viewer.viewerId} has no profile`);
  }
  if (access === 'curator' && !viewer.isCurator) {
    throw new ApiError('forbidden', `User ${viewer.viewerId} is not a curator`);
  }
}

function buildRouteSchema(endpoint: Endpoint): FastifySchema {
  const successResponse = endpoint.response ? { 200: endpoint.response } : { 204: z.undefined() };
  return {
    ...pick(endpoint, ['summary', 'params', 'body']),
    ...(endpoint.query && { querystring: endpoint.query }),
    operationId: findKey(endpoints, (candidate) => candidate === endpoint),
    security: endpoint.access === 'public' ? [] : [{ accessToken: [] }],
    response: { ...successResponse, default: errorResponseSchema },
  };
}

export function createRouter(app: FastifyInstance, findViewer: FindViewer): Router {
  app.decorateRequest('viewer', null);

  async function authorizeRequest(request: FastifyRequest, access: Access): Promise<void> {
    if (access === 'public') return;
    const accessToken = /^Bearer (.+)$/i.exec(request.headers.authorization ?? '')?.[1];
    const viewer = accessToken === undefined ? undefined : await findViewer(accessToken);
    requireAccess(access, viewer);
    request.setDecorator('viewer', viewer);
  }

  function addRoute<E extends Endpoint>(endpoint: E, handleRequest: RouteHandler<E>): void {
    app.route({
      method: endpoint.method,
      url: apiPathPrefix + endpoint.path,
      schema: buildRouteSchema(endpoint),
      onRequest: (request) => authorizeRequest(request, endpoint.access),
      handler: async (request, reply) => {
        const { params, query, body, ip } = request;
        const viewer = request.getDecorator<Viewer | null>('viewer');
        const response = await handleRequest({
          ...viewer,
          params,
          query,
          body,
          ipAddress: ip,
        } as RouteRequest<E>);
        // iOS would otherwise keep the response in its URL cache, also after a sign-out.
        reply.header('cache-control', 'no-store');
        return endpoint.response ? reply.send(response) : reply.status(204).send();
      },
    });
  }

  return { addRoute, app };
}

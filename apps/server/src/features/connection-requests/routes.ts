import { endpoints } from '@music-discovery/contract';
import type { Dependencies } from '../../dependencies.ts';
import type { Router } from '../../http/router.ts';
import { createConnectionRequest } from './create-request.ts';
import { listConnectionRequests } from './list-requests.ts';
import { resolveConnectionRequest } from './resolve-request.ts';

export function registerConnectionRequestRoutes(router: Router, dependencies: Dependencies): void {
  router.addRoute(endpoints.createConnectionRequest, ({ viewerId, body }) =>
    createConnectionRequest(dependencies, { viewerId, ...body }),
  );
  router.addRoute(endpoints.listConnectionRequests, ({ viewerId, query }) =>
    listConnectionRequests(dependencies, { viewerId, ...query }),
  );
  router.addRoute(endpoints.acceptConnectionRequest, ({ viewerId, params }) =>
    resolveConnectionRequest(dependencies, { viewerId, ...params, state: 'accepted' }),
  );
  router.addRoute(endpoints.declineConnectionRequest, ({ viewerId, params }) =>
    resolveConnectionRequest(dependencies, { viewerId, ...params, state: 'declined' }),
  );
  router.addRoute(endpoints.cancelConnectionRequest, ({ viewerId, params }) =>
    resolveConnectionRequest(dependencies, { viewerId, ...params, state: 'cancelled' }),
  );
}

import { endpoints } from '@music-discovery/contract';
import type { Dependencies } from '../../dependencies.ts';
import type { Router } from '../../http/router.ts';
import { getConnectionStatus, listConnections } from './connections.ts';
import { createConnectionRequest } from './create-request.ts';
import { deleteConnection } from './end-connection.ts';
import { listConnectionRequests } from './list-requests.ts';
import { resolveConnectionRequest } from './resolve-request.ts';

export function registerConnectionRoutes(router: Router, dependencies: Dependencies): void {
  const { database } = dependencies;

  router.addRoute(endpoints.createConnectionRequest, ({ viewerId, body }) =>
    createConnectionRequest(dependencies, { viewerId, ...body }),
  );
  router.addRoute(endpoints.listConnectionRequests, ({ viewerId, query }) =>
    listConnectionRequests(dependencies, viewerId, query),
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

  router.addRoute(endpoints.listConnections, ({ viewerId, query }) =>
    listConnections(dependencies, viewerId, query),
  );
  router.addRoute(endpoints.getConnectionStatus, ({ viewerId, params }) =>
    getConnectionStatus(database, { viewerId, ...params }),
  );
  router.addRoute(endpoints.deleteConnection, ({ viewerId, params }) =>
    deleteConnection(database, { viewerId, ...params }),
  );
}

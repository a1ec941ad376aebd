import { endpoints } from '@music-discovery/contract';
import type { Dependencies } from '../../dependencies.ts';
import type { Router } from '../../http/router.ts';
import { getConnectionStatus, listConnections } from './connections.ts';
import { deleteConnection } from './end-connection.ts';

export function registerConnectionRoutes(router: Router, dependencies: Dependencies): void {
  const { database } = dependencies;

  router.addRoute(endpoints.listConnections, ({ viewerId, query }) =>
    listConnections(dependencies, { viewerId, ...query }),
  );
  router.addRoute(endpoints.getConnectionStatus, ({ viewerId, params }) =>
    getConnectionStatus(database, { viewerId, ...params }),
  );
  router.addRoute(endpoints.deleteConnection, ({ viewerId, params }) =>
    deleteConnection(database, { viewerId, ...params }),
  );
}

import { endpoints } from '@music-discovery/contract';
import type { Router } from '../../http/router.ts';
import { blockUser, listBlockedUsers, unblockUser, type BlockDependencies } from './blocks.ts';

export function registerBlockRoutes(router: Router, dependencies: BlockDependencies): void {
  router.addRoute(endpoints.blockUser, ({ viewerId, params }) =>
    blockUser(dependencies, { viewerId, ...params }),
  );
  router.addRoute(endpoints.unblockUser, ({ viewerId, params }) =>
    unblockUser(dependencies, { viewerId, ...params }),
  );
  router.addRoute(endpoints.listBlockedUsers, ({ viewerId, query }) =>
    listBlockedUsers(dependencies, { viewerId, ...query }),
  );
}

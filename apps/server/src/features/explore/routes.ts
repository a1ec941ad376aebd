import { endpoints } from '@music-discovery/contract';
import type { Router } from '../../http/router.ts';
import type { TrackDependencies } from '../tracks/load-tracks.ts';
import { listOpenCalls } from './open-calls.ts';
import { searchTracks, searchUsers } from './search.ts';
import { listSuggestedUsers } from './suggested-users.ts';

export function registerExploreRoutes(router: Router, dependencies: TrackDependencies): void {
  router.addRoute(endpoints.searchUsers, ({ viewerId, query }) =>
    searchUsers(dependencies, { viewerId, ...query }),
  );
  router.addRoute(endpoints.searchTracks, ({ viewerId, query }) =>
    searchTracks(dependencies, { viewerId, ...query }),
  );
  router.addRoute(endpoints.listSuggestedUsers, ({ viewerId, query }) =>
    listSuggestedUsers(dependencies, { viewerId, ...query }),
  );
  router.addRoute(endpoints.listOpenCalls, ({ viewerId, query }) =>
    listOpenCalls(dependencies, { viewerId, ...query }),
  );
}

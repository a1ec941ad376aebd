import { endpoints } from '@music-discovery/contract';
import type { Router } from '../../http/router.ts';
import type { TrackDependencies } from '../tracks/load-tracks.ts';
import { listFollowingTracks, listFollowUsers } from './follow-lists.ts';
import { followUser, unfollowUser, type FollowDependencies } from './follows.ts';

export function registerFollowRoutes(
  router: Router,
  dependencies: FollowDependencies & TrackDependencies,
): void {
  router.addRoute(endpoints.followUser, ({ viewerId, params }) =>
    followUser(dependencies, { viewerId, ...params }),
  );
  router.addRoute(endpoints.unfollowUser, ({ viewerId, params }) =>
    unfollowUser(dependencies, { viewerId, ...params }),
  );
  router.addRoute(endpoints.listFollowers, ({ viewerId, params, query }) =>
    listFollowUsers(dependencies, 'followers', { viewerId, ...params, ...query }),
  );
  router.addRoute(endpoints.listFollowees, ({ viewerId, params, query }) =>
    listFollowUsers(dependencies, 'followees', { viewerId, ...params, ...query }),
  );
  router.addRoute(endpoints.listFollowingTracks, ({ viewerId, query }) =>
    listFollowingTracks(dependencies, { viewerId, ...query }),
  );
}

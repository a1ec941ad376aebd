import { endpoints } from '@music-discovery/contract';
import type { Router } from '../../http/router.ts';
import { getProfileByHandle, isHandleAvailable } from './handles.ts';
import { getProfile, type UserDependencies } from './load-users.ts';
import { setProfile } from './set-profile.ts';

export function registerProfileRoutes(router: Router, dependencies: UserDependencies): void {
  router.addRoute(endpoints.setProfile, ({ viewerId, body }) =>
    setProfile(dependencies, { viewerId, profile: body }),
  );
  router.addRoute(endpoints.getHandleAvailability, async ({ viewerId, params }) => ({
    isAvailable: await isHandleAvailable(dependencies.database, { viewerId, ...params }),
  }));
  router.addRoute(endpoints.getProfile, ({ viewerId, params }) =>
    getProfile(dependencies, { viewerId, ...params }),
  );
  router.addRoute(endpoints.getProfileByHandle, ({ viewerId, params }) =>
    getProfileByHandle(dependencies, { viewerId, ...params }),
  );
}

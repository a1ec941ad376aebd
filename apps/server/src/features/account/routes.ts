import { endpoints } from '@music-discovery/contract';
import type { Dependencies } from '../../dependencies.ts';
import type { Router } from '../../http/router.ts';
import { getCurrentUser, updateSettings } from './account.ts';

export function registerAccountRoutes(router: Router, dependencies: Dependencies): void {
  router.addRoute(endpoints.getCurrentUser, ({ viewerId }) => getCurrentUser(dependencies, viewerId));
  router.addRoute(endpoints.updateSettings, ({ viewerId, body }) =>
    updateSettings(dependencies, { viewerId, settings: body }),
  );
}

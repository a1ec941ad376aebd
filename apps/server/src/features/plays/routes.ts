import { endpoints } from '@music-discovery/contract';
import type { Router } from '../../http/router.ts';
import { recordPlay, type PlayDependencies } from './record-play.ts';

export function registerPlayRoutes(router: Router, dependencies: PlayDependencies): void {
  router.addRoute(endpoints.recordPlay, ({ viewerId, params, body }) =>
    recordPlay(dependencies, { viewerId, ...params, ...body }),
  );
}

import { endpoints } from '@music-discovery/contract';
import type { Router } from '../../http/router.ts';
import type { TrackDependencies } from '../tracks/load-tracks.ts';
import { listTop8Tracks } from './list-top8-tracks.ts';
import { setTop8 } from './set-top8.ts';

export function registerTop8Routes(router: Router, dependencies: TrackDependencies): void {
  router.addRoute(endpoints.setTop8, ({ viewerId, body }) => setTop8(dependencies, { viewerId, ...body }));
  router.addRoute(endpoints.listTop8Tracks, ({ viewerId, params, query }) =>
    listTop8Tracks(dependencies, { viewerId, ...params, ...query }),
  );
}

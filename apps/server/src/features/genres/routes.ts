import { endpoints } from '@music-discovery/contract';
import type { Router } from '../../http/router.ts';
import type { TrackDependencies } from '../tracks/load-tracks.ts';
import { listGenreTracks } from './list-genre-tracks.ts';

export function registerGenreRoutes(router: Router, dependencies: TrackDependencies): void {
  router.addRoute(endpoints.listGenreTracks, ({ viewerId, params, query }) =>
    listGenreTracks(dependencies, { viewerId, ...params, ...query }),
  );
}

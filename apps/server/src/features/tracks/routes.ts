import { endpoints } from '@music-discovery/contract';
import type { Router } from '../../http/router.ts';
import { deleteTrack, publishTrack, updateTrack, type TrackChangeDependencies } from './change-track.ts';
import { createTrack } from './create-track.ts';
import { getTrack, getTrackAudio, getTrackOriginal } from './get-track.ts';
import { getOwnTrackTotals, listOwnTracks } from './list-own-tracks.ts';
import { listUserTracks } from './list-user-tracks.ts';

export function registerTrackRoutes(router: Router, dependencies: TrackChangeDependencies): void {
  router.addRoute(endpoints.createTrack, ({ viewerId, body }) =>
    createTrack(dependencies, { viewerId, input: body }),
  );
  router.addRoute(endpoints.publishTrack, ({ viewerId, params }) =>
    publishTrack(dependencies, { viewerId, ...params }),
  );
  router.addRoute(endpoints.getTrack, ({ viewerId, params }) =>
    getTrack(dependencies, { viewerId, ...params }),
  );
  router.addRoute(endpoints.updateTrack, ({ viewerId, params, body }) =>
    updateTrack(dependencies, { viewerId, ...params, changes: body }),
  );
  router.addRoute(endpoints.deleteTrack, ({ viewerId, params }) =>
    deleteTrack(dependencies, { viewerId, ...params }),
  );
  router.addRoute(endpoints.getTrackAudio, ({ viewerId, params }) =>
    getTrackAudio(dependencies, { viewerId, ...params }),
  );
  router.addRoute(endpoints.getTrackOriginal, ({ viewerId, params }) =>
    getTrackOriginal(dependencies, { viewerId, ...params }),
  );
  router.addRoute(endpoints.listUserTracks, ({ viewerId, params, query }) =>
    listUserTracks(dependencies, { viewerId, ...params, ...query }),
  );

  router.addRoute(endpoints.listOwnTracks, ({ viewerId, query }) =>
    listOwnTracks(dependencies, { viewerId, ...query }),
  );
  router.addRoute(endpoints.getOwnTrackTotals, ({ viewerId }) =>
    getOwnTrackTotals(dependencies.database, viewerId),
  );
}

import { endpoints } from '@music-discovery/contract';
import type { Dependencies } from '../../dependencies.ts';
import type { Router } from '../../http/router.ts';
import {
  addFeaturedTrack,
  createFeaturedPlaylist,
  removeFeaturedTrack,
  updateFeaturedPlaylist,
} from './edit-featured.ts';
import {
  findActivePlaylist,
  getFeaturedPlaylist,
  listFeaturedPlaylists,
  listFeaturedTracks,
} from './list-featured.ts';

export function registerFeaturedRoutes(router: Router, dependencies: Dependencies): void {
  router.addRoute(endpoints.getActiveFeaturedPlaylist, async ({ viewerId }) => ({
    playlist: await findActivePlaylist(dependencies, viewerId),
  }));
  router.addRoute(endpoints.listFeaturedTracks, ({ viewerId, isCurator, params, query }) =>
    listFeaturedTracks(dependencies, { viewerId, isCurator, ...params, ...query }),
  );
  router.addRoute(endpoints.listFeaturedPlaylists, ({ viewerId, query }) =>
    listFeaturedPlaylists(dependencies, { viewerId, ...query }),
  );
  router.addRoute(endpoints.getFeaturedPlaylist, ({ viewerId, params }) =>
    getFeaturedPlaylist(dependencies, { viewerId, ...params }),
  );
  router.addRoute(endpoints.createFeaturedPlaylist, async ({ viewerId, body }) => {
    const playlistId = await createFeaturedPlaylist(dependencies, { viewerId, ...body });
    return getFeaturedPlaylist(dependencies, { viewerId, playlistId });
  });
  router.addRoute(endpoints.updateFeaturedPlaylist, async ({ viewerId, params, body }) => {
    await updateFeaturedPlaylist(dependencies, { viewerId, ...params, changes: body });
    return getFeaturedPlaylist(dependencies, { viewerId, ...params });
  });
  router.addRoute(endpoints.addFeaturedTrack, ({ viewerId, params }) =>
    addFeaturedTrack(dependencies, { viewerId, ...params }),
  );
  router.addRoute(endpoints.removeFeaturedTrack, ({ params }) =>
    removeFeaturedTrack(dependencies.database, params),
  );
}

import { endpoints } from '@music-discovery/contract';
import type { Router } from '../../http/router.ts';
import type { TrackDependencies } from '../tracks/load-tracks.ts';
import { dislikeTrack, undoTrackDislike } from './dislikes.ts';
import { getFeed } from './get-feed.ts';
import { hideArtist, listHiddenArtists, unhideArtist } from './hidden-artists.ts';

export function registerFeedRoutes(router: Router, dependencies: TrackDependencies): void {
  router.addRoute(endpoints.getFeed, ({ viewerId, query }) => getFeed(dependencies, { viewerId, ...query }));
  router.addRoute(endpoints.dislikeTrack, ({ viewerId, params }) =>
    dislikeTrack(dependencies, { viewerId, ...params }),
  );
  router.addRoute(endpoints.undoTrackDislike, ({ viewerId, params }) =>
    undoTrackDislike(dependencies.database, { viewerId, ...params }),
  );
  router.addRoute(endpoints.hideArtist, ({ viewerId, params }) =>
    hideArtist(dependencies, { viewerId, ...params }),
  );
  router.addRoute(endpoints.unhideArtist, ({ viewerId, params }) =>
    unhideArtist(dependencies.database, { viewerId, ...params }),
  );
  router.addRoute(endpoints.listHiddenArtists, ({ viewerId, query }) =>
    listHiddenArtists(dependencies, { viewerId, ...query }),
  );
}

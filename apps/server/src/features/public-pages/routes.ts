import { buildProfileSharePath, buildTrackSharePath } from '@music-discovery/contract';
import type { Router } from '../../http/router.ts';
import type { TrackDependencies } from '../tracks/load-tracks.ts';
import { registerAssetRoutes } from './assets.ts';
import { registerAssociationRoutes } from './association-files.ts';
import { buildProfilePage } from './profile-page.ts';
import { sendPage } from './send-page.ts';
import { buildTrackPage } from './track-page.ts';

export function registerPublicPageRoutes({ app }: Router, dependencies: TrackDependencies): void {
  const { config } = dependencies;
  // These have no params schema, because a mistyped link must get a page and not a JSON error.
  app.get<{ Params: { trackId: string } }>(buildTrackSharePath(':trackId'), async ({ params }, reply) =>
    sendPage(reply, await buildTrackPage(dependencies, params.trackId), config.PUBLIC_BASE_URL),
  );
  app.get<{ Params: { handle: string } }>(buildProfileSharePath(':handle'), async ({ params }, reply) =>
    sendPage(reply, await buildProfilePage(dependencies, params.handle), config.PUBLIC_BASE_URL),
  );
  registerAssetRoutes(app);
  registerAssociationRoutes(app, config);
}

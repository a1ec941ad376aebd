import { accountEndpoints } from './features/account.ts';
import { authEndpoints } from './features/auth.ts';
import { feedEndpoints } from './features/feed.ts';
import { profileEndpoints } from './features/profiles.ts';
import { trackEndpoints } from './features/tracks.ts';
import { uploadEndpoints } from './features/uploads.ts';

/** Feeds the server's routes, the OpenAPI document and the typed client. */
export const endpoints = {
  ...accountEndpoints,
  ...authEndpoints,
  ...feedEndpoints,
  ...profileEndpoints,
  ...trackEndpoints,
  ...uploadEndpoints,
};

import { accountEndpoints } from './features/account.ts';
import { authEndpoints } from './features/auth.ts';
import { blockEndpoints } from './features/blocks.ts';
import { chartEndpoints } from './features/charts.ts';
import { connectionEndpoints } from './features/connections.ts';
import { conversationEndpoints } from './features/conversations.ts';
import { exploreEndpoints } from './features/explore.ts';
import { featuredEndpoints } from './features/featured.ts';
import { feedEndpoints } from './features/feed.ts';
import { followEndpoints } from './features/follows.ts';
import { insightEndpoints } from './features/insights.ts';
import { likeEndpoints } from './features/likes.ts';
import { playEndpoints } from './features/plays.ts';
import { profileEndpoints } from './features/profiles.ts';
import { pushEndpoints } from './features/push.ts';
import { reportEndpoints } from './features/reports.ts';
import { shareVideoEndpoints } from './features/share-videos.ts';
import { socialSignInEndpoints } from './features/social-sign-in.ts';
import { top8Endpoints } from './features/top8.ts';
import { trackEndpoints } from './features/tracks.ts';
import { uploadEndpoints } from './features/uploads.ts';

/** The source of the server's routes, the OpenAPI document and the typed client. */
export const endpoints = {
  ...accountEndpoints,
  ...authEndpoints,
  ...blockEndpoints,
  ...chartEndpoints,
  ...connectionEndpoints,
  ...conversationEndpoints,
  ...exploreEndpoints,
  ...featuredEndpoints,
  ...feedEndpoints,
  ...followEndpoints,
  ...insightEndpoints,
  ...likeEndpoints,
  ...playEndpoints,
  ...profileEndpoints,
  ...pushEndpoints,
  ...reportEndpoints,
  ...shareVideoEndpoints,
  ...socialSignInEndpoints,
  ...top8Endpoints,
  ...trackEndpoints,
  ...uploadEndpoints,
};

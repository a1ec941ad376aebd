import type { Dependencies } from './dependencies.ts';
import { registerAccountRoutes } from './features/account/routes.ts';
import { registerAuthRoutes } from './features/auth/routes.ts';
import { registerBlockRoutes } from './features/blocks/routes.ts';
import { registerExploreRoutes } from './features/explore/routes.ts';
import { registerFeaturedRoutes } from './features/featured/routes.ts';
import { registerFollowRoutes } from './features/follows/routes.ts';
import { registerGenreRoutes } from './features/genres/routes.ts';
import { registerInsightRoutes } from './features/insights/routes.ts';
import { registerLikeRoutes } from './features/likes/routes.ts';
import { registerPlayRoutes } from './features/plays/routes.ts';
import { registerProfileRoutes } from './features/profiles/routes.ts';
import { registerPushRoutes } from './features/push/routes.ts';
import { registerReportRoutes } from './features/reports/routes.ts';
import { registerSocialSignInRoutes } from './features/social-sign-in/routes.ts';
import { registerTop8Routes } from './features/top8/routes.ts';
import type { Router } from './http/router.ts';

export function registerRoutes(router: Router, dependencies: Dependencies): void {
  registerAccountRoutes(router, dependencies);
  registerAuthRoutes(router, dependencies);
  registerBlockRoutes(router, dependencies);
  registerExploreRoutes(router, dependencies);
  registerFollowRoutes(router, dependencies);
  registerGenreRoutes(router, dependencies);
  registerInsightRoutes(router, dependencies);
  registerLikeRoutes(router, dependencies);
  registerPlayRoutes(router, dependencies);
  registerProfileRoutes(router, dependencies);
  registerPushRoutes(router, dependencies);
  registerTop8Routes(router, dependencies);
  registerFeaturedRoutes(router, dependencies);
  registerReportRoutes(router, dependencies);
  registerSocialSignInRoutes(router, dependencies);
}

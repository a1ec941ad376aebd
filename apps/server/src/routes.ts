import type { Dependencies } from './dependencies.ts';
import { registerAccountRoutes } from './features/account/routes.ts';
import { registerAuthRoutes } from './features/auth/routes.ts';
import { registerProfileRoutes } from './features/profiles/routes.ts';
import { registerPushRoutes } from './features/push/routes.ts';
import type { Router } from './http/router.ts';

export function registerRoutes(router: Router, dependencies: Dependencies): void {
  registerAccountRoutes(router, dependencies);
  registerAuthRoutes(router, dependencies);
  registerProfileRoutes(router, dependencies);
  registerPushRoutes(router, dependencies);
}

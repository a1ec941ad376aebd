import { endpoints } from '@music-discovery/contract';
import type { Dependencies } from '../../dependencies.ts';
import type { Router } from '../../http/router.ts';
import { setPushToken } from './set-push-token.ts';

export function registerPushRoutes(router: Router, { database }: Pick<Dependencies, 'database'>): void {
  router.addRoute(endpoints.setPushToken, ({ sessionId, body }) =>
    setPushToken(database, { sessionId, ...body }),
  );
}

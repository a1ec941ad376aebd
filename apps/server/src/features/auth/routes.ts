import { endpoints } from '@music-discovery/contract';
import type { Dependencies } from '../../dependencies.ts';
import type { Router } from '../../http/router.ts';
import { findOrCreateUserId, getCurrentUser } from '../account/account.ts';
import { consumeEmailCode, sendEmailCode } from './email-codes.ts';
import { createSession, deleteSession, renewSession } from './sessions.ts';

export function registerAuthRoutes(router: Router, dependencies: Dependencies): void {
  router.addRoute(endpoints.requestEmailCode, ({ body, ipAddress }) =>
    sendEmailCode(dependencies, { email: body.email, ipAddress }),
  );

  router.addRoute(endpoints.createSession, async ({ body }) => {
    await consumeEmailCode(dependencies, body);
    const userId = await findOrCreateUserId(dependencies, body.email);
    return {
      accessToken: await createSession(dependencies, userId),
      user: await getCurrentUser(dependencies, userId),
    };
  });

  router.addRoute(endpoints.renewSession, async ({ viewerId, sessionId }) => ({
    accessToken: await renewSession(dependencies, sessionId),
    user: await getCurrentUser(dependencies, viewerId),
  }));

  router.addRoute(endpoints.deleteSession, ({ viewerId, sessionId }) =>
    deleteSession(dependencies.database, { userId: viewerId, sessionId }),
  );
}

import type { Dependencies } from './dependencies.ts';
import { deleteExpiredCredentials } from './features/auth/delete-expired-credentials.ts';
import { updateGenreScores } from './features/genres/update-genre-scores.ts';
import { sendPush } from './features/push/send-push.ts';
import { getIdentityProvider } from './features/social-sign-in/identity-provider.ts';
import type { JobHandlers } from './jobs/queues.ts';

export function createJobHandlers(dependencies: Dependencies): JobHandlers {
  return {
    'delete-expired-credentials': () => deleteExpiredCredentials(dependencies),
    'revoke-refresh-token': ({ provider, refreshToken }) =>
      getIdentityProvider(dependencies.socialSignIn, provider).revokeRefreshToken(refreshToken),
    'send-push': (job) => sendPush(dependencies, job),
    'update-genre-scores': () => updateGenreScores(dependencies),
  };
}

import type { Dependencies } from './dependencies.ts';
import { deleteExpiredCredentials } from './features/auth/delete-expired-credentials.ts';
import { runFeedModelJob } from './features/feed/model/model-job.ts';
import { updateGenreScores } from './features/genres/update-genre-scores.ts';
import { deleteExpiredMedia } from './features/media/delete-expired-media.ts';
import { sendPush } from './features/push/send-push.ts';
import { renderShareVideo } from './features/share-videos/render-share-video.ts';
import { getIdentityProvider } from './features/social-sign-in/identity-provider.ts';
import { cutBurst, failBurst } from './features/tracks/cut-burst.ts';
import { failUpload, processUpload } from './features/uploads/process-upload.ts';
import type { JobHandlers } from './jobs/queues.ts';

export function createJobHandlers(dependencies: Dependencies): JobHandlers {
  return {
    'build-feed-model': () => runFeedModelJob(dependencies),
    'delete-expired-credentials': () => deleteExpiredCredentials(dependencies),
    'delete-expired-media': () => deleteExpiredMedia(dependencies),
    'fail-upload': ({ uploadId }) => failUpload(dependencies.database, uploadId),
    'process-audio': ({ uploadId }) => processUpload(dependencies, uploadId),
    'process-image': ({ uploadId }) => processUpload(dependencies, uploadId),
    'fail-burst': (job) => failBurst(dependencies.database, job),
    'cut-burst': (job) => cutBurst(dependencies, job),
    'render-share-video': (video) => renderShareVideo(dependencies, video),
    'revoke-refresh-token': ({ provider, refreshToken }) =>
      getIdentityProvider(dependencies.socialSignIn, provider).revokeRefreshToken(refreshToken),
    'send-push': (job) => sendPush(dependencies, job),
    'update-genre-scores': () => updateGenreScores(dependencies),
  };
}

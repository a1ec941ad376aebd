import { endpoints, trackParamsSchema } from '@music-discovery/contract';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { Dependencies } from '../../dependencies.ts';
import type { Router } from '../../http/router.ts';
import { createMediaNotFoundError } from '../media/media-access.ts';
import { sendMediaFile } from '../media/send-media-file.ts';
import { getShareVideo, requestShareVideo } from './share-videos.ts';
import { buildVideoKey, findVideoContent } from './video-content.ts';

export function registerShareVideoRoutes(
  router: Router,
  dependencies: Pick<Dependencies, 'clock' | 'config' | 'database' | 'jobQueue' | 'mediaStore'>,
): void {
  router.addRoute(endpoints.requestShareVideo, ({ viewerId, params }) =>
    requestShareVideo(dependencies, { viewerId, ...params }),
  );
  router.addRoute(endpoints.getShareVideo, ({ viewerId, params }) =>
    getShareVideo(dependencies, { viewerId, ...params }),
  );

  router.app.withTypeProvider<ZodTypeProvider>().route({
    method: ['GET', 'HEAD'],
    url: '/media/tracks/:trackId/share-videos/:version.mp4',
    schema: { params: trackParamsSchema.extend({ version: z.string() }) },
    handler: async ({ params }, reply) => {
      const content = await findVideoContent(dependencies, params.trackId);
      if (content?.version !== params.version) throw createMediaNotFoundError();
      return sendMediaFile(dependencies.mediaStore, reply, {
        key: buildVideoKey(content),
        contentType: 'video/mp4',
      });
    },
  });
}

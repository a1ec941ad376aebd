import { idSchema, trackParamsSchema, uploadParamsSchema } from '@music-discovery/contract';
import { create as createContentDisposition } from 'content-disposition';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Dependencies } from '../../dependencies.ts';
import type { Router } from '../../http/router.ts';
import {
  createMediaNotFoundError,
  requireServedAvatar,
  requireServedOriginal,
  requireServedPreview,
  requireServedTrack,
} from './media-access.ts';
import { buildBurstKey, buildImageKey, buildStreamKey, imageVariants } from './media-keys.ts';
import { sendMediaFile, type MediaFile } from './send-media-file.ts';
import { requireSignedUrl, type UrlDependencies } from './signed-urls.ts';

type MediaDependencies = UrlDependencies & Pick<Dependencies, 'database' | 'mediaStore'>;

const burstParamsSchema = trackParamsSchema.extend({ burstStartMs: z.coerce.number().int().min(0) });
const imageParamsSchema = uploadParamsSchema.extend({ variant: z.enum(imageVariants) });
const coverParamsSchema = imageParamsSchema.extend({ trackId: idSchema });

/** Serves the URLs of media-urls.ts. */
export function registerMediaRoutes({ app }: Router, dependencies: MediaDependencies): void {
  const { database, mediaStore } = dependencies;

  function addFileRoute<Params>(
    url: string,
    paramsSchema: z.ZodType<Params>,
    resolveFile: (params: Params, request: FastifyRequest) => Promise<MediaFile>,
  ): void {
    app.route({
      method: ['GET', 'HEAD'],
      url,
      schema: { params: paramsSchema },
      handler: async (request, reply) =>
        sendMediaFile(mediaStore, reply, await resolveFile(request.params as Params, request)),
    });
  }

  function requireSignature({ url, query }: FastifyRequest): void {
    requireSignedUrl(dependencies, url.replace(/\?.*/, ''), query);
  }

  addFileRoute('/media/tracks/:trackId/audio.m4a', trackParamsSchema, async ({ trackId }, request) => {
    requireSignature(request);
    const track = await requireServedTrack(database, trackId);
    return { key: buildStreamKey(track.audioUploadId), contentType: 'audio/mp4' };
  });

  // A Burst that the artist has moved stays available, because feeds that are already loaded refer to it.
  addFileRoute('/media/tracks/:trackId/bursts/:burstStartMs.m4a', burstParamsSchema, async (params) => {
    const track = await requireServedTrack(database, params.trackId);
    if (track.state !== 'published') throw createMediaNotFoundError();
    return { key: buildBurstKey(params.trackId, params.burstStartMs), contentType: 'audio/mp4' };
  });

  addFileRoute(
    '/media/tracks/:trackId/covers/:uploadId/:variant.jpg',
    coverParamsSchema,
    async (params, request) => {
      const track = await requireServedTrack(database, params.trackId);
      if (track.coverUploadId !== params.uploadId) throw createMediaNotFoundError();
      if (track.state !== 'published') requireSignature(request);
      return { key: buildImageKey(params.uploadId, params.variant), contentType: 'image/jpeg' };
    },
  );

  addFileRoute('/media/tracks/:trackId/original', trackParamsSchema, async ({ trackId }, request) => {
    requireSignature(request);
    const { originalKey, fileName } = await requireServedOriginal(database, trackId);
    const headers = { 'content-disposition': createContentDisposition(fileName) };
    return { key: originalKey, contentType: 'application/octet-stream', headers };
  });

  addFileRoute('/media/uploads/:uploadId/preview.m4a', uploadParamsSchema, async ({ uploadId }, request) => {
    requireSignature(request);
    await requireServedPreview(database, uploadId);
    return { key: buildStreamKey(uploadId), contentType: 'audio/mp4' };
  });

  addFileRoute('/media/avatars/:uploadId/:variant.jpg', imageParamsSchema, async ({ uploadId, variant }) => {
    await requireServedAvatar(database, uploadId);
    return { key: buildImageKey(uploadId, variant), contentType: 'image/jpeg' };
  });
}

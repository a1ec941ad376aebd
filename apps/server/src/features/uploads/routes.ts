import { endpoints, uploadParamsSchema } from '@music-discovery/contract';
import type { FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { Dependencies } from '../../dependencies.ts';
import type { Router } from '../../http/router.ts';
import { requireSignedUrl, type UrlDependencies } from '../media/signed-urls.ts';
import { buildUploadPath, createUpload } from './create-upload.ts';
import { getUpload } from './get-upload.ts';
import { receiveUpload } from './receive-upload.ts';

type UploadDependencies = UrlDependencies &
  Pick<Dependencies, 'database' | 'jobQueue' | 'mediaStore' | 'rateLimiter'>;

/** `scope` is a plugin's own instance, so the other routes keep their JSON parser. */
function registerUploadUrlRoute(scope: FastifyInstance, dependencies: UploadDependencies): void {
  scope.addContentTypeParser('*', (_request, _body, done) => done(null));
  scope.addHook('onRequest', (request, _reply, done) => {
    // Phones send the type that the file's provider reports, and Fastify rejects a malformed one.
    delete request.raw.headers['content-type'];
    done();
  });

  scope.withTypeProvider<ZodTypeProvider>().route({
    method: 'PUT',
    url: buildUploadPath(':uploadId'),
    schema: { summary: "Receives an upload's raw bytes", params: uploadParamsSchema },
    handler: async ({ params: { uploadId }, query, headers, raw: body }, reply) => {
      requireSignedUrl(dependencies, buildUploadPath(uploadId), query);
      try {
        await receiveUpload(dependencies, { uploadId, body, contentLength: headers['content-length'] });
      } finally {
        // Discards the unread part of `body`. Some clients read the response only after sending all of it.
        body.resume();
      }
      return reply.status(204).send();
    },
  });
}

export function registerUploadRoutes(router: Router, dependencies: UploadDependencies): void {
  router.addRoute(endpoints.createUpload, ({ viewerId, body }) =>
    createUpload(dependencies, { viewerId, ...body }),
  );
  router.addRoute(endpoints.getUpload, ({ viewerId, params }) =>
    getUpload(dependencies, { viewerId, ...params }),
  );
  router.app.register((scope, _options, done) => {
    registerUploadUrlRoute(scope, dependencies);
    done();
  });
}

import { ApiError, maxUploadBytes, type UploadInput } from '@music-discovery/contract';
import { addHours } from 'date-fns/addHours';
import type { Dependencies } from '../../dependencies.ts';
import { createSignedUrl, type UrlDependencies } from '../media/signed-urls.ts';

const uploadUrlLifetimeHours = 1;

export function buildUploadPath(uploadId: string): string {
  return `/media/uploads/${uploadId}`;
}

/** The owner's download is saved under this name, so it must not be a path. */
function sanitizeFileName(fileName: string): string {
  return fileName.replace(/[/\\\p{Cc}]|^\.+$/gu, '_');
}

export async function createUpload(
  dependencies: UrlDependencies & Pick<Dependencies, 'database' | 'rateLimiter'>,
  { viewerId, kind, fileName, sizeBytes }: UploadInput & { viewerId: string },
): Promise<{ id: string; uploadUrl: string }> {
  const { clock, database, rateLimiter } = dependencies;
  if (sizeBytes > maxUploadBytes[kind]) {
    throw new ApiError(
      'file_too_large',
      `sizeBytes must be at most ${maxUploadBytes[kind]}, received ${sizeBytes}`,
    );
  }
  await rateLimiter.consumeLimit('uploads', viewerId);

  const createdAt = clock.getNow();
  const { id } = await database
    .insertInto('uploads')
    .values({
      ownerId: viewerId,
      kind,
      state: 'pending',
      fileName: sanitizeFileName(fileName),
      sizeBytes,
      createdAt,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  const expiresAt = addHours(createdAt, uploadUrlLifetimeHours);
  return { id, uploadUrl: createSignedUrl(dependencies, buildUploadPath(id), expiresAt) };
}

import { ApiError, type UploadKind } from '@music-discovery/contract';
import type { Database } from '../../database/database.ts';
import { createUploadNotFoundError, selectOwnUpload, type ViewerAndUpload } from './get-upload.ts';

/** In a transaction, this also keeps the upload from expiring before the commit. */
export async function requireReadyUpload(
  database: Database,
  { viewerId, uploadId, kind }: ViewerAndUpload & { kind: UploadKind },
): Promise<void> {
  const upload = await selectOwnUpload(database, { viewerId, uploadId })
    .select(['kind', 'state'])
    .forKeyShare()
    .executeTakeFirstOrThrow(() => createUploadNotFoundError(uploadId));
  if (upload.kind !== kind) {
    throw new ApiError('invalid_input', `Upload ${uploadId} must have kind ${kind}, but has ${upload.kind}`);
  }
  if (upload.state !== 'ready') {
    throw new ApiError('upload_not_ready', `Upload ${uploadId} must be ready, but is ${upload.state}`);
  }
}

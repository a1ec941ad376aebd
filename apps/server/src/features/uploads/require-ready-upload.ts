import { ApiError } from '@music-discovery/contract';
import type { Selectable } from 'kysely';
import type { Database } from '../../database/database.ts';
import type { Tables } from '../../database/tables.ts';

type UploadRow = Selectable<Tables['uploads']>;

export async function requireReadyUpload(
  database: Database,
  { viewerId, uploadId, kind }: { viewerId: string; uploadId: string; kind: UploadRow['kind'] },
): Promise<UploadRow> {
  const upload = await database
    .selectFrom('uploads')
    .selectAll()
    .where('id', '=', uploadId)
    .where('ownerId', '=', viewerId)
    .executeTakeFirstOrThrow(() => new ApiError('not_found', `Upload ${uploadId} was not found`));
  if (upload.kind !== kind) {
    throw new ApiError('invalid_input', `Upload ${uploadId} must have kind ${kind}, but has ${upload.kind}`);
  }
  if (upload.state !== 'ready') {
    throw new ApiError('upload_not_ready', `Upload ${uploadId} must be ready, but is ${upload.state}`);
  }
  return upload;
}

import { ApiError, type Upload, type UploadAudio, type UploadKind } from '@music-discovery/contract';
import type { SelectQueryBuilder } from 'kysely';
import type { Database } from '../../database/database.ts';
import type { Tables } from '../../database/tables.ts';
import type { Dependencies } from '../../dependencies.ts';
import { buildPreviewUrl } from '../media/media-urls.ts';
import type { UrlDependencies } from '../media/signed-urls.ts';

type UploadDependencies = UrlDependencies & Pick<Dependencies, 'database'>;

interface ViewerAndUpload {
  viewerId: string;
  uploadId: string;
}

export function createUploadNotFoundError(uploadId: string): ApiError {
  return new ApiError('not_found', `Upload ${uploadId} was not found`);
}

function selectOwnUpload(
  database: Database,
  { viewerId, uploadId }: ViewerAndUpload,
): SelectQueryBuilder<Tables, 'uploads', object> {
  return database
    .selectFrom('uploads')
    .where('id', '=', uploadId)
    .where('ownerId', '=', viewerId)
    .where('expiredAt', 'is', null);
}

/** The caller has checked that `uploadId` is ready audio and belongs to the viewer. */
export async function loadUploadAudio(
  dependencies: UploadDependencies,
  uploadId: string,
): Promise<UploadAudio> {
  const analysis = await dependencies.database
    .selectFrom('audioAnalyses')
    .select(['durationMs', 'waveformPeaks', 'suggestedBurstStartMs'])
    .where('uploadId', '=', uploadId)
    .executeTakeFirstOrThrow(() => createUploadNotFoundError(uploadId));
  return {
    ...analysis,
    waveformPeaks: Array.from(analysis.waveformPeaks),
    previewUrl: buildPreviewUrl(dependencies, uploadId),
  };
}

export async function getUpload(
  dependencies: UploadDependencies,
  { viewerId, uploadId }: ViewerAndUpload,
): Promise<Upload> {
  const upload = await selectOwnUpload(dependencies.database, { viewerId, uploadId })
    .select(['id', 'kind', 'state', 'errorCode'])
    .executeTakeFirstOrThrow(() => createUploadNotFoundError(uploadId));
  const isReadyAudio = upload.kind === 'audio' && upload.state === 'ready';
  return { ...upload, audio: isReadyAudio ? await loadUploadAudio(dependencies, uploadId) : null };
}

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

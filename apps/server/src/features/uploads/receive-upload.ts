import { ApiError } from '@music-discovery/contract';
import { randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import type { Dependencies } from '../../dependencies.ts';
import { buildUploadDirectoryKey } from '../media/media-keys.ts';
import { throwStoreError } from '../media/media-store.ts';
import { isAccountEnabled } from '../visibility/visibility.ts';
import { createUploadNotFoundError } from './get-upload.ts';

interface UploadRequest {
  uploadId: string;
  body: Readable;
  /** Undefined for a chunked body. */
  contentLength: string | undefined;
}

function createSizeError(sizeBytes: number, receivedBytes: number): ApiError {
  return new ApiError(
    receivedBytes > sizeBytes ? 'file_too_large' : 'invalid_input',
    `The body must have the upload's sizeBytes of ${sizeBytes}, received ${receivedBytes}`,
  );
}

function createNotPendingError(uploadId: string): ApiError {
  return new ApiError('upload_not_pending', `Upload ${uploadId} has already received its file`);
}

/** Yields the chunks of `body`, and throws unless they add up to `sizeBytes`. */
async function* readExactSize(body: Readable, sizeBytes: number): AsyncGenerator<Buffer> {
  let receivedBytes = 0;
  try {
    // Destroying `body` would close the connection before the error response is sent.
    for await (const chunk of body.iterator({ destroyOnReturn: false }) as AsyncIterable<Buffer>) {
      receivedBytes += chunk.length;
      if (receivedBytes > sizeBytes) break;
      yield chunk;
    }
  } catch (error) {
    // A lost connection is reported below as a short body (400), not as a server error.
    if (error !== body.errored) throw error;
  }
  if (receivedBytes !== sizeBytes) throw createSizeError(sizeBytes, receivedBytes);
}

/** Streams `body` to the media store and queues its processing. After a failure the upload stays `pending`. */
export async function receiveUpload(
  { database, jobQueue, mediaStore }: Pick<Dependencies, 'database' | 'jobQueue' | 'mediaStore'>,
  { uploadId, body, contentLength }: UploadRequest,
): Promise<void> {
  const { kind, state, sizeBytes } = await database
    .selectFrom('uploads')
    .innerJoin('users', 'users.id', 'uploads.ownerId')
    .select(['kind', 'state', 'sizeBytes'])
    .where('uploads.id', '=', uploadId)
    .where(isAccountEnabled)
    .executeTakeFirstOrThrow(() => createUploadNotFoundError(uploadId));
  if (state !== 'pending') throw createNotPendingError(uploadId);
  if (contentLength !== undefined && Number(contentLength) !== sizeBytes) {
    throw createSizeError(sizeBytes, Number(contentLength));
  }

  // Each request writes to its own directory, so a concurrent one cannot overwrite a validated file.
  const requestDirectoryKey = `${buildUploadDirectoryKey(uploadId)}/${randomUUID()}`;
  const originalKey = `${requestDirectoryKey}/original`;
  const content = Readable.from(readExactSize(body, sizeBytes), { objectMode: false });
  await mediaStore.writeFile(originalKey, content).catch(throwStoreError);

  const isAccepted = await database.transaction().execute(async (transaction) => {
    const { numUpdatedRows } = await transaction
      .updateTable('uploads')
      .set({ state: 'processing', originalKey })
      .where('id', '=', uploadId)
      .where('state', '=', 'pending')
      .executeTakeFirstOrThrow();
    if (numUpdatedRows === 0n) return false;
    await jobQueue.enqueueJob(transaction, kind === 'audio' ? 'process-audio' : 'process-image', {
      uploadId,
    });
    return true;
  });
  if (!isAccepted) {
    await mediaStore.deleteDirectory(requestDirectoryKey);
    throw createNotPendingError(uploadId);
  }
}

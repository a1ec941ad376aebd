import type { UploadErrorCode, UploadKind } from '@music-discovery/contract';
import type { NotNull } from 'kysely';
import path from 'node:path';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import type { Database } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { copyFromMediaStore, copyToMediaStore } from '../media/local-files.ts';
import { buildImageKey, buildStreamKey, imageVariants } from '../media/media-keys.ts';
import { runInTemporaryDirectory } from '../media/temporary-directory.ts';
import { convertAudio } from './audio/convert-audio.ts';
import { convertImage } from './convert-image.ts';
import { InvalidFileError } from './invalid-file-error.ts';

type ProcessingDependencies = Pick<Dependencies, 'database' | 'logger' | 'mediaStore'>;

interface ReceivedUpload {
  id: string;
  kind: UploadKind;
  originalKey: string;
}

type UploadOutcome = { state: 'ready' } | { state: 'rejected'; errorCode: UploadErrorCode };

/** Returns false if another run of the job has already set an outcome. */
async function setUploadOutcome(
  database: Database,
  uploadId: string,
  outcome: UploadOutcome,
): Promise<boolean> {
  const { numUpdatedRows } = await database
    .updateTable('uploads')
    .set(outcome)
    .where('id', '=', uploadId)
    .where('state', '=', 'processing')
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0n;
}

async function processAudio(
  { database, mediaStore }: ProcessingDependencies,
  upload: ReceivedUpload,
): Promise<void> {
  const analysis = await runInTemporaryDirectory(async (directoryPath) => {
    // With no extension, ffmpeg detects the format from the content alone.
    const originalPath = path.join(directoryPath, 'original');
    const streamPath = path.join(directoryPath, 'stream.m4a');
    await copyFromMediaStore(mediaStore, upload.originalKey, originalPath);
    const audioAnalysis = await convertAudio(originalPath, streamPath);
    await copyToMediaStore(mediaStore, streamPath, buildStreamKey(upload.id));
    return audioAnalysis;
  });

  await database.transaction().execute(async (transaction) => {
    if (!(await setUploadOutcome(transaction, upload.id, { state: 'ready' }))) return;
    await transaction
      .insertInto('audioAnalyses')
      .values({ uploadId: upload.id, ...analysis })
      .execute();
  });
}

async function processImage(
  { database, mediaStore }: ProcessingDependencies,
  upload: ReceivedUpload,
): Promise<void> {
  const images = await convertImage(await buffer(await mediaStore.readFile(upload.originalKey)), upload.kind);
  for (const variant of imageVariants) {
    await mediaStore.writeFile(buildImageKey(upload.id, variant), Readable.from(images[variant]));
  }
  await setUploadOutcome(database, upload.id, { state: 'ready' });
}

export async function processUpload(dependencies: ProcessingDependencies, uploadId: string): Promise<void> {
  const { database, logger } = dependencies;
  const upload = await database
    .selectFrom('uploads')
    .select(['id', 'kind', 'originalKey'])
    .where('id', '=', uploadId)
    .where('state', '=', 'processing')
    .$narrowType<{ originalKey: NotNull }>()
    .executeTakeFirst();
  if (!upload) return;

  try {
    if (upload.kind === 'audio') await processAudio(dependencies, upload);
    else await processImage(dependencies, upload);
  } catch (error) {
    if (!(error instanceof InvalidFileError)) throw error;
    logger.info({ uploadId, errorCode: error.code, reason: error.message }, 'Upload rejected');
    await setUploadOutcome(database, uploadId, { state: 'rejected', errorCode: error.code });
  }
}

/** Runs when `processUpload` has exhausted its retries. */
export async function failUpload(database: Database, uploadId: string): Promise<void> {
  await setUploadOutcome(database, uploadId, { state: 'rejected', errorCode: 'processing_failed' });
}

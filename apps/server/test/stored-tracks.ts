import {
  buildBurstKey,
  buildImageKey,
  buildStreamKey,
  buildUploadDirectoryKey,
} from '../src/features/media/media-keys.ts';
import { createTrack, createUpload } from './factories.ts';

// These factories write each file's key as its content, so a test that needs no real media runs no ffmpeg.

function writePlaceholderFiles(mediaStore, keys) {
  for (const key of keys) mediaStore.files.set(key, Buffer.from(key));
}

/** `createTrack` with an audio analysis and files, whose keys are in `fileKeys`. */
export async function createStoredTrack({ database, mediaStore }, overrides) {
  const track = await createTrack(database, overrides);
  const uploadId = track.audioUploadId;
  const originalKey = `${buildUploadDirectoryKey(uploadId)}/original`;
  await database.updateTable('uploads').set({ originalKey }).where('id', '=', uploadId).execute();
  await insertAudioAnalysis(database, uploadId);
  const fileKeys = [
    originalKey,
    buildStreamKey(uploadId),
    buildBurstKey(track.id, track.burstStartMs),
    buildImageKey(track.coverUploadId, 'full'),
    buildImageKey(track.coverUploadId, 'thumbnail'),
  ];
  writePlaceholderFiles(mediaStore, fileKeys);
  return { ...track, fileKeys };
}

/** A ready upload with one file. Audio lasts 3 minutes. */
export async function createStoredUpload({ database, mediaStore }, overrides) {
  const upload = await createUpload(database, overrides);
  if (upload.kind === 'audio') await insertAudioAnalysis(database, upload.id);
  const fileKey = upload.kind === 'audio' ? buildStreamKey(upload.id) : buildImageKey(upload.id, 'thumbnail');
  writePlaceholderFiles(mediaStore, [fileKey]);
  return { ...upload, fileKey };
}

export function insertAudioAnalysis(database, uploadId) {
  const analysis = {
    durationMs: 180_000,
    suggestedBurstStartMs: 42_000,
    waveformPeaks: Buffer.alloc(720, 128),
    loudnessProfile: Buffer.alloc(0),
  };
  return database
    .insertInto('audioAnalyses')
    .values({ uploadId, ...analysis })
    .execute();
}

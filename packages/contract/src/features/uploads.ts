import { z } from 'zod';
import type { EndpointTable } from '../endpoint.ts';
import { limits } from '../limits.ts';
import { createTextSchema, idSchema } from '../text.ts';
import { waveformPeaksSchema } from './waveform.ts';

const uploadKindSchema = z.enum(['audio', 'cover', 'avatar']);

export type UploadKind = z.output<typeof uploadKindSchema>;

const uploadStateSchema = z.enum(['pending', 'processing', 'ready', 'rejected']);

export type UploadState = z.output<typeof uploadStateSchema>;

/** `processing_failed` is a server error, so the same file can be retried. The others mean an invalid file. */
const uploadErrorCodeSchema = z.enum([
  'file_too_large',
  'audio_too_short',
  'audio_too_long',
  'audio_truncated',
  'audio_unreadable',
  'image_too_small',
  'image_unreadable',
  'processing_failed',
]);

export type UploadErrorCode = z.output<typeof uploadErrorCodeSchema>;

export const maxUploadBytes: Record<UploadKind, number> = {
  audio: limits.maxAudioBytes,
  cover: limits.maxImageBytes,
  avatar: limits.maxImageBytes,
};

const audioFileExtensions = ['mp3', 'm4a', 'wav'] as const;

/** The phone's check before an upload. The server detects the format from the content. */
export function hasAudioFileExtension(fileName: string): boolean {
  const normalizedName = fileName.trim().toLowerCase();
  return audioFileExtensions.some((extension) => normalizedName.endsWith(`.${extension}`));
}

/** The input of the Burst picker. */
export const uploadAudioSchema = z.object({
  durationMs: z.int(),
  /** One value per `waveformIntervalMs`. */
  waveformPeaks: waveformPeaksSchema,
  suggestedBurstStartMs: z.int(),
  previewUrl: z.string(),
});

export type UploadAudio = z.output<typeof uploadAudioSchema>;

const uploadSchema = z.object({
  id: idSchema,
  kind: uploadKindSchema,
  state: uploadStateSchema,
  errorCode: uploadErrorCodeSchema.nullable(),
  /** Null unless the upload is ready audio. */
  audio: uploadAudioSchema.nullable(),
});

export type Upload = z.output<typeof uploadSchema>;

const uploadInputSchema = z.object({
  kind: uploadKindSchema,
  fileName: createTextSchema(1, limits.maxFileNameLength),
  sizeBytes: z.int().min(0),
});

export type UploadInput = z.output<typeof uploadInputSchema>;

export const uploadParamsSchema = z.object({ uploadId: idSchema });

export const uploadEndpoints = {
  createUpload: {
    method: 'POST',
    path: '/uploads',
    summary: 'Returns a short-lived URL. A PUT of the raw bytes to it starts processing',
    access: 'session',
    body: uploadInputSchema,
    response: z.object({ id: idSchema, uploadUrl: z.string() }),
  },
  getUpload: {
    method: 'GET',
    path: '/uploads/:uploadId',
    summary: "Returns one of the caller's uploads",
    access: 'session',
    params: uploadParamsSchema,
    response: uploadSchema,
  },
} as const satisfies EndpointTable;

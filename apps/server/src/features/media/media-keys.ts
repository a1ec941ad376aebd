// Every file is in the directory of one upload or one track, and is deleted with that directory.

export const imageVariants = ['full', 'thumbnail'] as const;

export type ImageVariant = (typeof imageVariants)[number];

export function buildUploadDirectoryKey(uploadId: string): string {
  return `uploads/${uploadId}`;
}

/** The full-length audio that is served to listeners. */
export function buildStreamKey(audioUploadId: string): string {
  return `${buildUploadDirectoryKey(audioUploadId)}/stream.m4a`;
}

export function buildImageKey(imageUploadId: string, variant: ImageVariant): string {
  return `${buildUploadDirectoryKey(imageUploadId)}/${variant}.jpg`;
}

export function buildTrackDirectoryKey(trackId: string): string {
  return `tracks/${trackId}`;
}

export function buildBurstKey(trackId: string, burstStartMs: number): string {
  return `${buildTrackDirectoryKey(trackId)}/bursts/${burstStartMs}.m4a`;
}

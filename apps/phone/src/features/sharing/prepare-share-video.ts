import { endpoints, type ApiClient, type Track } from '@music-discovery/contract';
import type { DownloadedFile, Sharing } from './sharing.ts';

const pollIntervalMs = 500;
const renderTimeoutMs = 45_000;

export class RenderTimeoutError extends Error {
  override readonly name = 'RenderTimeoutError';
}

/** Requests the track's share video, waits until it is rendered, and downloads it. */
export async function prepareShareVideo(
  { api, sharing }: { api: ApiClient; sharing: Sharing },
  track: Track,
  signal: AbortSignal,
): Promise<DownloadedFile> {
  const params = { trackId: track.id };
  const deadlineMs = Date.now() + renderTimeoutMs;
  let video = await api.callEndpoint(endpoints.requestShareVideo, { params });
  while (video.state === 'rendering') {
    if (Date.now() >= deadlineMs) {
      throw new RenderTimeoutError(
        `The video of track ${track.id} was not ready after ${renderTimeoutMs} ms`,
      );
    }
    await new Promise<void>((resolve) => setTimeout(resolve, pollIntervalMs));
    signal.throwIfAborted();
    video = await api.callEndpoint(endpoints.getShareVideo, { params });
  }
  if (video.videoUrl === null) throw new Error(`The video of track ${track.id} has state ${video.state}`);

  const fileName = `${track.title} - ${track.artist.displayName}.mp4`;
  return sharing.downloadFile({ url: video.videoUrl, fileName, signal });
}

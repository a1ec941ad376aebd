import { endpoints, type ApiClient, type Track } from '@music-discovery/contract';
import type { DownloadedFile, Sharing } from './sharing.ts';

const pollIntervalMs = 500;
const videoTimeoutMs = 45_000;

interface VideoDependencies {
  api: ApiClient;
  sharing: Sharing;
}

export class VideoTimeoutError extends Error {
  override readonly name = 'VideoTimeoutError';
}

async function renderAndDownloadVideo(
  { api, sharing }: VideoDependencies,
  track: Track,
  signal: AbortSignal,
): Promise<DownloadedFile> {
  const params = { trackId: track.id };
  let video = await api.callEndpoint(endpoints.requestShareVideo, { params });
  while (video.state === 'rendering') {
    await new Promise<void>((resolve) => setTimeout(resolve, pollIntervalMs));
    signal.throwIfAborted();
    video = await api.callEndpoint(endpoints.getShareVideo, { params });
  }
  if (video.videoUrl === null) throw new Error(`The video of track ${track.id} has state ${video.state}`);

  const fileName = `${track.title} - ${track.artist.displayName}.mp4`;
  return sharing.downloadFile({ url: video.videoUrl, fileName, signal });
}

/** Requests and downloads the track's share video. One timeout covers the render and the download. */
export async function prepareShareVideo(
  dependencies: VideoDependencies,
  track: Track,
  signal: AbortSignal,
): Promise<DownloadedFile> {
  const timeoutSignal = AbortSignal.timeout(videoTimeoutMs);
  try {
    return await renderAndDownloadVideo(dependencies, track, AbortSignal.any([signal, timeoutSignal]));
  } catch (error) {
    if (!timeoutSignal.aborted) throw error;
    throw new VideoTimeoutError(`The video of track ${track.id} was not ready after ${videoTimeoutMs} ms`, {
      cause: error,
    });
  }
}

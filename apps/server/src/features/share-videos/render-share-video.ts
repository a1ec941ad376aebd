import { buffer } from 'node:stream/consumers';
import type { Dependencies } from '../../dependencies.ts';
import { copyToMediaStore } from '../media/local-files.ts';
import { buildBurstKey, buildImageKey } from '../media/media-keys.ts';
import type { MediaStore } from '../media/media-store.ts';
import { runInTemporaryDirectory } from '../media/temporary-directory.ts';
import { drawFrame } from './draw-frame.ts';
import { encodeVideo } from './encode-video.ts';
import {
  buildVideoDirectoryKey,
  buildVideoKey,
  findVideoContent,
  type VideoContent,
  type VideoVersion,
} from './video-content.ts';
import { findVideoState, setVideoState } from './video-state.ts';

type RenderDependencies = Pick<Dependencies, 'clock' | 'config' | 'database' | 'mediaStore'>;

async function writeVideoFile(mediaStore: MediaStore, content: VideoContent): Promise<void> {
  const cover = await buffer(await mediaStore.readFile(buildImageKey(content.coverUploadId, 'full')));
  const burst = await buffer(
    await mediaStore.readFile(buildBurstKey(content.trackId, content.servedBurstStartMs)),
  );
  const frame = await drawFrame(content, cover);
  await runInTemporaryDirectory(async (directoryPath) => {
    const videoPath = await encodeVideo(directoryPath, { frame, burst, burstPeaks: [...content.burstPeaks] });
    await copyToMediaStore(mediaStore, videoPath, buildVideoKey(content));
  });
}

/** Deletes every video of the track but that of its current version, if it has one. */
async function deleteOutdatedVideos(dependencies: RenderDependencies, trackId: string): Promise<void> {
  const content = await findVideoContent(dependencies, trackId);
  const outdatedVideos = await dependencies.database
    .deleteFrom('shareVideos')
    .where('trackId', '=', trackId)
    .where('version', 'is distinct from', content?.version ?? null)
    .returning(['trackId', 'version'])
    .execute();
  for (const video of outdatedVideos) {
    await dependencies.mediaStore.deleteDirectory(buildVideoDirectoryKey(video));
  }
}

export async function renderShareVideo(dependencies: RenderDependencies, video: VideoVersion): Promise<void> {
  const content = await findVideoContent(dependencies, video.trackId);
  const state = await findVideoState(dependencies.database, video);
  if (content?.version === video.version && state === 'rendering') {
    try {
      await writeVideoFile(dependencies.mediaStore, content);
    } catch (error) {
      await setVideoState(dependencies, video, 'failed');
      throw error;
    }
    await setVideoState(dependencies, video, 'ready');
  }
  // The track can be edited or removed while ffmpeg runs, so this can delete the new video too.
  await deleteOutdatedVideos(dependencies, video.trackId);
}

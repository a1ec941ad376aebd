import { ApiError, type ShareVideo } from '@music-discovery/contract';
import { subMinutes } from 'date-fns/subMinutes';
import type { Dependencies } from '../../dependencies.ts';
import { requireAvailableTrack, type ViewerAndTrack } from '../visibility/visibility.ts';
import { findVideoContent, type ContentDependencies, type VideoVersion } from './video-content.ts';
import { findVideoState } from './video-state.ts';

/** A row is still `rendering` after this long if every attempt of its job was killed. */
const renderTimeoutMinutes = 5;

async function requireCurrentVersion(
  dependencies: ContentDependencies,
  { viewerId, trackId }: ViewerAndTrack,
): Promise<VideoVersion> {
  await requireAvailableTrack(dependencies.database, { viewerId, trackId });
  const content = await findVideoContent(dependencies, trackId);
  if (!content) throw new ApiError('forbidden', `isShareVideoEnabled is false for track ${trackId}`);
  return { trackId, version: content.version };
}

async function loadShareVideo(
  { config, database }: ContentDependencies,
  video: VideoVersion,
): Promise<ShareVideo> {
  const { trackId, version } = video;
  const state = await findVideoState(database, video);
  if (!state) throw new ApiError('not_found', `Track ${trackId} has no share video with version ${version}`);
  const videoUrl = `${config.PUBLIC_BASE_URL}/media/tracks/${trackId}/share-videos/${version}.mp4`;
  return { state, videoUrl: state === 'ready' ? videoUrl : null };
}

export async function getShareVideo(
  dependencies: ContentDependencies,
  request: ViewerAndTrack,
): Promise<ShareVideo> {
  return loadShareVideo(dependencies, await requireCurrentVersion(dependencies, request));
}

export async function requestShareVideo(
  dependencies: Pick<Dependencies, 'clock' | 'config' | 'database' | 'jobQueue'>,
  request: ViewerAndTrack,
): Promise<ShareVideo> {
  const { clock, database, jobQueue } = dependencies;
  const video = await requireCurrentVersion(dependencies, request);
  const row = { ...video, state: 'rendering', updatedAt: clock.getNow() } as const;
  const timedOutBefore = subMinutes(row.updatedAt, renderTimeoutMinutes);

  await database.transaction().execute(async (transaction) => {
    // Of concurrent requests only one writes the row, and only that one enqueues a job.
    const writtenRow = await transaction
      .insertInto('shareVideos')
      .values(row)
      .onConflict((conflict) =>
        conflict
          .columns(['trackId', 'version'])
          .doUpdateSet(row)
          .where((eb) =>
            eb.or([
              eb('shareVideos.state', '=', 'failed'),
              eb('shareVideos.state', '=', 'rendering').and('shareVideos.updatedAt', '<', timedOutBefore),
            ]),
          ),
      )
      .returning('version')
      .executeTakeFirst();
    if (writtenRow) await jobQueue.enqueueJob(transaction, 'render-share-video', video);
  });
  return loadShareVideo(dependencies, video);
}

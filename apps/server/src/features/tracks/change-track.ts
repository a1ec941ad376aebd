import type { Track, TrackChanges } from '@music-discovery/contract';
import { lockTracks } from '../../database/row-locks.ts';
import type { Dependencies } from '../../dependencies.ts';
import { requireReadyUpload } from '../uploads/get-upload.ts';
import type { ViewerAndTrack } from '../visibility/visibility.ts';
import { loadTrack, type TrackDependencies } from './load-tracks.ts';
import { requireEditableTrack, requireOwnTrack } from './own-track.ts';
import { deleteTracks } from './remove-tracks.ts';
import { requireValidBurstStart } from './require-burst-start.ts';

export type TrackChangeDependencies = TrackDependencies & Pick<Dependencies, 'jobQueue'>;

export async function publishTrack(
  dependencies: TrackChangeDependencies,
  { viewerId, trackId }: ViewerAndTrack,
): Promise<Track> {
  const { database, jobQueue } = dependencies;
  await database.transaction().execute(async (transaction) => {
    await lockTracks(transaction, [trackId]);
    const { state, burstStartMs } = await requireEditableTrack(transaction, { viewerId, trackId });
    if (state !== 'draft' && state !== 'failed') return;
    await transaction.updateTable('tracks').set({ state: 'processing' }).where('id', '=', trackId).execute();
    await jobQueue.enqueueJob(transaction, 'cut-burst', { trackId, burstStartMs });
  });
  return loadTrack(dependencies, { viewerId, trackId });
}

export async function updateTrack(
  dependencies: TrackChangeDependencies,
  { viewerId, trackId, changes }: ViewerAndTrack & { changes: TrackChanges },
): Promise<Track> {
  const { database, jobQueue } = dependencies;
  await database.transaction().execute(async (transaction) => {
    await lockTracks(transaction, [trackId]);
    const track = await requireEditableTrack(transaction, { viewerId, trackId });
    const burstStartMs = changes.burstStartMs ?? track.burstStartMs;
    requireValidBurstStart(burstStartMs, track.durationMs);
    if (changes.coverUploadId !== undefined) {
      await requireReadyUpload(transaction, { viewerId, uploadId: changes.coverUploadId, kind: 'cover' });
    }

    await transaction
      .updateTable('tracks')
      .set({ ...changes, burstStartMs })
      .where('id', '=', trackId)
      .execute();
    const needsBurst = track.state === 'processing' || track.state === 'published';
    if (needsBurst && burstStartMs !== track.burstStartMs) {
      await jobQueue.enqueueJob(transaction, 'cut-burst', { trackId, burstStartMs });
    }
  });
  return loadTrack(dependencies, { viewerId, trackId });
}

export async function deleteTrack(
  { clock, database }: Pick<Dependencies, 'clock' | 'database'>,
  { viewerId, trackId }: ViewerAndTrack,
): Promise<void> {
  await requireOwnTrack(database, { viewerId, trackId });
  const deletion = { trackIds: [trackId], deletedAt: clock.getNow() };
  await database.transaction().execute((transaction) => deleteTracks(transaction, deletion));
}

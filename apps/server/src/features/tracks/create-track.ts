import { getDefaultBurstStartMs, type Track, type TrackInput } from '@music-discovery/contract';
import { calculateBurstPeaks, calculateOverviewPeaks } from '../media/waveform.ts';
import { selectSearchArtist } from '../profiles/search-artist.ts';
import { requireReadyUpload } from '../uploads/get-upload.ts';
import { createTrackNotFoundError } from '../visibility/visibility.ts';
import { loadTrack, type TrackDependencies } from './load-tracks.ts';
import { requireValidBurstStart } from './require-burst-start.ts';

export async function createTrack(
  dependencies: TrackDependencies,
  { viewerId, input }: { viewerId: string; input: TrackInput },
): Promise<Track> {
  const { clock, database } = dependencies;
  const { id, deletedAt } = await database.transaction().execute(async (transaction) => {
    await requireReadyUpload(transaction, { viewerId, uploadId: input.audioUploadId, kind: 'audio' });
    await requireReadyUpload(transaction, { viewerId, uploadId: input.coverUploadId, kind: 'cover' });
    const { durationMs, waveformPeaks } = await transaction
      .selectFrom('audioAnalyses')
      .select(['durationMs', 'waveformPeaks'])
      .where('uploadId', '=', input.audioUploadId)
      .executeTakeFirstOrThrow();
    const burstStartMs = input.burstStartMs ?? getDefaultBurstStartMs(durationMs);
    requireValidBurstStart(burstStartMs, durationMs);

    return (
      transaction
        .insertInto('tracks')
        .values({
          ...input,
          artistId: viewerId,
          searchArtist: selectSearchArtist(viewerId),
          state: 'draft',
          durationMs,
          burstStartMs,
          waveformPeaks: calculateOverviewPeaks(waveformPeaks),
          burstPeaks: calculateBurstPeaks(waveformPeaks, burstStartMs),
          createdAt: clock.getNow(),
        })
        // This changes nothing, but unlike DO NOTHING it returns the track that a repeated request created.
        .onConflict((conflict) => conflict.column('audioUploadId').doUpdateSet({ durationMs }))
        .returning(['id', 'deletedAt'])
        .executeTakeFirstOrThrow()
    );
  });
  if (deletedAt !== null) throw createTrackNotFoundError(id);
  return loadTrack(dependencies, { viewerId, trackId: id });
}

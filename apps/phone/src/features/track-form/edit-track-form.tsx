import { endpoints, type Track, type TrackChanges } from '@music-discovery/contract';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { describeError } from '../../api/describe-error.ts';
import { cacheTracks } from '../../api/entity-cache.ts';
import { useDependencies } from '../../dependencies.ts';
import { useUserServices } from '../../session/session-context.tsx';
import { Button } from '../../ui/button.tsx';
import { ErrorState } from '../../ui/error-state.tsx';
import { InlineError } from '../../ui/inline-error.tsx';
import { RowGroup } from '../../ui/row-group.tsx';
import { Skeleton } from '../../ui/skeleton.tsx';
import { SwitchRow } from '../../ui/switch-row.tsx';
import { Text } from '../../ui/text.tsx';
import { useShowToast } from '../../ui/toast.tsx';
import { UnsavedChangesGuard } from '../../ui/unsaved-changes-guard.tsx';
import type { LocalFile } from '../files/media-picker.ts';
import { describeUploadError } from '../files/upload-errors.ts';
import { uploadImage } from '../files/upload-file.ts';
import { BurstPicker } from './burst-picker.tsx';
import { CoverField } from './cover-field.tsx';
import { TrackDetailsFields } from './track-details-fields.tsx';
import { getTitleErrorMessage } from './track-details.ts';
import { TrackFormScreen } from './track-form-screen.tsx';

export function EditTrackForm({ track, header }: { track: Track; header: ReactNode }): ReactNode {
  const router = useRouter();
  const showToast = useShowToast();
  const { fileStorage } = useDependencies();
  const { api, queryClient } = useUserServices();
  const [changes, setChanges] = useState<TrackChanges>({});
  const [newCover, setNewCover] = useState<LocalFile | null>(null);
  const editedTrack = { ...track, ...changes };
  const coverUrl = newCover?.uri ?? track.coverUrl;
  const params = { trackId: track.id };

  const audioQuery = useQuery({
    queryKey: ['trackAudio', track.id],
    queryFn: () => api.callEndpoint(endpoints.getTrackAudio, { params }),
  });

  const saveMutation = useMutation({
    mutationFn: async () => {
      const coverUploadId = newCover ? await uploadImage({ api, fileStorage }, 'cover', newCover) : undefined;
      return api.callEndpoint(endpoints.updateTrack, { params, body: { ...changes, coverUploadId } });
    },
    onSuccess: (savedTrack) => cacheTracks(queryClient, [savedTrack]),
  });

  useEffect(() => {
    if (!saveMutation.isSuccess) return;
    showToast({ message: 'Track saved' });
    router.back();
  }, [router, saveMutation.isSuccess, showToast]);

  function addChanges(newChanges: TrackChanges): void {
    setChanges((previousChanges) => ({ ...previousChanges, ...newChanges }));
  }

  const hasChanges = newCover !== null || Object.keys(changes).length > 0;
  const canSave = hasChanges && getTitleErrorMessage(editedTrack.title) === undefined;

  return (
    <TrackFormScreen
      coverUrl={coverUrl}
      header={header}
      offlineMessage="Saving needs a connection."
      footer={
        <>
          {saveMutation.error && (
            <InlineError message={`Not saved. ${describeUploadError(saveMutation.error)}`} />
          )}
          <Button
            label="Save"
            size="large"
            disabled={!canSave}
            isLoading={saveMutation.isPending || saveMutation.isSuccess}
            onPress={() => saveMutation.mutate()}
          />
        </>
      }
    >
      <CoverField coverUrl={coverUrl} onPick={setNewCover} />
      <TrackDetailsFields details={editedTrack} onChange={addChanges} isSubmitted />
      <RowGroup>
        <SwitchRow
          label="Share videos"
          description="Listeners can share your Burst as a video"
          value={editedTrack.isShareVideoEnabled}
          onValueChange={(isShareVideoEnabled) => addChanges({ isShareVideoEnabled })}
        />
      </RowGroup>

      <Text role="heading" variant="heading">
        Burst
      </Text>
      {audioQuery.data && (
        <BurstPicker
          audio={audioQuery.data}
          title={editedTrack.title}
          coverUrl={coverUrl}
          burstStartMs={editedTrack.burstStartMs}
          onChange={(burstStartMs) => addChanges({ burstStartMs })}
        />
      )}
      {audioQuery.isPending && <Skeleton height={200} />}
      {audioQuery.isLoadingError && (
        <ErrorState
          message="Can't load the waveform"
          description={describeError(audioQuery.error)}
          onRetry={audioQuery.refetch}
        />
      )}
      <UnsavedChangesGuard hasUnsavedChanges={hasChanges && !saveMutation.isSuccess} />
    </TrackFormScreen>
  );
}

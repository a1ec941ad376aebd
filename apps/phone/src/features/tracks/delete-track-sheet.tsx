import { endpoints } from '@music-discovery/contract';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useErrorToast } from '../../api/use-error-toast.ts';
import { useUserServices } from '../../session/session-context.tsx';
import { ConfirmationSheet } from '../../ui/confirmation-sheet.tsx';
import { useShowToast } from '../../ui/toast.tsx';
import { useTrack } from './use-track.ts';

interface DeleteTrackSheetProps {
  trackId: string;
  isOpen: boolean;
  onClose: () => void;
  onDeleted?: () => void;
}

/** Deletes the viewer's track after confirmation. */
export function DeleteTrackSheet({ trackId, isOpen, onClose, onDeleted }: DeleteTrackSheetProps): ReactNode {
  const { api, playback, queryClient } = useUserServices();
  const showToast = useShowToast();
  const showErrorToast = useErrorToast("Your track wasn't deleted.");
  const title = useTrack(trackId, (track) => track.title);
  const { mutate: deleteTrack } = useMutation({
    mutationFn: () => api.callEndpoint(endpoints.deleteTrack, { params: { trackId } }),
    onSuccess: () => {
      onDeleted?.();
      playback.removeTracks((track) => track.id === trackId);
      showToast({ message: 'Track deleted' });
      // Any list or total can include the track.
      void queryClient.invalidateQueries();
    },
    onError: showErrorToast,
  });

  return (
    <ConfirmationSheet
      isOpen={isOpen}
      onClose={onClose}
      title="Delete this track?"
      message={`“${title}” will disappear from every feed, list and Top 8, with its plays and likes. You can't undo this.`}
      confirmLabel="Delete track"
      isDestructive
      onConfirm={() => deleteTrack()}
    />
  );
}

import { endpoints, type Track } from '@music-discovery/contract';
import EyeOff from 'lucide-react-native/icons/eye-off';
import ThumbsDown from 'lucide-react-native/icons/thumbs-down';
import type { ReactNode } from 'react';
import { useErrorToast } from '../../api/use-error-toast.ts';
import { useUserServices } from '../../session/session-context.tsx';
import { ActionSheet } from '../../ui/action-sheet.tsx';
import { formatInlineName } from '../../ui/format.ts';
import { useShowToast } from '../../ui/toast.tsx';

interface Feedback {
  sendFeedback: () => Promise<void>;
  undoFeedback: () => Promise<void>;
  appliesTo: (track: Track) => boolean;
  confirmation: string;
}

interface FeedbackSheetProps {
  track: Track;
  isOpen: boolean;
  onClose: () => void;
}

export function FeedbackSheet({ track, isOpen, onClose }: FeedbackSheetProps): ReactNode {
  const { api, playback } = useUserServices();
  const showToast = useShowToast();
  const showErrorToast = useErrorToast();
  const trackInput = { params: { trackId: track.id } };
  const artistInput = { params: { userId: track.artist.id } };

  const dislike: Feedback = {
    sendFeedback: () => api.callEndpoint(endpoints.dislikeTrack, trackInput),
    undoFeedback: () => api.callEndpoint(endpoints.undoTrackDislike, trackInput),
    appliesTo: ({ id }) => id === track.id,
    confirmation: "You'll hear less like this",
  };
  const hiddenArtist: Feedback = {
    sendFeedback: () => api.callEndpoint(endpoints.hideArtist, artistInput),
    undoFeedback: () => api.callEndpoint(endpoints.unhideArtist, artistInput),
    appliesTo: ({ artist }) => artist.id === track.artist.id,
    confirmation: `${formatInlineName(track.artist.displayName)} is hidden from Discover`,
  };

  async function submitFeedback({
    sendFeedback,
    undoFeedback,
    appliesTo,
    confirmation,
  }: Feedback): Promise<void> {
    await sendFeedback();
    playback.discoverFeed.queue.removeTracks(appliesTo);
    showToast({
      message: confirmation,
      action: { label: 'Undo', onPress: () => void undoFeedback().catch(showErrorToast) },
    });
    await playback.discoverFeed.reloadUpcomingCards();
  }

  return (
    <ActionSheet
      isOpen={isOpen}
      onClose={onClose}
      title={track.title}
      actions={[
        {
          label: 'Less like this',
          description: 'Skip it and hear fewer similar songs',
          icon: ThumbsDown,
          onPress: () => void submitFeedback(dislike).catch(showErrorToast),
        },
        {
          label: 'Hide this artist',
          description: `Keep ${track.artist.displayName} out of Discover. You can undo this in Settings.`,
          icon: EyeOff,
          onPress: () => void submitFeedback(hiddenArtist).catch(showErrorToast),
        },
      ]}
    />
  );
}

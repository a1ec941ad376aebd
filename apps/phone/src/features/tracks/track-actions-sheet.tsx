import { useRouter } from 'expo-router';
import Disc3 from 'lucide-react-native/icons/disc-3';
import Heart from 'lucide-react-native/icons/heart';
import HeartOff from 'lucide-react-native/icons/heart-off';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useOpenInTab } from '../../navigation/use-open-in-tab.ts';
import { ActionSheet, type SheetAction } from '../../ui/action-sheet.tsx';
import { useLike } from './use-like.ts';
import { useTrack } from './use-track.ts';

interface TrackActionsSheetProps {
  trackId: string;
  isOpen: boolean;
  onClose: () => void;
  /** Listed after the actions that every track has. */
  extraActions?: readonly SheetAction[];
}

export function TrackActionsSheet({
  trackId,
  isOpen,
  onClose,
  extraActions = [],
}: TrackActionsSheetProps): ReactNode {
  const router = useRouter();
  const openInTab = useOpenInTab();
  const track = useTrack(trackId, ({ title, artist }) => ({ title, artistId: artist.id }));
  const { isLiked, toggleLike } = useLike(trackId);
  if (!track) return null;

  return (
    <ActionSheet
      isOpen={isOpen}
      onClose={onClose}
      title={track.title}
      actions={[
        { label: isLiked ? 'Unlike' : 'Like', icon: isLiked ? HeartOff : Heart, onPress: toggleLike },
        { label: 'Go to song', icon: Disc3, onPress: () => router.push(`/tracks/${trackId}`) },
        { label: 'Go to artist', icon: UserRound, onPress: () => openInTab(`/users/${track.artistId}`) },
        ...extraActions,
      ]}
    />
  );
}

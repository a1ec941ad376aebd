import { useRouter } from 'expo-router';
import Disc3 from 'lucide-react-native/icons/disc-3';
import Heart from 'lucide-react-native/icons/heart';
import HeartOff from 'lucide-react-native/icons/heart-off';
import Share from 'lucide-react-native/icons/share';
import Star from 'lucide-react-native/icons/star';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useOpenInTab } from '../../navigation/use-open-in-tab.ts';
import { useUserServices } from '../../session/session-context.tsx';
import { ActionSheet, type SheetAction } from '../../ui/action-sheet.tsx';
import { useShareTrack } from '../sharing/share-track-context.tsx';
import { useTop8Toggle } from '../top8/use-top8-toggle.ts';
import { useLike } from '../tracks/use-like.ts';
import { useTrack } from '../tracks/use-track.ts';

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
  const shareTrack = useShareTrack();
  const { viewerId } = useUserServices();
  const track = useTrack(trackId, ({ title, artist }) => ({ title, artistId: artist.id }));
  const { isLiked, toggleLike } = useLike(trackId);
  const { label: top8Label, toggleTop8 } = useTop8Toggle(trackId);
  if (!track) return null;

  const actions: SheetAction[] = [
    { label: isLiked ? 'Unlike' : 'Like', icon: isLiked ? HeartOff : Heart, onPress: toggleLike },
    { label: top8Label, icon: Star, onPress: toggleTop8 },
    { label: 'Share', icon: Share, onPress: () => shareTrack(trackId) },
    { label: 'Go to song', icon: Disc3, onPress: () => router.navigate(`/tracks/${trackId}`) },
  ];
  if (track.artistId !== viewerId) {
    actions.push({
      label: 'Go to artist',
      icon: UserRound,
      onPress: () => openInTab(`/users/${track.artistId}`),
    });
  }

  return (
    <ActionSheet
      isOpen={isOpen}
      onClose={onClose}
      title={track.title}
      actions={[...actions, ...extraActions]}
    />
  );
}

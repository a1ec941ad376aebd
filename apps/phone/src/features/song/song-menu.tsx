import { useRouter } from 'expo-router';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import ListMusic from 'lucide-react-native/icons/list-music';
import UserRound from 'lucide-react-native/icons/user-round';
import UserRoundMinus from 'lucide-react-native/icons/user-round-minus';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useOpenInTab } from '../../navigation/use-open-in-tab.ts';
import { useUserServices } from '../../session/session-context.tsx';
import { ActionSheet, type SheetAction } from '../../ui/action-sheet.tsx';
import { IconButton } from '../../ui/icon-button.tsx';
import { useFollow } from '../users/use-follow.ts';
import type { StaticTrackFields } from './static-track-fields.ts';

export function SongMenu({ track }: { track: StaticTrackFields }): ReactNode {
  const router = useRouter();
  const openInTab = useOpenInTab();
  const { viewerId } = useUserServices();
  const { artist } = track;
  const { isFollowed, toggleFollow } = useFollow(artist.id);
  const [isOpen, setIsOpen] = useState(false);

  const ownerActions: SheetAction[] = [
    { label: 'Insights', icon: ChartLine, onPress: () => router.navigate(`/tracks/${track.id}/insights`) },
    { label: 'My Tracks', icon: ListMusic, onPress: () => openInTab('/my-tracks') },
  ];
  const listenerActions: SheetAction[] = [
    { label: 'Go to artist', icon: UserRound, onPress: () => openInTab(`/users/${artist.id}`) },
    {
      label: `${isFollowed ? 'Unfollow' : 'Follow'} ${artist.displayName}`,
      icon: isFollowed ? UserRoundMinus : UserRoundPlus,
      onPress: toggleFollow,
    },
  ];

  return (
    <View>
      <IconButton icon={Ellipsis} accessibilityLabel="More options" onPress={() => setIsOpen(true)} />
      <ActionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={track.title}
        actions={artist.id === viewerId ? ownerActions : listenerActions}
      />
    </View>
  );
}

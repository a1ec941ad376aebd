import type { Track } from '@music-discovery/contract';
import type { LucideIcon } from 'lucide-react-native';
import CircleArrowDown from 'lucide-react-native/icons/circle-arrow-down';
import Clock from 'lucide-react-native/icons/clock';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useStore } from 'zustand';
import { useIsOnline } from '../../offline/use-is-online.ts';
import { useUserServices } from '../../session/session-context.tsx';

interface OfflineStatus {
  icon: LucideIcon;
  text: string;
  isPlayable: boolean;
}

/** The availability of `track` without a connection. Null while the phone is online. */
export function useOfflineStatus(track: Pick<Track, 'id' | 'burstUrl'> | undefined): OfflineStatus | null {
  const { playback, writeQueue } = useUserServices();
  const offlineTrack = useIsOnline() ? undefined : track;
  // Both selections are constant while online, so downloads and likes do not render the caller.
  const isPlayable = useStore(
    playback.burstCache.store,
    () => !!offlineTrack && playback.burstCache.getUri(offlineTrack) !== null,
  );
  const hasPendingLike = useStore(writeQueue.store, ({ writes }) =>
    writes.some((write) => write.kind === 'like' && write.isLiked && write.trackId === offlineTrack?.id),
  );

  if (!offlineTrack) return null;
  if (hasPendingLike) return { icon: Clock, text: 'Like will sync', isPlayable };
  if (isPlayable) return { icon: CircleArrowDown, text: 'Burst plays offline', isPlayable };
  return { icon: WifiOff, text: 'Needs a connection', isPlayable };
}

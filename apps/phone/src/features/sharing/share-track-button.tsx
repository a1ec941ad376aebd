import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { TrackActionButton } from '../tracks/track-action-button.tsx';
import { useShareTrack } from './share-track-context.tsx';

export function ShareTrackButton({ trackId }: { trackId: string }): ReactNode {
  const shareTrack = useShareTrack();
  return <TrackActionButton label="Share" icon={Share} onPress={() => shareTrack(trackId)} />;
}

import { useUserServices } from '../../session/session-context.tsx';
import { useTop8Actions } from './top8-context.tsx';
import { useTop8 } from './use-top8.ts';

interface Top8Toggle {
  isInTop8: boolean;
  /** The label of the control that calls `toggleTop8`. */
  label: string;
  toggleTop8: () => void;
}

export function useTop8Toggle(trackId: string): Top8Toggle {
  const { viewerId } = useUserServices();
  const { addTrack, removeTrack } = useTop8Actions();
  // Every Discover card mounts this hook, and `Top8Provider` already keeps the list current.
  const { trackIds } = useTop8(viewerId, { refetchOnMount: false });

  return trackIds?.includes(trackId)
    ? { isInTop8: true, label: 'Remove from Top 8', toggleTop8: () => removeTrack(trackId) }
    : { isInTop8: false, label: 'Add to Top 8', toggleTop8: () => void addTrack(trackId) };
}

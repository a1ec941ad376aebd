import type { ReactNode } from 'react';
import { StarBadge } from '../../ui/star-badge.tsx';
import { TrackActionButton, trackActionIconSize } from '../tracks/track-action-button.tsx';
import { useTop8Toggle } from './use-top8-toggle.ts';

export function Top8Button({ trackId }: { trackId: string }): ReactNode {
  const { isInTop8, label, toggleTop8 } = useTop8Toggle(trackId);

  return (
    <TrackActionButton label="Top 8" accessibilityLabel={label} isActive={isInTop8} onPress={toggleTop8}>
      <StarBadge size={trackActionIconSize} color={isInTop8 ? 'accent' : 'textPrimary'} isFilled={isInTop8} />
    </TrackActionButton>
  );
}

import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ComponentProps, ReactNode } from 'react';
import { IconButton } from '../../ui/icon-button.tsx';

type PlayPauseButtonProps = Pick<ComponentProps<typeof IconButton>, 'variant' | 'size' | 'onPress'> & {
  isPlaying: boolean;
  /** Completes the accessibility label: "Burst" gives "Play Burst" and "Pause Burst". */
  subject: 'Burst' | 'song';
};

export function PlayPauseButton({ isPlaying, subject, ...buttonProps }: PlayPauseButtonProps): ReactNode {
  return (
    <IconButton
      {...buttonProps}
      icon={isPlaying ? Pause : Play}
      isIconFilled
      accessibilityLabel={`${isPlaying ? 'Pause' : 'Play'} ${subject}`}
    />
  );
}

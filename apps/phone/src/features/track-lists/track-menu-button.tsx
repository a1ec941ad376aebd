import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ReactNode } from 'react';
import type { SheetAction } from '../../ui/action-sheet.tsx';
import { IconButton } from '../../ui/icon-button.tsx';
import { useTrack } from '../tracks/use-track.ts';
import { TrackActionsSheet } from './track-actions-sheet.tsx';

interface TrackMenuButtonProps {
  trackId: string;
  extraActions?: readonly SheetAction[];
}

/** The "…" button of a row, with its sheet. */
export function TrackMenuButton({ trackId, extraActions }: TrackMenuButtonProps): ReactNode {
  const title = useTrack(trackId, (track) => track.title);
  // The sheet has its own subscriptions, so a row mounts it only when it is first opened.
  const [sheetState, setSheetState] = useState<'unmounted' | 'open' | 'closed'>('unmounted');

  return (
    <>
      <IconButton
        icon={Ellipsis}
        variant="plain"
        iconColor="textSecondary"
        accessibilityLabel={`More options for ${title}`}
        onPress={() => setSheetState('open')}
      />
      {sheetState !== 'unmounted' && (
        <TrackActionsSheet
          trackId={trackId}
          isOpen={sheetState === 'open'}
          onClose={() => setSheetState('closed')}
          extraActions={extraActions}
        />
      )}
    </>
  );
}

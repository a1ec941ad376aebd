import { createContext, Fragment, use, useState, type ReactNode } from 'react';
import { SendInChatSheet } from '../chat/send-in-chat-sheet.tsx';
import { ShareTrackSheet } from './share-track-sheet.tsx';

type ShareTrack = (trackId: string) => void;

const ShareTrackContext = createContext<ShareTrack | null>(null);

/** Returns a function that opens the share sheet for a track. */
export function useShareTrack(): ShareTrack {
  const shareTrack = use(ShareTrackContext);
  if (!shareTrack) throw new Error('useShareTrack must be called inside ShareTrackProvider');
  return shareTrack;
}

/** The sheets are outside every screen, so they keep their track when playback advances behind them. */
export function ShareTrackProvider({ children }: { children: ReactNode }): ReactNode {
  const [trackId, setTrackId] = useState<string | null>(null);
  const [openSheetName, setOpenSheetName] = useState<'share' | 'chat' | null>(null);

  function shareTrack(sharedTrackId: string): void {
    setTrackId(sharedTrackId);
    setOpenSheetName('share');
  }

  return (
    <ShareTrackContext value={shareTrack}>
      {children}
      {trackId !== null && (
        <Fragment key={trackId}>
          <ShareTrackSheet
            trackId={trackId}
            isOpen={openSheetName === 'share'}
            onClose={() => setOpenSheetName(null)}
            onSendInChat={() => setOpenSheetName('chat')}
          />
          <SendInChatSheet
            trackId={trackId}
            isOpen={openSheetName === 'chat'}
            onClose={() => setOpenSheetName(null)}
          />
        </Fragment>
      )}
    </ShareTrackContext>
  );
}

import { createContext, use, useState, type ReactNode } from 'react';
import { ShareTrackSheet } from './share-track-sheet.tsx';

type ShareTrack = (trackId: string) => void;

const ShareTrackContext = createContext<ShareTrack | null>(null);

/** Returns a function that opens the share sheet for a track. */
export function useShareTrack(): ShareTrack {
  const shareTrack = use(ShareTrackContext);
  if (!shareTrack) throw new Error('useShareTrack must be called inside ShareTrackProvider');
  return shareTrack;
}

/** The sheet is outside every screen, so it keeps its track when playback advances behind it. */
export function ShareTrackProvider({ children }: { children: ReactNode }): ReactNode {
  const [sheet, setSheet] = useState<{ trackId: string; isOpen: boolean } | null>(null);

  return (
    <ShareTrackContext value={(trackId) => setSheet({ trackId, isOpen: true })}>
      {children}
      {sheet && (
        <ShareTrackSheet
          key={sheet.trackId}
          {...sheet}
          onClose={() => setSheet({ ...sheet, isOpen: false })}
        />
      )}
    </ShareTrackContext>
  );
}

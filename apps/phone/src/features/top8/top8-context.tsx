import { limits, type Track } from '@music-discovery/contract';
import { createContext, use, useState, type ReactNode } from 'react';
import { queryKeys } from '../../api/query-keys.ts';
import { useUserServices } from '../../session/session-context.tsx';
import { playHaptic } from '../../ui/haptics.ts';
import { useShowToast } from '../../ui/toast.tsx';
import { useCachedTracks } from '../tracks/use-track.ts';
import { ReplaceSlotSheet } from './replace-slot-sheet.tsx';
import { getOwnTop8TrackIds, useTop8 } from './use-top8.ts';

interface Top8Actions {
  /** Opens `ReplaceSlotSheet` if the Top 8 is full. */
  addTrack: (trackId: string) => Promise<void>;
  moveTrack: (trackId: string, index: number) => void;
  /** Offers Undo. */
  removeTrack: (trackId: string) => void;
}

const Top8Context = createContext<Top8Actions | null>(null);

export function useTop8Actions(): Top8Actions {
  const actions = use(Top8Context);
  if (!actions) throw new Error('useTop8Actions must be called inside Top8Provider');
  return actions;
}

/** Returns `trackIds` with `trackId` at `index` and nowhere else. */
function insertTrackId(trackIds: string[], trackId: string, index: number): string[] {
  const otherIds = trackIds.filter((id) => id !== trackId);
  return [...otherIds.slice(0, index), trackId, ...otherIds.slice(index)];
}

/** Edits the viewer's Top 8. Its sheet is outside every screen, so it keeps its track when playback advances. */
export function Top8Provider({ children }: { children: ReactNode }): ReactNode {
  const services = useUserServices();
  const { queryClient, recordEvent, viewerId, writeQueue } = services;
  const showToast = useShowToast();
  const [sheet, setSheet] = useState<{ newTrackId: string; isOpen: boolean } | null>(null);

  // Observed queries are stored first, so the list and its tracks are available after an offline start.
  const { trackIds: slotTrackIds = [], refetch } = useTop8(viewerId);
  useCachedTracks(slotTrackIds);

  /** A write replaces the whole list on the server, so none is made from a list that has not loaded. */
  function updateTop8(getUpdatedIds: (trackIds: string[]) => string[]): void {
    const trackIds = getOwnTop8TrackIds(services);
    if (trackIds) writeQueue.enqueueWrite({ kind: 'top8', trackIds: [...new Set(getUpdatedIds(trackIds))] });
  }

  function moveTrack(trackId: string, index: number): void {
    updateTop8((trackIds) =>
      trackIds.includes(trackId) ? insertTrackId(trackIds, trackId, index) : trackIds,
    );
  }

  function replaceTrack(oldTrackId: string, newTrackId: string): void {
    updateTop8((trackIds) => trackIds.map((id) => (id === oldTrackId ? newTrackId : id)));
  }

  /** Returns false, and opens the sheet, if no slot is free. */
  function insertTrack(trackId: string, index: number): boolean {
    const isFull = getOwnTop8TrackIds(services)?.length === limits.maxTop8Count;
    if (isFull) setSheet({ newTrackId: trackId, isOpen: true });
    else updateTop8((trackIds) => insertTrackId(trackIds, trackId, index));
    return !isFull;
  }

  function reportAddition(trackId: string): void {
    playHaptic('success');
    const track = queryClient.getQueryData<Track>(queryKeys.track(trackId));
    if (track) recordEvent('top8_add', track);
  }

  async function addTrack(trackId: string): Promise<void> {
    if (!getOwnTop8TrackIds(services)) await refetch();
    const trackIds = getOwnTop8TrackIds(services);
    if (!trackIds) {
      showToast({ message: "Can't load your Top 8. Check your connection and try again." });
    } else if (!trackIds.includes(trackId) && insertTrack(trackId, trackIds.length)) {
      reportAddition(trackId);
      showToast({ message: `Added to your Top 8 at No. ${trackIds.length + 1}` });
    }
  }

  function removeTrack(trackId: string): void {
    const index = getOwnTop8TrackIds(services)?.indexOf(trackId) ?? -1;
    if (index === -1) return;
    updateTop8((trackIds) => trackIds.filter((id) => id !== trackId));
    showToast({
      message: 'Removed from your Top 8',
      action: { label: 'Undo', onPress: () => insertTrack(trackId, index) },
    });
  }

  function handleReplace(oldTrackId: string, newTrackId: string): void {
    replaceTrack(oldTrackId, newTrackId);
    reportAddition(newTrackId);
    showToast({
      message: `Added to your Top 8 at No. ${slotTrackIds.indexOf(oldTrackId) + 1}`,
      action: { label: 'Undo', onPress: () => replaceTrack(newTrackId, oldTrackId) },
    });
  }

  return (
    <Top8Context value={{ addTrack, moveTrack, removeTrack }}>
      {children}
      {sheet && (
        <ReplaceSlotSheet
          {...sheet}
          slotTrackIds={slotTrackIds}
          onReplace={(oldTrackId) => handleReplace(oldTrackId, sheet.newTrackId)}
          onClose={() => setSheet({ ...sheet, isOpen: false })}
        />
      )}
    </Top8Context>
  );
}

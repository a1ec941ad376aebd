import type { ReactNode } from 'react';
import { PagedListView, type PagedListViewProps } from '../../lists/paged-list-view.tsx';
import { TrackRow } from './track-row.tsx';

interface TrackListProps extends Omit<PagedListViewProps<string>, 'renderItem' | 'errorMessage'> {
  renderTrailing?: (trackId: string) => ReactNode;
}

/** A paged list of tracks. Pressing a row queues the rest of the list, unloaded pages included. */
export function TrackList({ list, renderTrailing, ...listViewProps }: TrackListProps): ReactNode {
  return (
    <PagedListView
      {...listViewProps}
      list={list}
      errorMessage="Can't load these songs"
      keyExtractor={(trackId) => trackId}
      renderItem={({ item: trackId }) => (
        <TrackRow trackId={trackId} list={list} trailing={renderTrailing?.(trackId)} />
      )}
    />
  );
}

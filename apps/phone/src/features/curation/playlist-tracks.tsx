import { endpoints, limits } from '@music-discovery/contract';
import { useEffect, useEffectEvent, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTrackList } from '../../lists/entity-lists.ts';
import { SearchField, useSearchQuery } from '../../lists/search-field.tsx';
import { useUserServices } from '../../session/session-context.tsx';
import { Button } from '../../ui/button.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { TrackList } from '../track-lists/track-list.tsx';
import { useTrackSearch } from '../tracks/use-track-search.ts';
import { useTrack } from '../tracks/use-track.ts';
import { playlistsQueryKey, usePlaylistMutation } from './use-playlist-mutation.ts';

interface PlaylistTracksProps {
  playlistId: string;
  /** Shown above the playlist's tracks, and not above search results. */
  header: ReactElement;
}

/** The playlist's tracks or, while the field has text, the search results. Each row has Add or Remove. */
export function PlaylistTracks({ playlistId, header }: PlaylistTracksProps): ReactNode {
  const { api } = useUserServices();
  const { query, input } = useSearchQuery();
  const entries = useTrackList([...playlistsQueryKey, playlistId, 'tracks'], (cursor) =>
    api.callEndpoint(endpoints.listFeaturedTracks, {
      params: { playlistId },
      query: { cursor, limit: limits.maxPageSize },
    }),
  );

  // A search result's button depends on the whole playlist, so every page is loaded.
  const loadNextPage = useEffectEvent(entries.loadNextPage);
  useEffect(() => loadNextPage(), [entries.nextCursor]);

  function renderEntryButton(trackId: string): ReactNode {
    const isIncluded = entries.items?.includes(trackId) ?? false;
    return <EntryButton key={trackId} playlistId={playlistId} trackId={trackId} isIncluded={isIncluded} />;
  }

  return (
    <>
      <SearchField label="Search songs to add" {...input} />
      {query === '' ? (
        <TrackList
          list={entries}
          ListHeaderComponent={header}
          renderTrailing={renderEntryButton}
          emptyState={
            <EmptyState title="No songs yet" message="Search by title or artist to add the first one." />
          }
        />
      ) : (
        <SearchResults query={query} renderTrailing={renderEntryButton} />
      )}
    </>
  );
}

interface SearchResultsProps {
  query: string;
  renderTrailing: (trackId: string) => ReactNode;
}

function SearchResults({ query, renderTrailing }: SearchResultsProps): ReactNode {
  const results = useTrackSearch(query);

  return (
    <TrackList
      list={results}
      renderTrailing={renderTrailing}
      keyboardDismissMode="on-drag"
      emptyState={
        <EmptyState title="No songs found" message="Check the spelling, or try the artist's name." />
      }
    />
  );
}

interface EntryButtonProps {
  playlistId: string;
  trackId: string;
  isIncluded: boolean;
}

function EntryButton({ isIncluded, ...params }: EntryButtonProps): ReactNode {
  const { api } = useUserServices();
  const title = useTrack(params.trackId, (track) => track.title);
  const { mutate: toggleEntry, isPending } = usePlaylistMutation(() =>
    api.callEndpoint(isIncluded ? endpoints.removeFeaturedTrack : endpoints.addFeaturedTrack, { params }),
  );
  const label = isIncluded ? 'Remove' : 'Add';

  return (
    <Button
      label={label}
      accessibilityLabel={`${label} ${title}`}
      variant={isIncluded ? 'secondary' : 'inverse'}
      disabled={isPending}
      onPress={() => toggleEntry()}
      style={styles.entryButton}
    />
  );
}

const styles = StyleSheet.create({
  entryButton: { minWidth: 92, marginRight: 10 },
});

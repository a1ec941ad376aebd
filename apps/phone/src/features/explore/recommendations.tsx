import type { Role } from '@music-discovery/contract';
import type { ReactNode } from 'react';
import { ListSectionHeader } from '../../lists/list-section-header.tsx';
import { truncateList } from '../../lists/truncate-list.ts';
import { TrackCarousel } from '../track-lists/track-carousel.tsx';
import { useOpenCalls, useSuggestions } from './explore-lists.ts';
import { OpenCallCard } from './open-call-card.tsx';
import { SuggestionList } from './suggestion-list.tsx';

const maxSuggestionCount = 10;

/** Explore's content while the query is empty: open calls, then suggested users. */
export function Recommendations({ role }: { role: Role | undefined }): ReactNode {
  const openCalls = useOpenCalls(role);
  const suggestions = useSuggestions(role);
  const params = role && { role };

  return (
    <SuggestionList
      list={truncateList(suggestions, maxSuggestionCount)}
      role={role}
      refetchHeader={openCalls.refetch}
      ListHeaderComponent={
        <>
          {openCalls.items?.length !== 0 && (
            <>
              <ListSectionHeader
                title="Open to collaborate"
                list={openCalls}
                href={{ pathname: '/explore/open-calls', params }}
              />
              <TrackCarousel
                list={openCalls}
                errorMessage="Can't load open calls"
                cardHeightRatio={1.36}
                renderCard={(trackId) => <OpenCallCard trackId={trackId} list={openCalls} />}
              />
            </>
          )}
          <ListSectionHeader
            title="People to follow"
            list={suggestions}
            href={{ pathname: '/explore/suggestions', params }}
          />
        </>
      }
    />
  );
}

import { endpoints, type Page, type Report, type ReportState } from '@music-discovery/contract';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { cacheTracks } from '../../api/entity-cache.ts';
import { PagedListView } from '../../lists/paged-list-view.tsx';
import { usePagedList } from '../../lists/use-paged-list.ts';
import { useUserServices } from '../../session/session-context.tsx';
import { Chip } from '../../ui/chip.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { TabList } from '../../ui/tab-list.tsx';
import { spacing } from '../../ui/tokens.ts';
import { ReportCard } from './report-card.tsx';

const filters: { state: ReportState; label: string }[] = [
  { state: 'open', label: 'Open' },
  { state: 'upheld', label: 'Upheld' },
  { state: 'dismissed', label: 'Dismissed' },
];

const emptyMessages: Record<ReportState, string> = {
  open: 'New reports appear here, oldest first.',
  upheld: 'Removals and suspensions are listed here, where you can undo them.',
  dismissed: 'Reports that you dismiss are listed here.',
};

export function ReportList(): ReactNode {
  const { api, queryClient } = useUserServices();
  const [state, setState] = useState<ReportState>('open');

  async function loadReports(cursor: string | undefined): Promise<Page<Report>> {
    const requestTimeMs = Date.now();
    const page = await api.callEndpoint(endpoints.listReports, { query: { state, cursor } });
    const tracks = page.items.flatMap(({ content }) => ('track' in content && content.track) || []);
    cacheTracks(queryClient, tracks, requestTimeMs);
    return page;
  }

  const reports = usePagedList(['reports', state], loadReports);

  return (
    <>
      <TabList style={styles.filters}>
        {filters.map((filter) => (
          <Chip
            key={filter.state}
            role="tab"
            label={filter.label}
            isSelected={filter.state === state}
            onPress={() => setState(filter.state)}
          />
        ))}
      </TabList>
      <PagedListView
        key={state}
        list={reports}
        keyExtractor={(report) => report.id}
        // The key keeps a recycled row's open sheet and pending request from moving to another report.
        renderItem={({ item: report }) => <ReportCard key={report.id} report={report} />}
        errorMessage="Can't load reports"
        emptyState={<EmptyState title={`No ${state} reports`} message={emptyMessages[state]} />}
      />
    </>
  );
}

const styles = StyleSheet.create({
  filters: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
});

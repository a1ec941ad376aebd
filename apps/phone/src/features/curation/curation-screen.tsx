import { Redirect } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StackHeader } from '../../navigation/stack-header.tsx';
import { useCurrentUser } from '../../session/session-context.tsx';
import { Screen } from '../../ui/screen.tsx';
import { SegmentedTabs } from '../../ui/segmented-tabs.tsx';
import { PlaylistList } from './playlist-list.tsx';
import { ReportList } from './report-list.tsx';

const tabs = [
  { value: 'reports', label: 'Reports' },
  { value: 'playlists', label: 'Featured playlists' },
] as const;

export function CurationScreen(): ReactNode {
  const { isCurator } = useCurrentUser();
  const [tab, setTab] = useState<'reports' | 'playlists'>('reports');
  if (!isCurator) return <Redirect href="/" />;

  return (
    <Screen>
      <StackHeader title="Curation" offlineMessage="Curation needs a connection." />
      <SegmentedTabs tabs={tabs} value={tab} onValueChange={setTab} />
      {tab === 'reports' ? <ReportList /> : <PlaylistList />}
    </Screen>
  );
}

import { Redirect, useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useIsOnline } from '../../offline/use-is-online.ts';
import { useCurrentUser } from '../../session/session-context.tsx';
import { OfflineBanner } from '../../ui/offline-banner.tsx';
import { ScreenHeader } from '../../ui/screen-header.tsx';
import { Screen } from '../../ui/screen.tsx';
import { SegmentedTabs } from '../../ui/segmented-tabs.tsx';
import { PlaylistList } from './playlist-list.tsx';
import { ReportList } from './report-list.tsx';

const tabs = [
  { value: 'reports', label: 'Reports' },
  { value: 'playlists', label: 'Featured playlists' },
] as const;

export function CurationScreen(): ReactNode {
  const router = useRouter();
  const isOnline = useIsOnline();
  const { isCurator } = useCurrentUser();
  const [tab, setTab] = useState<'reports' | 'playlists'>('reports');
  if (!isCurator) return <Redirect href="/" />;

  return (
    <Screen>
      <ScreenHeader title="Curation" onBack={router.back} />
      {!isOnline && <OfflineBanner message="Curation needs a connection." />}
      <SegmentedTabs tabs={tabs} value={tab} onValueChange={setTab} />
      {tab === 'reports' ? <ReportList /> : <PlaylistList />}
    </Screen>
  );
}

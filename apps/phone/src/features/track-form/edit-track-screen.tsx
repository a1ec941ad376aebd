import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { describeError } from '../../api/describe-error.ts';
import { useUserServices } from '../../session/session-context.tsx';
import { ErrorState } from '../../ui/error-state.tsx';
import { RowPlaceholders } from '../../ui/row-placeholders.tsx';
import { ScreenHeader } from '../../ui/screen-header.tsx';
import { Screen } from '../../ui/screen.tsx';
import { createTrackQueryOptions } from '../tracks/use-track.ts';
import { EditTrackForm } from './edit-track-form.tsx';

export function EditTrackScreen(): ReactNode {
  const router = useRouter();
  const { api } = useUserServices();
  const { trackId } = useLocalSearchParams<{ trackId: string }>();
  const { data: track, error, refetch } = useQuery(createTrackQueryOptions(api, trackId));
  const header = <ScreenHeader title="Edit track" variant="compact" onBack={router.back} />;

  if (track) return <EditTrackForm track={track} header={header} />;

  return (
    <Screen>
      {header}
      {error ? (
        <ErrorState message="Can't load this track" description={describeError(error)} onRetry={refetch} />
      ) : (
        <RowPlaceholders rowCount={3} />
      )}
    </Screen>
  );
}

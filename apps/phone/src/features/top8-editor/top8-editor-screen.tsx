import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeError } from '../../api/describe-error.ts';
import { OfflineBanner } from '../../offline/offline-banner.tsx';
import { useUserServices } from '../../session/session-context.tsx';
import { Button } from '../../ui/button.tsx';
import { CoverBackdrop } from '../../ui/cover-backdrop.tsx';
import { ErrorState } from '../../ui/error-state.tsx';
import { RowPlaceholders } from '../../ui/row-placeholders.tsx';
import { ScreenHeader } from '../../ui/screen-header.tsx';
import { Screen } from '../../ui/screen.tsx';
import { StarBadge } from '../../ui/star-badge.tsx';
import { Text } from '../../ui/text.tsx';
import { spacing } from '../../ui/tokens.ts';
import { useTop8 } from '../top8/use-top8.ts';
import { useFirstThumbnailUrl } from '../tracks/use-first-thumbnail-url.ts';
import { EditorList } from './editor-list.tsx';
import { SaveStatus } from './save-status.tsx';

const backdropHeight = 340;

export function Top8EditorScreen(): ReactNode {
  const router = useRouter();
  const { trackIds, error, refetch } = useTop8(useUserServices().viewerId);
  const backdropUrl = useFirstThumbnailUrl(trackIds);

  function renderList(): ReactNode {
    if (trackIds) return <EditorList trackIds={trackIds} />;
    if (error)
      return (
        <ErrorState message="Can't load your Top 8" description={describeError(error)} onRetry={refetch} />
      );
    return <RowPlaceholders />;
  }

  return (
    <Screen backdrop={<CoverBackdrop url={backdropUrl} height={backdropHeight} />}>
      <ScreenHeader onBack={() => router.back()} actions={trackIds && <SaveStatus />} />
      <OfflineBanner message="Your changes will sync later." />
      <View style={styles.introduction}>
        <View accessible role="heading" accessibilityLabel="Your Top 8" style={styles.title}>
          <Text variant="display">Your Top</Text>
          <StarBadge size={44} />
        </View>
        <Text>
          {trackIds?.length === 0
            ? 'The eight songs that say who you are.'
            : 'Drag to reorder. Swipe left to remove.'}
        </Text>
      </View>
      <View style={styles.list}>{renderList()}</View>
      <Button label="Done" size="large" onPress={() => router.back()} style={styles.doneButton} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: {
    gap: 2,
    marginTop: -spacing.xs,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.md,
  },
  title: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  list: { flex: 1, overflow: 'hidden' },
  doneButton: { marginHorizontal: spacing.gutter, marginVertical: spacing.sm },
});

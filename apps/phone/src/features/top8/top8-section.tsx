import type { UserSummary } from '@music-discovery/contract';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeError } from '../../api/describe-error.ts';
import { useUserServices } from '../../session/session-context.tsx';
import { Button } from '../../ui/button.tsx';
import { ErrorState } from '../../ui/error-state.tsx';
import { formatInlineName } from '../../ui/format.ts';
import { SectionHeader } from '../../ui/section-header.tsx';
import { StarBadge } from '../../ui/star-badge.tsx';
import { Text } from '../../ui/text.tsx';
import { spacing } from '../../ui/tokens.ts';
import { PlayAllButton } from '../tracks/play-all-button.tsx';
import { Top8Grid } from './top8-grid.tsx';
import type { Top8 } from './use-top8.ts';

const noBreakSpace = '\u00A0';
const maxTitleNameLength = 18;

interface Top8SectionProps {
  owner: Pick<UserSummary, 'id' | 'displayName'>;
  top8: Top8;
}

/** The Top 8 on a profile. Another user's is omitted while it is empty. */
export function Top8Section({ owner, top8: { trackIds, error, refetch } }: Top8SectionProps): ReactNode {
  const router = useRouter();
  const isOwn = owner.id === useUserServices().viewerId;
  const isEmpty = trackIds?.length === 0;
  if (isEmpty && !isOwn) return null;

  const otherUserTitle =
    owner.displayName.length <= maxTitleNameLength
      ? `${formatInlineName(owner.displayName)}’s Top${noBreakSpace}8`
      : 'Top 8';

  return (
    <View style={styles.section}>
      <SectionHeader
        title={isOwn ? 'Your Top 8' : otherUserTitle}
        leading={<StarBadge />}
        trailing={
          <>
            {isOwn && (
              <Button
                label="Edit"
                accessibilityLabel="Edit Top 8"
                variant="text"
                onPress={() => router.navigate('/top8')}
              />
            )}
            <PlayAllButton list={{ items: trackIds }} />
          </>
        }
      />
      {!trackIds && error ? (
        <ErrorState message="Can't load this Top 8" description={describeError(error)} onRetry={refetch} />
      ) : (
        <Top8Grid trackIds={trackIds} />
      )}
      {isEmpty && (
        <Text variant="caption" color="textSecondary" style={styles.hint}>
          Tap the star on any song to put it here.
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 2, paddingBottom: spacing.sm },
  hint: { paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
});

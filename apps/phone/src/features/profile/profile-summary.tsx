import { genreLabels, roleLabels, type Profile } from '@music-discovery/contract';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../ui/avatar.tsx';
import { pluralizeNoun } from '../../ui/format.ts';
import { StatsRow } from '../../ui/stats-row.tsx';
import { Text } from '../../ui/text.tsx';
import { spacing, type TextVariant } from '../../ui/tokens.ts';
import { useIsNarrowWindow } from '../../ui/use-is-narrow-window.ts';
import { ProfileActions } from './profile-actions.tsx';
import { ProfileLinks } from './profile-links.tsx';
import { useFollowCounts } from './use-follow-counts.ts';

const maxDisplayVariantLength = 13;
const maxTitleVariantLength = 26;

function getNameVariant(nameLength: number, isNarrow: boolean): TextVariant {
  if (nameLength > maxTitleVariantLength) return 'heading';
  return isNarrow || nameLength > maxDisplayVariantLength ? 'title' : 'display';
}

export function ProfileSummary({ profile }: { profile: Profile }): ReactNode {
  const router = useRouter();
  const isNarrow = useIsNarrowWindow();
  const { followerCount, followingCount } = useFollowCounts(profile);

  const tags = [
    profile.roles.map((role) => roleLabels[role]).join(', '),
    profile.genres.map((genre) => genreLabels[genre]).join(', '),
  ].filter(Boolean);

  return (
    <View style={styles.summary}>
      <View style={styles.identity}>
        <Avatar url={profile.avatarUrl} name={profile.displayName} size={isNarrow ? 68 : 84} />
        <View style={styles.lines}>
          <Text role="heading" variant={getNameVariant(profile.displayName.length, isNarrow)}>
            {profile.displayName}
          </Text>
          {tags.length > 0 && <Text variant="caption">{tags.join(' · ')}</Text>}
          <StatsRow
            labelColor="textPrimary"
            stats={[
              {
                count: followerCount,
                label: pluralizeNoun(followerCount, 'follower'),
                onPress: () => router.navigate(`/users/${profile.id}/followers`),
              },
              {
                count: followingCount,
                label: 'following',
                onPress: () => router.navigate(`/users/${profile.id}/following`),
              },
            ]}
          />
        </View>
      </View>
      {profile.bio !== '' && <Text>{profile.bio}</Text>}
      {profile.links.length > 0 && <ProfileLinks links={profile.links} />}
      <ProfileActions profile={profile} />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingBottom: 10 },
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.gutter },
  lines: { flex: 1, gap: 2 },
});

import type { Report, Track, UserSummary } from '@music-discovery/contract';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CoverArt } from '../../ui/cover-art.tsx';
import { Pressable } from '../../ui/pressable.tsx';
import { RowLabel } from '../../ui/row-label.tsx';
import { Text } from '../../ui/text.tsx';
import { color, radius, spacing } from '../../ui/tokens.ts';
import { TrackPlayButton } from '../tracks/track-play-button.tsx';
import { UserIdentity } from '../users/user-identity.tsx';

export function ReportedContent({ report: { content, reportedUser } }: { report: Report }): ReactNode {
  switch (content.kind) {
    case 'track':
      if (content.track) return <PlayableTrack track={content.track} />;
      return (
        <View style={styles.row}>
          <CoverArt url={null} />
          <RowLabel
            label={content.title || 'Deleted song'}
            description={`${reportedUser.displayName} · Unavailable`}
          />
        </View>
      );
    case 'user':
      return (
        <>
          <ReportedUser user={reportedUser} />
          <Quotation text={[content.bio, ...content.links.map((link) => link.url)].join('\n').trim()} />
        </>
      );
    case 'message':
      return (
        <>
          <ReportedUser user={reportedUser} />
          <Quotation text={content.body} />
          {content.track && <PlayableTrack track={content.track} />}
        </>
      );
  }
}

function PlayableTrack({ track }: { track: Track }): ReactNode {
  const router = useRouter();

  return (
    <View style={styles.row}>
      <Pressable
        accessibilityLabel={`${track.title} by ${track.artist.displayName}`}
        onPress={() => router.navigate(`/tracks/${track.id}`)}
        style={[styles.row, styles.link]}
      >
        <CoverArt url={track.thumbnailUrl} />
        <RowLabel label={track.title} description={track.artist.displayName} />
      </Pressable>
      <TrackPlayButton trackId={track.id} />
    </View>
  );
}

function ReportedUser({ user }: { user: UserSummary }): ReactNode {
  const router = useRouter();

  return (
    <Pressable
      accessibilityLabel={user.displayName}
      onPress={() => router.navigate(`/users/${user.id}`)}
      style={styles.row}
    >
      <UserIdentity user={user} maxNameLineCount={4} />
    </Pressable>
  );
}

function Quotation({ text }: { text: string | null }): ReactNode {
  if (!text) return null;
  return (
    <View style={styles.quotation}>
      <Text selectable>{text}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  link: { flex: 1 },
  quotation: { padding: spacing.md, borderRadius: radius.field, backgroundColor: color.surfaceRaised },
});

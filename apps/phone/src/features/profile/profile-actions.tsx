import type { Profile } from '@music-discovery/contract';
import { useRouter } from 'expo-router';
import Disc3 from 'lucide-react-native/icons/disc-3';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useUserServices } from '../../session/session-context.tsx';
import { Button } from '../../ui/button.tsx';
import { spacing } from '../../ui/tokens.ts';
import { ConnectButton } from '../connections/connect-button.tsx';
import { ShareProfileButton } from '../sharing/share-profile-button.tsx';
import { FollowButton } from '../users/follow-button.tsx';

export function ProfileActions({ profile }: { profile: Profile }): ReactNode {
  const router = useRouter();
  const { viewerId } = useUserServices();

  return (
    <View style={styles.actions}>
      {profile.id === viewerId ? (
        <>
          <Button
            label="Edit"
            accessibilityLabel="Edit profile"
            icon={Pencil}
            onPress={() => router.navigate('/edit-profile')}
            style={styles.button}
          />
          <Button
            label="My Tracks"
            variant="secondary"
            icon={Disc3}
            onPress={() => router.navigate('/my-tracks')}
            style={styles.button}
          />
        </>
      ) : (
        <>
          <FollowButton
            userId={profile.id}
            displayName={profile.displayName}
            variant="primary"
            hasIcon
            style={styles.button}
          />
          <ConnectButton user={profile} hasIcon style={styles.button} />
        </>
      )}
      <ShareProfileButton profile={profile} style={styles.button} />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, minWidth: '28%', paddingHorizontal: spacing.sm },
});

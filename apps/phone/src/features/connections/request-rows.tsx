import type { PendingConnectionRequest } from '@music-discovery/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/button.tsx';
import { formatRelativeTime } from '../../ui/format.ts';
import { Text } from '../../ui/text.tsx';
import { color, radius, spacing } from '../../ui/tokens.ts';
import { TrackCard } from '../chat/track-card.tsx';
import { UserRow } from '../users/user-row.tsx';
import { useRequestResolution } from './use-connections.ts';

interface RequestRowProps {
  request: PendingConnectionRequest;
}

export function IncomingRequestCard({ request: { id, user, note, track } }: RequestRowProps): ReactNode {
  const {
    mutate: submitResolution,
    isPending,
    variables: resolution,
  } = useRequestResolution(id, user.displayName);

  return (
    <View style={styles.card}>
      <UserRow userId={user.id} trailing={null} />
      <View style={styles.content}>
        {note !== null && <Text>{note}</Text>}
        {track && <TrackCard trackId={track.id} />}
        <View style={styles.buttons}>
          <Button
            label="Decline"
            accessibilityLabel={`Decline ${user.displayName}`}
            variant="secondary"
            disabled={isPending}
            isLoading={isPending && resolution === 'decline'}
            onPress={() => submitResolution('decline')}
            style={styles.button}
          />
          <Button
            label="Accept"
            accessibilityLabel={`Accept ${user.displayName}`}
            disabled={isPending}
            isLoading={isPending && resolution === 'accept'}
            onPress={() => submitResolution('accept')}
            style={styles.button}
          />
        </View>
      </View>
    </View>
  );
}

export function OutgoingRequestRow({ request: { id, user, createdAt } }: RequestRowProps): ReactNode {
  const { mutate: submitResolution, isPending } = useRequestResolution(id, user.displayName);

  return (
    <UserRow
      userId={user.id}
      detail={formatRelativeTime(createdAt)}
      trailing={
        <Button
          label="Cancel"
          accessibilityLabel={`Cancel request to ${user.displayName}`}
          variant="secondary"
          isLoading={isPending}
          onPress={() => submitResolution('cancel')}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  card: {
    marginHorizontal: spacing.gutter,
    marginVertical: 6,
    paddingTop: 6,
    borderRadius: radius.card,
    backgroundColor: color.surface,
  },
  content: { gap: spacing.md, padding: spacing.gutter, paddingTop: spacing.xs },
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
});

import { endpoints, type ConnectionRequestDirection, type UserSummary } from '@music-discovery/contract';
import { useQuery } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { useUserServices } from '../../session/session-context.tsx';
import { ActionSheet, type SheetAction } from '../../ui/action-sheet.tsx';
import { Button } from '../../ui/button.tsx';
import { formatInlineName } from '../../ui/format.ts';
import { chatKeys } from '../chat/chat-keys.ts';
import { ConnectSheet } from './connect-sheet.tsx';
import { useRequestResolution } from './use-connections.ts';

interface ConnectButtonProps extends Pick<ComponentProps<typeof Button>, 'variant' | 'style'> {
  /** Any user but the viewer. */
  user: Pick<UserSummary, 'id' | 'displayName'>;
  hasIcon?: boolean;
}

/** Connect, which becomes Requested or Respond while a request is pending, and Message once it is accepted. */
export function ConnectButton({
  user,
  variant = 'secondary',
  hasIcon = false,
  style,
}: ConnectButtonProps): ReactNode {
  const router = useRouter();
  const { api } = useUserServices();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { data: status, isPending } = useQuery({
    queryKey: chatKeys.connectionStatus(user.id),
    queryFn: () => api.callEndpoint(endpoints.getConnectionStatus, { params: { userId: user.id } }),
  });

  function renderButton(): ReactNode {
    // If the status failed to load, Connect is still safe: a repeated request returns the existing state.
    if (!status || status.state === 'none') {
      return (
        <Button
          label="Connect"
          icon={hasIcon ? UserRoundPlus : undefined}
          variant={variant}
          disabled={isPending}
          onPress={() => setIsSheetOpen(true)}
          style={style}
        />
      );
    }
    if (status.state === 'connected') {
      return (
        <Button
          label="Message"
          icon={hasIcon ? MessageCircle : undefined}
          variant={variant}
          onPress={() => router.navigate(`/conversations/${status.conversationId}`)}
          style={style}
        />
      );
    }
    return (
      <PendingRequestButton
        user={user}
        requestId={status.requestId}
        direction={status.state}
        variant={variant}
        style={style}
      />
    );
  }

  return (
    <>
      {renderButton()}
      <ConnectSheet key={user.id} user={user} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}

interface PendingRequestButtonProps extends ConnectButtonProps {
  requestId: string;
  direction: ConnectionRequestDirection;
}

function PendingRequestButton({
  user,
  requestId,
  direction,
  variant,
  style,
}: PendingRequestButtonProps): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { mutate: submitResolution, isPending } = useRequestResolution(requestId, user.displayName);
  const isIncoming = direction === 'incoming';
  const actions: SheetAction[] = isIncoming
    ? [
        { label: 'Accept', icon: Check, onPress: () => submitResolution('accept') },
        { label: 'Decline', icon: X, onPress: () => submitResolution('decline') },
      ]
    : [{ label: 'Cancel request', icon: X, isDestructive: true, onPress: () => submitResolution('cancel') }];

  return (
    <>
      <Button
        label={isIncoming ? 'Respond' : 'Requested'}
        variant={variant}
        disabled={isPending}
        onPress={() => setIsSheetOpen(true)}
        style={style}
      />
      <ActionSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={
          isIncoming
            ? `${formatInlineName(user.displayName)} wants to connect`
            : `Waiting for ${user.displayName}`
        }
        actions={actions}
      />
    </>
  );
}

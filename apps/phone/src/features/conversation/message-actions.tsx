import type { Message } from '@music-discovery/contract';
import { useRouter } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import Disc3 from 'lucide-react-native/icons/disc-3';
import Flag from 'lucide-react-native/icons/flag';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState, type ReactNode } from 'react';
import { useOpenInTab } from '../../navigation/use-open-in-tab.ts';
import { useUserServices } from '../../session/session-context.tsx';
import { ActionSheet, type SheetAction } from '../../ui/action-sheet.tsx';
import { useCopyMessage } from '../chat/use-copy-message.ts';
import { ReportSheet } from '../reports/report-sheet.tsx';

interface MessageActionsProps {
  message: Message;
  isOpen: boolean;
  onClose: () => void;
}

export function MessageActions({ message, isOpen, onClose }: MessageActionsProps): ReactNode {
  const router = useRouter();
  const openInTab = useOpenInTab();
  const copyMessage = useCopyMessage();
  const { viewerId } = useUserServices();
  const [isReporting, setIsReporting] = useState(false);
  const { id, body, sender, senderId, track } = message;
  const isOwn = senderId === viewerId;

  const actions: SheetAction[] = [];
  if (body !== null) actions.push({ label: 'Copy text', icon: Copy, onPress: () => copyMessage(body) });
  if (track)
    actions.push({ label: 'Go to song', icon: Disc3, onPress: () => router.navigate(`/tracks/${track.id}`) });
  if (!isOwn) {
    actions.push(
      { label: 'View profile', icon: UserRound, onPress: () => openInTab(`/users/${senderId}`) },
      { label: 'Report message', icon: Flag, isDestructive: true, onPress: () => setIsReporting(true) },
    );
  }

  return (
    <>
      <ActionSheet
        isOpen={isOpen}
        onClose={onClose}
        title={isOwn ? 'Your message' : sender.displayName}
        actions={actions}
      />
      <ReportSheet target={{ messageId: id }} isOpen={isReporting} onClose={() => setIsReporting(false)} />
    </>
  );
}

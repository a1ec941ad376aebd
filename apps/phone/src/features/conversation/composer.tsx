import { limits } from '@music-discovery/contract';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Music2 from 'lucide-react-native/icons/music-2';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useStore } from 'zustand';
import { formatLengthError } from '../../forms/format-length-error.ts';
import { useUserServices } from '../../session/session-context.tsx';
import { IconButton } from '../../ui/icon-button.tsx';
import { InlineError } from '../../ui/inline-error.tsx';
import { textInputAppearance } from '../../ui/text-field.tsx';
import { color, size, spacing, typography } from '../../ui/tokens.ts';
import type { MessageContent } from '../chat/outbox.ts';
import { useSendMessage } from '../chat/use-outbox.ts';
import { TrackRow } from '../track-lists/track-row.tsx';
import { TrackPickerSheet } from './track-picker-sheet.tsx';

const emptyDraft: MessageContent = { body: '', trackId: null };

export function Composer({ conversationId }: { conversationId: string }): ReactNode {
  const { outbox } = useUserServices().chat;
  const sendMessage = useSendMessage(conversationId);
  const draft = useStore(outbox.store, (state) => state.drafts[conversationId] ?? emptyDraft);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const body = draft.body.trim();
  const lengthError = formatLengthError(body, limits.maxMessageLength);
  const canSend = (body !== '' || draft.trackId !== null) && lengthError === undefined;

  function updateDraft(changes: Partial<MessageContent>): void {
    outbox.setDraft(conversationId, { ...draft, ...changes });
  }

  function sendDraft(): void {
    sendMessage({ ...draft, body });
    outbox.setDraft(conversationId, undefined);
  }

  return (
    <View>
      {draft.trackId !== null && (
        <TrackRow
          trackId={draft.trackId}
          onPress={() => setIsPickerOpen(true)}
          trailing={
            <IconButton
              icon={X}
              variant="plain"
              accessibilityLabel="Remove song"
              onPress={() => updateDraft({ trackId: null })}
            />
          }
        />
      )}
      <View style={styles.error}>
        <InlineError message={lengthError} />
      </View>
      <View style={styles.row}>
        <IconButton icon={Music2} accessibilityLabel="Attach a song" onPress={() => setIsPickerOpen(true)} />
        <TextInput
          accessibilityLabel="Message"
          placeholder="Message"
          multiline
          value={draft.body}
          onChangeText={(text) => updateDraft({ body: text })}
          {...textInputAppearance}
          style={styles.input}
        />
        <IconButton
          icon={ArrowUp}
          variant="primary"
          accessibilityLabel="Send"
          disabled={!canSend}
          onPress={sendDraft}
        />
      </View>
      <TrackPickerSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        onPick={(trackId) => updateDraft({ trackId })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  error: { paddingHorizontal: spacing.gutter },
  input: {
    ...typography.body,
    flex: 1,
    minWidth: 0,
    minHeight: size.touchTarget,
    maxHeight: 132,
    paddingHorizontal: spacing.gutter,
    paddingVertical: 10,
    borderWidth: 1,
    borderColor: color.outline,
    borderRadius: size.touchTarget / 2,
    backgroundColor: color.surface,
    color: color.textPrimary,
  },
});

import { countCodePoints, endpoints, limits, type UserSummary } from '@music-discovery/contract';
import { useState, type ReactNode } from 'react';
import { describeError } from '../../api/describe-error.ts';
import { formatLengthError } from '../../forms/format-length-error.ts';
import { BottomSheet } from '../../ui/bottom-sheet.tsx';
import { Button } from '../../ui/button.tsx';
import { InlineError } from '../../ui/inline-error.tsx';
import { TextField } from '../../ui/text-field.tsx';
import { useShowToast } from '../../ui/toast.tsx';
import { formatShortName } from '../chat/chat-format.ts';
import { useChatMutation } from '../chat/use-chat-mutation.ts';
import { OwnTrackPicker } from './own-track-picker.tsx';

interface ConnectSheetProps {
  user: Pick<UserSummary, 'id' | 'displayName'>;
  isOpen: boolean;
  onClose: () => void;
}

/** The note is held outside the sheet's content, so closing the sheet does not discard it. */
export function ConnectSheet({ user, isOpen, onClose }: ConnectSheetProps): ReactNode {
  const showToast = useShowToast();
  const [note, setNote] = useState('');
  const [trackId, setTrackId] = useState<string | null>(null);
  const requestMutation = useChatMutation(
    (api) => api.callEndpoint(endpoints.createConnectionRequest, { body: { toId: user.id, note, trackId } }),
    {
      onSuccess: ({ state }) => {
        onClose();
        showToast({
          message: state === 'accepted' ? `You're connected with ${user.displayName}.` : 'Request sent',
        });
      },
    },
  );
  const lengthError = formatLengthError(note, limits.maxConnectionNoteLength);

  return (
    <BottomSheet
      isOpen={isOpen}
      onClose={onClose}
      title={`Connect with ${formatShortName(user.displayName)}`}
      footer={
        <>
          {requestMutation.error && <InlineError message={describeError(requestMutation.error)} />}
          <Button
            label="Send request"
            size="large"
            disabled={lengthError !== undefined}
            isLoading={requestMutation.isPending}
            onPress={() => requestMutation.mutate()}
          />
        </>
      }
    >
      <TextField
        label="Note"
        hint={
          note === '' ? 'Optional' : `${countCodePoints(note.trim())} / ${limits.maxConnectionNoteLength}`
        }
        placeholder="Say what you have in mind. It opens your chat if they accept."
        multiline
        value={note}
        onChangeText={setNote}
        errorMessage={lengthError}
      />
      <OwnTrackPicker selectedId={trackId} onSelectedIdChange={setTrackId} />
    </BottomSheet>
  );
}

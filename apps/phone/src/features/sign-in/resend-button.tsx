import { endpoints } from '@music-discovery/contract';
import { type ReactNode, useEffect, useState } from 'react';
import { describeError } from '../../api/describe-error.ts';
import { useSession } from '../../session/session-context.tsx';
import { Button } from '../../ui/button.tsx';
import { useShowToast } from '../../ui/toast.tsx';

/** Without a cooldown, repeated taps would exhaust the address's hourly code limit. */
const cooldownSeconds = 30;

interface ResendButtonProps {
  email: string;
  onSent: () => void;
}

export function ResendButton({ email, onSent }: ResendButtonProps): ReactNode {
  const { anonymousApi } = useSession();
  const showToast = useShowToast();
  const [remainingSeconds, setRemainingSeconds] = useState(0);

  useEffect(() => {
    if (remainingSeconds === 0) return;
    const timeoutId = setTimeout(() => setRemainingSeconds(remainingSeconds - 1), 1000);
    return () => clearTimeout(timeoutId);
  }, [remainingSeconds]);

  async function resendCode(): Promise<void> {
    setRemainingSeconds(cooldownSeconds);
    try {
      await anonymousApi.callEndpoint(endpoints.requestEmailCode, { body: { email } });
      showToast({ message: 'New code sent. The old one no longer works.' });
      onSent();
    } catch (error) {
      setRemainingSeconds(0);
      showToast({ message: describeError(error) });
    }
  }

  return (
    <Button
      label={remainingSeconds > 0 ? `Send a new code in ${remainingSeconds} s` : 'Send a new code'}
      accessibilityLabel="Send a new code"
      variant="text"
      disabled={remainingSeconds > 0}
      onPress={() => void resendCode()}
    />
  );
}

import { useEffect } from 'react';
import { describeError } from '../api/describe-error.ts';
import { useUserServices } from '../session/session-context.tsx';
import { useShowToast } from '../ui/toast.tsx';

const failureMessages = {
  like: "Your like wasn't saved.",
  follow: "Your follow wasn't saved.",
  top8: "Your Top 8 wasn't saved.",
};

export function useRejectedWriteToasts(): void {
  const { writeQueue } = useUserServices();
  const showToast = useShowToast();

  useEffect(
    () =>
      writeQueue.store.subscribe(({ lastRejection }, previousState) => {
        if (!lastRejection || lastRejection === previousState.lastRejection) return;
        const { write, error } = lastRejection;
        // Play reports are automatic, and dropping one changes nothing on screen.
        if (write.kind === 'play') return;
        showToast({ message: `${failureMessages[write.kind]} ${describeError(error)}` });
      }),
    [showToast, writeQueue],
  );
}

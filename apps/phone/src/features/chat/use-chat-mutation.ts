import type { ApiClient } from '@music-discovery/contract';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { describeError } from '../../api/describe-error.ts';
import { useUserServices } from '../../session/session-context.tsx';
import { useShowToast } from '../../ui/toast.tsx';

interface ChatMutationOptions<Result> {
  onSuccess?: (result: Result) => void;
  /** Shown in a toast with the cause. Without it, the caller shows the error. */
  failureMessage?: string;
}

/** A change to connections or conversations. It stays pending until the screens show its result. */
export function useChatMutation<Result, Input = void>(
  sendRequest: (api: ApiClient, input: Input) => Promise<Result>,
  { onSuccess, failureMessage }: ChatMutationOptions<Result> = {},
): UseMutationResult<Result, Error, Input> {
  const { api, chat } = useUserServices();
  const showToast = useShowToast();

  return useMutation({
    mutationFn: (input: Input) => sendRequest(api, input),
    onSuccess: (result) => {
      onSuccess?.(result);
      return chat.refreshChat();
    },
    onError: (error) => {
      if (failureMessage) showToast({ message: `${failureMessage} ${describeError(error)}` });
      // A rejection usually means that the cached state is stale.
      void chat.refreshChat();
    },
  });
}

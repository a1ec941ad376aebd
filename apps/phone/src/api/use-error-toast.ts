import { useShowToast } from '../ui/toast.tsx';
import { describeError } from './describe-error.ts';

/** Returns an error handler that shows `failureMessage` and the cause in a toast. */
export function useErrorToast(failureMessage = "That wasn't saved."): (error: Error) => void {
  const showToast = useShowToast();
  return (error) => showToast({ message: `${failureMessage} ${describeError(error)}` });
}

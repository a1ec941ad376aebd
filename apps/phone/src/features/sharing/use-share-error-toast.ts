import { useShowToast } from '../../ui/toast.tsx';

export function useShareErrorToast(): () => void {
  const showToast = useShowToast();
  return () => showToast({ message: "Can't share right now. Try again." });
}

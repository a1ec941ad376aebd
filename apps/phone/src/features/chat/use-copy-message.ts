import { useDependencies } from '../../dependencies.ts';
import { useShowToast } from '../../ui/toast.tsx';

export function useCopyMessage(): (body: string) => void {
  const { sharing } = useDependencies();
  const showToast = useShowToast();
  return (body) => void sharing.copyText(body).then(() => showToast({ message: 'Copied' }));
}

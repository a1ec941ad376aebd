import { useEffect } from 'react';
import { useUserServices } from '../../session/session-context.tsx';

/** For the layout of the screens after Profile setup, because the server rejects a socket without a profile. */
export function useChatConnection(): void {
  const { connection } = useUserServices().chat;

  useEffect(() => {
    connection.start();
    return () => connection.stop();
  }, [connection]);
}

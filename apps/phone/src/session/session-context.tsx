import type { CurrentUser } from '@music-discovery/contract';
import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, use, type ReactNode } from 'react';
import { useStore } from 'zustand';
import type { SessionController, SessionState } from './session-controller.ts';
import type { UserServices } from './user-services.ts';

export const SessionContext = createContext<SessionController | null>(null);
const UserServicesContext = createContext<UserServices | null>(null);
const CurrentUserContext = createContext<CurrentUser | null>(null);

export function useSession(): SessionController {
  const session = use(SessionContext);
  if (!session) throw new Error('useSession must be called inside SessionContext');
  return session;
}

export function useSessionState(): SessionState {
  return useStore(useSession().store);
}

export function useUserServices(): UserServices {
  const services = use(UserServicesContext);
  if (!services) throw new Error('useUserServices must be called inside SignedInProvider');
  return services;
}

export function useCurrentUser(): CurrentUser {
  const user = use(CurrentUserContext);
  if (!user) throw new Error('useCurrentUser must be called inside SignedInProvider');
  return user;
}

/** Unmounts `children` when the session ends, so that they never render without a user. */
export function SignedInProvider({ children }: { children: ReactNode }): ReactNode {
  const state = useSessionState();
  if (state.status !== 'signedIn') return null;

  return (
    <UserServicesContext value={state.services}>
      <CurrentUserContext value={state.user}>
        <QueryClientProvider client={state.services.queryClient}>{children}</QueryClientProvider>
      </CurrentUserContext>
    </UserServicesContext>
  );
}

import { createContext, use, useState, type ReactNode } from 'react';

export type SharedLink = { trackId: string } | { handle: string };

interface PendingLink {
  link: SharedLink | null;
  setLink: (link: SharedLink | null) => void;
}

const PendingLinkContext = createContext<PendingLink | null>(null);

export function usePendingLink(): PendingLink {
  const pendingLink = use(PendingLinkContext);
  if (!pendingLink) throw new Error('usePendingLink must be called inside PendingLinkProvider');
  return pendingLink;
}

/** Holds the link that opened the app until the user has signed in and has a profile. */
export function PendingLinkProvider({ children }: { children: ReactNode }): ReactNode {
  const [link, setLink] = useState<SharedLink | null>(null);
  return <PendingLinkContext value={{ link, setLink }}>{children}</PendingLinkContext>;
}

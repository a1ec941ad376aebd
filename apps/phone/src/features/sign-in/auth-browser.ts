/** The device functions of a social sign-in. */
export interface AuthBrowser {
  /** The URL at which the system browser returns to this app. */
  getRedirectUrl: () => string;
  /** A random PKCE verifier and its S256 challenge. */
  createPkcePair: () => Promise<{ codeVerifier: string; codeChallenge: string }>;
  /** Resolves with the URL that the browser returned to, or with null if the user closed it. */
  openAuthSession: (url: string, redirectUrl: string) => Promise<string | null>;
}

/** The URL scheme of the installed app. */
const appScheme = 'musicdiscovery';

// Each path opens the app where it is installed, and a public page elsewhere.

export function buildTrackSharePath(trackId: string): string {
  return `/t/${trackId}`;
}

export function buildProfileSharePath(handle: string): string {
  return `/u/${handle}`;
}

/** `path` starts with a slash. */
export function buildDeepLink(path: string): string {
  return `${appScheme}:/${path}`;
}

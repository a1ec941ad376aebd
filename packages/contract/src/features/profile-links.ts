import { z } from 'zod';
import { limits } from '../limits.ts';
import { createTextSchema } from '../text.ts';

export const linkKinds = [
  'instagram',
  'tiktok',
  'x',
  'youtube',
  'spotify',
  'applemusic',
  'soundcloud',
  'other',
] as const;

export type LinkKind = (typeof linkKinds)[number];

export const linkKindLabels: Record<LinkKind, string> = {
  instagram: 'Instagram',
  tiktok: 'TikTok',
  x: 'X',
  youtube: 'YouTube',
  spotify: 'Spotify',
  applemusic: 'Apple Music',
  soundcloud: 'SoundCloud',
  other: 'Website',
};

interface Network {
  /** A link's host is one of these or a subdomain of one. */
  domains: string[];
  /** The profile URL without the handle. Absent for networks that have no handles. */
  handleUrlPrefix?: string;
}

const networks: Record<Exclude<LinkKind, 'other'>, Network> = {
  instagram: { domains: ['instagram.com'], handleUrlPrefix: 'https://instagram.com/' },
  tiktok: { domains: ['tiktok.com'], handleUrlPrefix: 'https://tiktok.com/@' },
  x: { domains: ['x.com', 'twitter.com'], handleUrlPrefix: 'https://x.com/' },
  youtube: { domains: ['youtube.com', 'youtu.be'], handleUrlPrefix: 'https://youtube.com/@' },
  spotify: { domains: ['spotify.com', 'spotify.link'] },
  applemusic: { domains: ['music.apple.com', 'itunes.apple.com'] },
  soundcloud: { domains: ['soundcloud.com'], handleUrlPrefix: 'https://soundcloud.com/' },
};

function parseHttpsUrl(text: string): URL | null {
  const address = text.replace(/^https?:\/\//i, '');
  // A dotted host name must come first, which excludes other schemes and credentials.
  if (!/^[^\s/\\?#@:.]+(\.[^\s/\\?#@:.]+)+(:\d+)?([/?#]\S*)?$/.test(address)) return null;
  try {
    return new URL(`https://${address}`);
  } catch {
    return null;
  }
}

function isNetworkHost(network: Network, hostname: string): boolean {
  return network.domains.some((domain) => hostname === domain || hostname.endsWith(`.${domain}`));
}

/** Converts a full URL, `host/path`, `@name` or `name` to an https URL. Null if `text` is not a `kind` link. */
export function normalizeProfileLink(kind: LinkKind, text: string): string | null {
  const trimmedText = text.trim();
  const url = parseHttpsUrl(trimmedText);
  if (kind === 'other') return url?.href ?? null;

  const network = networks[kind];
  if (url) return isNetworkHost(network, url.hostname) ? url.href : null;

  const handle = /^@?([\p{L}\p{N}_][\p{L}\p{M}\p{N}_.-]*)$/u.exec(trimmedText)?.[1];
  return handle && network.handleUrlPrefix ? network.handleUrlPrefix + encodeURIComponent(handle) : null;
}

export const profileLinkSchema = z.object({ kind: z.enum(linkKinds), url: z.string() });

export type ProfileLink = z.output<typeof profileLinkSchema>;

export const profileLinkInputSchema = profileLinkSchema
  .extend({ url: createTextSchema(1, limits.maxProfileLinkLength) })
  .transform(({ kind, url }, context): ProfileLink => {
    const normalizedUrl = normalizeProfileLink(kind, url);
    if (normalizedUrl !== null) return { kind, url: normalizedUrl };
    context.addIssue({ code: 'custom', path: ['url'], message: `must be a link of kind ${kind}` });
    return z.NEVER;
  });

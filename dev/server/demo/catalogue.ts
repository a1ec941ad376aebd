import type { ProfileInput, Role } from '@music-discovery/contract';
import type { Duration } from 'date-fns';
import type { StyledGenre } from './audio/styles.ts';

// Every person, band and song here is fictional. Links go to a network's home page, not to an account.

export interface DemoProfile extends Omit<ProfileInput, 'avatarUploadId'> {
  /** The avatar is `artwork/avatars/<name>.webp`. */
  hasAvatar?: boolean;
}

const instagramLink = { kind: 'instagram', url: 'https://instagram.com/' } as const;
const youtubeLink = { kind: 'youtube', url: 'https://youtube.com/' } as const;
const spotifyLink = { kind: 'spotify', url: 'https://open.spotify.com/' } as const;
const websiteLink = { kind: 'other', url: 'https://example.com/' } as const;

const profiles = {
  mika: {
    handle: 'mika_orrel',
    displayName: 'Mika Orrel',
    bio: 'Songs written on the night shift, sung in the stairwell. Always up for a harmony.',
    genres: ['indie', 'folk', 'pop'],
    roles: ['vocalist', 'songwriter'],
    links: [instagramLink, spotifyLink],
    hasAvatar: true,
  },
  odile: {
    handle: 'odilevarn',
    displayName: 'Odile Varn',
    bio: 'Tape loops and borrowed synths, recorded by the sea. Looking for a voice for the next EP.',
    genres: ['indie', 'ambient'],
    roles: ['producer'],
    links: [instagramLink, youtubeLink, spotifyLink],
    hasAvatar: true,
  },
  wren: {
    handle: 'wrentalo',
    displayName: 'Wren Talo',
    bio: 'One guitar, four chords and far too many notebooks.',
    genres: ['indie', 'folk'],
    roles: ['songwriter', 'instrumentalist'],
    links: [youtubeLink],
    hasAvatar: true,
  },
  kesi: {
    handle: 'kesimarrow',
    displayName: 'Kesi Marrow',
    bio: 'Beats at walking pace. Send me your worst voice memo.',
    genres: ['hip-hop', 'rnb', 'jazz'],
    roles: ['producer', 'engineer'],
    links: [instagramLink],
    hasAvatar: true,
  },
  bex: {
    handle: 'bexanoro',
    displayName: 'Bex Anoro',
    bio: 'Loud choruses about small problems.',
    genres: ['pop', 'electronic'],
    roles: ['vocalist'],
    links: [instagramLink, spotifyLink],
    hasAvatar: true,
  },
  tomo: {
    handle: 'tomoarlen',
    displayName: 'Tomo Arlen',
    bio: 'Keys, brushes and whatever is in the cutlery drawer.',
    genres: ['jazz', 'hip-hop'],
    roles: ['producer', 'instrumentalist'],
    links: [websiteLink],
    hasAvatar: true,
  },
  dov: {
    handle: 'dovlumen',
    displayName: 'Dov Lumen',
    bio: 'Dance music for the ride home.',
    genres: ['electronic', 'pop'],
    roles: ['vocalist', 'producer'],
    links: [spotifyLink],
    hasAvatar: true,
  },
  ilse: {
    handle: 'ilsecorvo',
    displayName: 'Ilse Corvo',
    bio: 'I write about rooms I used to live in.',
    genres: ['indie', 'folk', 'pop'],
    roles: ['songwriter'],
    links: [instagramLink, websiteLink],
    hasAvatar: true,
  },
  rua: {
    handle: 'ruadenning',
    displayName: 'Rua Denning',
    bio: 'Field recordings, slowed until they sing.',
    genres: ['ambient', 'electronic'],
    roles: ['instrumentalist'],
    links: [youtubeLink],
    hasAvatar: true,
  },
  moth: {
    handle: 'pilotmoth',
    displayName: 'Pilot Moth',
    bio: 'A drum machine and a desk lamp.',
    genres: ['electronic', 'ambient'],
    roles: ['producer', 'engineer'],
  },
  ferry: {
    handle: 'lanternferry',
    displayName: 'The Lantern Ferry',
    bio: 'Four people, one van, no map.',
    genres: ['rock', 'country'],
    roles: ['instrumentalist'],
    links: [websiteLink],
  },
  otters: {
    handle: 'sundayotters',
    displayName: 'Sunday Otters',
    bio: 'We rehearse outdoors when the neighbours ask us to.',
    genres: ['indie', 'pop'],
    roles: ['vocalist', 'instrumentalist'],
  },
  pia: {
    handle: 'piafenwick',
    displayName: 'Pia Fenwick',
    bio: 'I heard them first.',
    genres: ['indie', 'pop'],
    hasAvatar: true,
  },
  anselm: { handle: 'anselm_r', displayName: 'Anselm Rook', genres: ['rock', 'indie'] },
  noor: { handle: 'noorvale', displayName: 'Noor Vale', genres: ['hip-hop', 'jazz'] },
  teo: { handle: 'teobrandt', displayName: 'Téo Brandt', genres: ['electronic', 'ambient'] },
  yuna: { handle: 'yunasorrel', displayName: 'Yuna Sorrel', genres: ['pop', 'indie'] },
  calla: { handle: 'callawick', displayName: 'Calla Wick', genres: ['folk', 'indie'] },
  joss: { handle: 'jossember', displayName: 'Joss Ember', genres: ['electronic', 'hip-hop'] },
  lio: { handle: 'liomarsh', displayName: 'Lio Marsh', genres: ['folk', 'jazz'] },
} satisfies Record<string, DemoProfile>;

export type DemoUserName = keyof typeof profiles;

export const demoProfiles: Record<DemoUserName, DemoProfile> = profiles;

export const demoUserNames = Object.keys(profiles) as DemoUserName[];

export function getDemoEmail(userName: DemoUserName): string {
  return `${userName}@example.com`;
}

interface DemoTrack {
  title: string;
  artist: DemoUserName;
  genre: StyledGenre;
  /** The time from publication to the load. */
  age: Duration;
  explicit?: boolean;
  lookingFor?: Role;
}

/** Oldest first. The cover is `artwork/covers/<slug>.webp`. */
const tracks = {
  'motel-sunrise': { title: 'Motel Sunrise', artist: 'ferry', genre: 'rock', age: { days: 16 } },
  'dry-season': { title: 'Dry Season', artist: 'mika', genre: 'folk', age: { days: 12 } },
  'paper-moons': { title: 'Paper Moons', artist: 'wren', genre: 'indie', age: { days: 10 } },
  'static-bloom': { title: 'Static Bloom', artist: 'moth', genre: 'electronic', age: { days: 9 } },
  picnic: { title: 'Picnic!', artist: 'otters', genre: 'indie', age: { days: 8 } },
  'three-of-us': { title: 'Three of Us', artist: 'mika', genre: 'pop', age: { days: 7 } },
  'cherry-soda': { title: 'Cherry Soda', artist: 'bex', genre: 'pop', age: { days: 6 } },
  'night-bus': {
    title: 'Night Bus',
    artist: 'dov',
    genre: 'electronic',
    age: { days: 5 },
    lookingFor: 'songwriter',
  },
  'upstairs-noon': { title: 'Upstairs, Noon', artist: 'ilse', genre: 'indie', age: { days: 4 } },
  'fern-signal': {
    title: 'Fern Signal',
    artist: 'rua',
    genre: 'ambient',
    age: { hours: 80 },
    lookingFor: 'producer',
  },
  'low-tide-radio': {
    title: 'Low Tide Radio',
    artist: 'odile',
    genre: 'indie',
    age: { days: 2 },
    lookingFor: 'vocalist',
  },
  'kitchen-tiles': { title: 'Kitchen Tiles', artist: 'tomo', genre: 'jazz', age: { hours: 5 } },
  'glass-orchard': {
    title: 'Glass Orchard',
    artist: 'mika',
    genre: 'indie',
    age: { hours: 3 },
    lookingFor: 'producer',
  },
  'slow-slow-slow': {
    title: 'Slow Slow Slow',
    artist: 'kesi',
    genre: 'hip-hop',
    age: { hours: 2 },
    explicit: true,
  },
} satisfies Record<string, DemoTrack>;

export type DemoTrackSlug = keyof typeof tracks;

export const demoTracks: Record<DemoTrackSlug, DemoTrack> = tracks;

export const demoTrackSlugs = Object.keys(tracks) as DemoTrackSlug[];

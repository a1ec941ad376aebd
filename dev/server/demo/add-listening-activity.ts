import { endpoints, limits, type PlayKind, type Track } from '@music-discovery/contract';
import { sortBy, without } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { demoProfiles, demoUserNames, type DemoTrackSlug, type DemoUserName } from './catalogue.ts';
import type { DemoContext, DemoUser } from './demo-context.ts';
import { getSeededRandom } from './seeded-random.ts';

/** Mika has heard only these, so the other tracks are in her Discover feed. */
const mikaLikedSlugs: DemoTrackSlug[] = [
  'cherry-soda',
  'paper-moons',
  'picnic',
  'motel-sunrise',
  'static-bloom',
];
const mikaFolloweeNames: DemoUserName[] = ['wren', 'bex', 'kesi', 'tomo', 'otters'];

function recordPlay(user: DemoUser, track: Track, kind: PlayKind, listenedMs: number): Promise<void> {
  return user.callEndpoint(endpoints.recordPlay, {
    params: { playId: randomUUID() },
    body: { trackId: track.id, kind, listenedMs, skipped: listenedMs < limits.burstDurationMs },
  });
}

/** Plays and likes each of `tracks`, and puts the first ones in the user's Top 8. */
async function addFavouriteTracks(user: DemoUser, tracks: Track[], top8Count: number): Promise<void> {
  for (const track of tracks) {
    await recordPlay(user, track, 'full', track.durationMs);
    await user.callEndpoint(endpoints.likeTrack, { params: { trackId: track.id } });
  }
  const trackIds = tracks.slice(0, top8Count).map((track) => track.id);
  await user.callEndpoint(endpoints.setTop8, { body: { trackIds } });
}

async function followUsers(user: DemoUser, followees: { id: string }[]): Promise<void> {
  for (const { id } of followees) await user.callEndpoint(endpoints.followUser, { params: { userId: id } });
}

/** The other artists' tracks, from the one that `userName` likes most to the one that they like least. */
function rankTracksByTaste({ users, tracks }: DemoContext, userName: DemoUserName): Track[] {
  const otherTracks = Object.values(tracks).filter((track) => track.artist.id !== users[userName].id);
  const calculateAffinity = (track: Track): number =>
    getSeededRandom(`${userName}:${track.title}`) +
    (demoProfiles[userName].genres.includes(track.genre) ? 0.4 : 0);
  return sortBy(otherTracks, [calculateAffinity]).reverse();
}

/** The user hears the Bursts of their favourite tracks to the end, and leaves the others early. */
async function addListenerActivity(context: DemoContext, userName: DemoUserName): Promise<void> {
  const user = context.users[userName];
  const rankedTracks = rankTracksByTaste(context, userName);
  for (const [rank, track] of rankedTracks.entries()) {
    const heardShare = rank < limits.maxTop8Count ? 1 : getSeededRandom(`${userName}:${track.title}:heard`);
    await recordPlay(user, track, 'burst', Math.round(heardShare * limits.burstDurationMs));
  }
  const isArtist = demoProfiles[userName].roles !== undefined;
  const [likeCount, top8Count] = isArtist ? [8, 8] : [5, 2];
  await addFavouriteTracks(user, rankedTracks.slice(0, likeCount), top8Count);
  await followUsers(
    user,
    rankedTracks.slice(0, 4).map((track) => track.artist),
  );
}

async function addMikaActivity({ users, tracks }: DemoContext): Promise<void> {
  await addFavouriteTracks(
    users.mika,
    mikaLikedSlugs.map((slug) => tracks[slug]),
    limits.maxTop8Count,
  );
  await followUsers(
    users.mika,
    mikaFolloweeNames.map((userName) => users[userName]),
  );
}

/** Adds plays, likes, Top 8s and follows. */
export async function addListeningActivity(context: DemoContext): Promise<void> {
  context.clock.setAge({ hours: 1 });
  await addMikaActivity(context);
  await Promise.all(without(demoUserNames, 'mika').map((userName) => addListenerActivity(context, userName)));
}

import { createApiClient, endpoints, type ApiClient, type Track } from '@music-discovery/contract';
import type { Dependencies } from '@music-discovery/server/src/dependencies.ts';
import { findOrCreateUserId } from '@music-discovery/server/src/features/account/account.ts';
import { createSession } from '@music-discovery/server/src/features/auth/sessions.ts';
import { mapAsync, zipObject } from 'es-toolkit';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { synthesizeSong } from './audio/synthesize-song.ts';
import {
  demoProfiles,
  demoTracks,
  demoTrackSlugs,
  demoUserNames,
  getDemoEmail,
  type DemoTrackSlug,
  type DemoUserName,
} from './catalogue.ts';
import type { DemoClock } from './demo-clock.ts';
import type { DemoContext, DemoUser } from './demo-context.ts';
import { uploadFile, waitUntilProcessed } from './upload-file.ts';

/** Older than every track, and younger than a session's lifetime. */
const accountAge = { days: 20 };

/** Enough uploads at once to keep the worker busy. More would only add polling. */
const concurrency = 3;

async function uploadArtwork(client: ApiClient, kind: 'avatar' | 'cover', name: string): Promise<string> {
  const fileName = `${name}.webp`;
  const content = await readFile(path.join(import.meta.dirname, 'artwork', `${kind}s`, fileName));
  return (await uploadFile(client, { kind, fileName, content })).id;
}

async function createDemoUser(dependencies: Dependencies, userName: DemoUserName): Promise<DemoUser> {
  // Signing in with a code would use up one of the address's hourly codes.
  const id = await findOrCreateUserId(dependencies, getDemoEmail(userName));
  const accessToken = await createSession(dependencies, id);
  const baseUrl = dependencies.config.PUBLIC_BASE_URL;
  const client = createApiClient({ baseUrl, fetch, getAccessToken: () => accessToken });

  const { hasAvatar, ...profile } = demoProfiles[userName];
  const avatarUploadId = hasAvatar ? await uploadArtwork(client, 'avatar', userName) : null;
  await client.callEndpoint(endpoints.setProfile, { body: { ...profile, avatarUploadId } });
  return { id, ...client };
}

async function createDraft(artist: DemoUser, slug: DemoTrackSlug): Promise<Track> {
  const { title, genre, explicit = false, lookingFor } = demoTracks[slug];
  const coverUploadId = await uploadArtwork(artist, 'cover', slug);
  const { id: audioUploadId, audio } = await uploadFile(artist, {
    kind: 'audio',
    fileName: `${slug}.m4a`,
    content: await synthesizeSong(genre, slug),
  });
  const burstStartMs = audio?.suggestedBurstStartMs;
  return artist.callEndpoint(endpoints.createTrack, {
    body: { audioUploadId, coverUploadId, title, genre, explicit, lookingFor, burstStartMs },
  });
}

async function publishDraft(artist: DemoUser, draft: Track): Promise<Track> {
  const params = { trackId: draft.id };
  await artist.callEndpoint(endpoints.publishTrack, { params });
  const track = await waitUntilProcessed(() => artist.callEndpoint(endpoints.getTrack, { params }));
  if (track.state !== 'published') throw new Error(`Track "${track.title}" is ${track.state}`);
  return track;
}

/** Creates the demo accounts, and publishes their tracks through the HTTP API and the media pipeline. */
export async function publishCatalogue(dependencies: Dependencies, clock: DemoClock): Promise<DemoContext> {
  clock.setAge(accountAge);
  const users = zipObject(
    demoUserNames,
    await mapAsync(demoUserNames, (userName) => createDemoUser(dependencies, userName), { concurrency }),
  );
  const tracks = zipObject(
    demoTrackSlugs,
    await mapAsync(demoTrackSlugs, (slug) => createDraft(users[demoTracks[slug].artist], slug), {
      concurrency,
    }),
  );
  for (const slug of demoTrackSlugs) {
    const { artist, age } = demoTracks[slug];
    clock.setAge(age);
    tracks[slug] = await publishDraft(users[artist], tracks[slug]);
  }
  return { clock, dependencies, users, tracks };
}

import { endpoints } from '@music-discovery/contract';
import { mapValues, range } from 'es-toolkit';
import { hash, randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { createSession } from '../src/features/auth/sessions.ts';
import { createSocialCode } from '../src/features/social-sign-in/social-codes.ts';
import { insertConnections, postMessage, requestConnection } from './chat-fixtures.ts';
import { createUser, insertRow } from './factories.ts';
import { test as baseTest } from './fixtures.ts';
import { createStoredTrack, createStoredUpload } from './stored-tracks.ts';
import { createTestClient } from './test-client.ts';

// The expected outcome for each caller. Every request names resources of `owner`, who is not a curator.
// These do not read the contract's `access` field, so a wrong value there fails a test.
const anyone = {
  signedOut: 'success',
  userWithoutProfile: 'success',
  otherUser: 'success',
  curator: 'success',
  owner: 'success',
};
const anySession = { ...anyone, signedOut: '401 unauthenticated' };
const anyProfile = { ...anySession, userWithoutProfile: '403 profile_required' };
const allowOnlyOwner = (error) => ({ ...anyProfile, otherUser: error, curator: error });
const allowOnlyCurator = (error) => ({ ...anyProfile, otherUser: error, owner: error });
const ownerOnly = allowOnlyOwner('403 forbidden');
const hiddenFromOthers = allowOnlyOwner('404 not_found');
const curatorOnly = allowOnlyCurator('403 forbidden');

const email = 'new@example.com';
const codeVerifier = 'v'.repeat(43);

/**
 * Each endpoint's outcomes, and its input where the `params` of the `resources` fixture are not enough.
 * The requests run in this order, so one that deletes a resource follows those that use it.
 */
const endpointCases = {
  requestEmailCode: [anyone, () => ({ body: { email } })],
  createSession: [anyone, ({ mailer }) => ({ body: { email, code: mailer.getLatestCode(email) } })],
  listIdentityProviders: [anyone],
  createSocialSession: [anyone, ({ socialCode }) => ({ body: { code: socialCode, codeVerifier } })],

  renewSession: [anySession],
  getCurrentUser: [anySession],
  updateSettings: [anySession, () => ({ body: { isAnalyticsEnabled: false } })],
  setPushToken: [anySession, () => ({ body: { platform: 'ios', token: 'aa' } })],
  getHandleAvailability: [anySession],
  createUpload: [anySession, () => ({ body: { kind: 'avatar', fileName: 'avatar.jpg', sizeBytes: 1 } })],
  getUpload: [{ ...hiddenFromOthers, userWithoutProfile: '404 not_found' }],

  getProfile: [anyProfile],
  getProfileByHandle: [anyProfile],
  listUserTracks: [anyProfile],
  listLikedTracks: [anyProfile],
  listTop8Tracks: [anyProfile],
  listFollowers: [anyProfile],
  listFollowees: [anyProfile],
  followUser: [anyProfile],
  unfollowUser: [anyProfile],
  listFollowingTracks: [anyProfile],
  listGenreTracks: [anyProfile],
  searchUsers: [anyProfile, () => ({ query: { query: 'user' } })],
  searchTracks: [anyProfile, () => ({ query: { query: 'untitled' } })],
  listSuggestedUsers: [anyProfile],
  listOpenCalls: [anyProfile],

  getFeed: [anyProfile],
  dislikeTrack: [anyProfile],
  undoTrackDislike: [anyProfile],
  hideArtist: [anyProfile],
  unhideArtist: [anyProfile],
  listHiddenArtists: [anyProfile],
  getTrack: [anyProfile],
  likeTrack: [anyProfile],
  unlikeTrack: [anyProfile],
  setTop8: [anyProfile, ({ params }) => ({ body: { trackIds: [params.trackId] } })],
  recordPlay: [
    anyProfile,
    ({ params }) => ({ body: { trackId: params.trackId, kind: 'burst', listenedMs: 6000, skipped: false } }),
  ],
  requestShareVideo: [anyProfile],
  getShareVideo: [anyProfile],

  createConnectionRequest: [anyProfile, ({ params }) => ({ body: { toId: params.userId } })],
  listConnectionRequests: [anyProfile],
  cancelConnectionRequest: [hiddenFromOthers, ({ requestIds }) => ({ params: { requestId: requestIds[0] } })],
  acceptConnectionRequest: [hiddenFromOthers, ({ requestIds }) => ({ params: { requestId: requestIds[1] } })],
  declineConnectionRequest: [
    hiddenFromOthers,
    ({ requestIds }) => ({ params: { requestId: requestIds[2] } }),
  ],
  listConnections: [anyProfile],
  getConnectionStatus: [anyProfile],
  deleteConnection: [anyProfile],

  getInboxCounts: [anyProfile],
  listConversations: [anyProfile],
  createConversation: [
    allowOnlyOwner('403 not_connected'),
    ({ memberIds }) => ({ body: { kind: 'group', name: 'Group', memberIds } }),
  ],
  getConversation: [hiddenFromOthers],
  listMessages: [hiddenFromOthers],
  sendMessage: [hiddenFromOthers, () => ({ body: { id: randomUUID(), body: 'Hello' } })],
  markConversationRead: [hiddenFromOthers, () => ({ body: { sequenceNumber: 1 } })],
  muteConversation: [hiddenFromOthers],
  unmuteConversation: [hiddenFromOthers],
  renameGroup: [hiddenFromOthers, () => ({ body: { name: 'Renamed' } })],
  addGroupMembers: [hiddenFromOthers, ({ memberIds }) => ({ body: { memberIds } })],
  removeGroupMember: [
    hiddenFromOthers,
    ({ memberIds, params }) => ({ params: { ...params, userId: memberIds[0] } }),
  ],

  createReport: [hiddenFromOthers, ({ messageId }) => ({ body: { reason: 'spam', messageId } })],
  listReports: [curatorOnly],
  resolveReport: [curatorOnly, () => ({ body: { state: 'dismissed' } })],
  getActiveFeaturedPlaylist: [anyProfile],
  // `playlistId` is inactive.
  listFeaturedTracks: [allowOnlyCurator('404 not_found')],
  listFeaturedPlaylists: [curatorOnly],
  getFeaturedPlaylist: [curatorOnly],
  createFeaturedPlaylist: [curatorOnly, () => ({ body: { title: 'Finalists', active: false } })],
  updateFeaturedPlaylist: [curatorOnly, () => ({ body: { title: 'Renamed' } })],
  addFeaturedTrack: [curatorOnly],
  removeFeaturedTrack: [curatorOnly],

  listOwnTracks: [anyProfile],
  getOwnTrackTotals: [anyProfile],
  createTrack: [
    hiddenFromOthers,
    ({ uploadIds }) => ({ body: { ...uploadIds, title: 'Draft', genre: 'pop', explicit: false } }),
  ],
  publishTrack: [ownerOnly],
  updateTrack: [ownerOnly, () => ({ body: { title: 'Renamed' } })],
  getTrackAudio: [ownerOnly],
  getTrackOriginal: [ownerOnly],
  getTrackInsights: [ownerOnly],
  deleteTrack: [ownerOnly],

  blockUser: [anyProfile],
  listBlockedUsers: [anyProfile],
  unblockUser: [anyProfile],
  setProfile: [anySession, () => ({ body: { handle: 'renamed', displayName: 'Renamed', genres: [] } })],
  deleteSession: [anySession],
  deleteAccount: [anySession],
};

/** The routes outside the contract. The router checks no session for them, and their features test them. */
const sessionlessPaths = [
  '/auth/{provider}/authorize',
  '/auth/{provider}/callback',
  '/health',
  '/media/avatars/{uploadId}/{variant}.jpg',
  '/media/tracks/{trackId}/audio.m4a',
  '/media/tracks/{trackId}/bursts/{burstStartMs}.m4a',
  '/media/tracks/{trackId}/covers/{uploadId}/{variant}.jpg',
  '/media/tracks/{trackId}/original',
  '/media/tracks/{trackId}/share-videos/{version}.mp4',
  '/media/uploads/{uploadId}',
  '/media/uploads/{uploadId}/preview.m4a',
  '/t/{trackId}',
  '/u/{handle}',
  '/v1/openapi.json',
];

const test = baseTest.extend({
  owner: async ({ createSignedInUser }, use) => use(await createSignedInUser()),
  callers: async ({ database, owner }, use) =>
    use({
      signedOut: null,
      userWithoutProfile: await createUser(database, { handle: null }),
      otherUser: await createUser(database),
      curator: await createUser(database, { isCurator: true }),
      owner,
    }),
  resources: async ({ createSignedInUser, database, dependencies, mailer, owner }, use) => {
    const [recipient, ...senders] = await Promise.all(range(3).map(() => createSignedInUser()));
    const requests = [await requestConnection(owner, recipient)];
    for (const sender of senders) requests.push(await requestConnection(sender, owner));

    const members = [await createSignedInUser(), await createUser(database)];
    const memberIds = members.map((member) => member.id);
    await insertConnections(database, owner, members);
    const group = await owner.client.createConversation({
      body: { kind: 'group', name: 'Group', memberIds },
    });
    const message = await postMessage(members[0], group.id);
    const report = await owner.client.createReport({ body: { reason: 'spam', messageId: message.id } });

    const track = await createStoredTrack(dependencies, { artistId: owner.id });
    const upload = await createStoredUpload(dependencies, { ownerId: owner.id, kind: 'audio' });
    const playlist = await insertRow(database, 'featuredPlaylists', { title: 'Finalists', active: false });
    const socialCode = await createSocialCode(dependencies, {
      appCodeChallenge: hash('sha256', codeVerifier, 'base64url'),
      provider: 'google',
      subject: 'subject',
      email,
      isEmailAuthoritative: true,
    });

    await use({
      params: {
        conversationId: group.id,
        genre: 'pop',
        handle: owner.handle,
        playId: randomUUID(),
        playlistId: playlist.id,
        reportId: report.id,
        trackId: track.id,
        uploadId: upload.id,
        userId: recipient.id,
      },
      mailer,
      memberIds,
      messageId: message.id,
      requestIds: requests.map((request) => request.id),
      socialCode,
      uploadIds: { audioUploadId: upload.id, coverUploadId: track.coverUploadId },
    });
  },
});

test('classifies every endpoint of the contract', () => {
  expect(Object.keys(endpointCases).sort()).toEqual(Object.keys(endpoints).sort());
});

test('classifies every route outside the contract', async ({ fetch }) => {
  const { paths } = await (await fetch('/v1/openapi.json')).json();

  const actualPaths = Object.keys(paths).filter((path) =>
    Object.values(paths[path]).some((operation) => !operation.operationId),
  );

  expect(actualPaths.sort()).toEqual(sessionlessPaths);
});

test.for(Object.keys(anyone))(
  'gives the caller %s the expected outcome at every endpoint',
  async (callerName, { callers, dependencies, fetch, resources }) => {
    const caller = callers[callerName];
    const actualOutcomes = {};

    for (const [endpointName, [, buildInput]] of Object.entries(endpointCases)) {
      // Each request has its own session, because `deleteSession` ends one.
      const accessToken = caller && (await createSession(dependencies, caller.id));
      const callEndpoint = createTestClient({ fetch, accessToken })[endpointName];
      actualOutcomes[endpointName] = await callEndpoint({
        params: resources.params,
        ...buildInput?.(resources),
      }).then(
        () => 'success',
        (error) => `${error.status} ${error.code}`,
      );
    }

    expect(actualOutcomes).toEqual(mapValues(endpointCases, ([outcomes]) => outcomes[callerName]));
  },
);

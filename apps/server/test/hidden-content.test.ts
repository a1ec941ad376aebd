import { endpoints } from '@music-discovery/contract';
import { without } from 'es-toolkit';
import { describe, expect } from 'vitest';
import { findVideoContent } from '../src/features/share-videos/video-content.ts';
import { setVideoState } from '../src/features/share-videos/video-state.ts';
import { connectUsers, insertConnections, postMessage, requestConnection } from './chat-fixtures.ts';
import { createBlock, createFollow, createLike, createTrack, suspendUser } from './factories.ts';
import { test as baseTest } from './fixtures.ts';
import { createStoredTrack } from './stored-tracks.ts';

// Each table maps an endpoint to a function that builds its input from the `content` fixture.
const buildNoInput = () => ({});
const buildArtistInput = ({ artist }) => ({ params: { userId: artist.id, handle: artist.handle } });
const buildRequesterInput = ({ requester }) => ({ params: { userId: requester.id } });
const buildListenerInput = ({ listener }) => ({ params: { userId: listener.id } });
const buildTrackInput = ({ track }) => ({ params: { trackId: track.id } });
const buildOwnTrackInput = ({ ownTrack }) => ({ params: { trackId: ownTrack.id } });
const buildGroupInput = ({ group }) => ({ params: { conversationId: group.id } });
const buildPlaylistInput = ({ playlist }) => ({ params: { playlistId: playlist.id } });

/** These return other users, and no tracks. */
const userEndpoints = {
  followUser: buildRequesterInput,
  unfollowUser: buildRequesterInput,
  getProfile: buildArtistInput,
  getProfileByHandle: buildArtistInput,
  listBlockedUsers: buildNoInput,
  listConnections: buildNoInput,
  listFollowees: buildListenerInput,
  listFollowers: buildListenerInput,
  listHiddenArtists: buildNoInput,
  listSuggestedUsers: buildNoInput,
  searchUsers: ({ artist }) => ({ query: { query: artist.handle } }),
};

/** These return other users' tracks, or URLs of them. */
const trackEndpoints = {
  createConversation: ({ artist }) => ({ body: { kind: 'direct', memberIds: [artist.id] } }),
  getActiveFeaturedPlaylist: buildNoInput,
  getConversation: buildGroupInput,
  getFeaturedPlaylist: buildPlaylistInput,
  getFeed: buildNoInput,
  getShareVideo: buildTrackInput,
  getTrack: buildTrackInput,
  likeTrack: buildTrackInput,
  listConnectionRequests: buildNoInput,
  listConversations: buildNoInput,
  listFeaturedPlaylists: buildNoInput,
  listFeaturedTracks: buildPlaylistInput,
  listFollowingTracks: buildNoInput,
  listGenreTracks: ({ track }) => ({ params: { genre: track.genre } }),
  listLikedTracks: buildListenerInput,
  listMessages: buildGroupInput,
  listOpenCalls: buildNoInput,
  listReports: buildNoInput,
  listTop8Tracks: buildListenerInput,
  listUserTracks: buildArtistInput,
  requestShareVideo: buildTrackInput,
  searchTracks: ({ track }) => ({ query: { query: track.title } }),
  // A repeat, because a new message with a hidden track is rejected.
  sendMessage: ({ message }) => ({ params: { conversationId: message.conversationId }, body: message }),
  setTop8: ({ track }) => ({ body: { trackIds: [track.id] } }),
  unlikeTrack: buildTrackInput,
  updateFeaturedPlaylist: (content) => ({ ...buildPlaylistInput(content), body: { title: 'Renamed' } }),
};

/** These return the caller's own tracks. */
const ownTrackEndpoints = {
  createTrack: ({ ownTrack: { audioUploadId, coverUploadId, title, genre, explicit } }) => ({
    body: { audioUploadId, coverUploadId, title, genre, explicit },
  }),
  getTrack: buildOwnTrackInput,
  getTrackOriginal: buildOwnTrackInput,
  listOwnTracks: buildNoInput,
  publishTrack: buildOwnTrackInput,
  updateTrack: (content) => ({ ...buildOwnTrackInput(content), body: { title: 'Renamed' } }),
};

/** These have a response body with no track, and no user but the caller. */
const unrelatedEndpointNames = [
  'acceptConnectionRequest',
  'cancelConnectionRequest',
  'createConnectionRequest',
  'createFeaturedPlaylist',
  'createReport',
  'createSession',
  'createSocialSession',
  'createUpload',
  'declineConnectionRequest',
  'getConnectionStatus',
  'getCurrentUser',
  'getHandleAvailability',
  'getInboxCounts',
  'getOwnTrackTotals',
  'getTrackAudio',
  'getTrackInsights',
  'getUpload',
  'listIdentityProviders',
  'renewSession',
  'resolveReport',
  'setProfile',
  'updateSettings',
];

const test = baseTest.extend({
  viewer: async ({ createSignedInUser }, use) => use(await createSignedInUser({ isCurator: true })),

  /**
   * The tests hide `artist`, `requester` or their tracks, and `listener` stays visible. There are two,
   * because the feed omits a hidden artist, suggestions omit a followee, and a connection has no request.
   */
  content: async ({ createSignedInUser, database, dependencies, viewer }, use) => {
    const { client } = viewer;
    const artist = await createSignedInUser();
    const requester = await createSignedInUser();
    const listener = await createSignedInUser();
    const track = await createTrack(database, { artistId: artist.id, lookingFor: 'vocalist' });
    const requesterTrack = await createTrack(database, { artistId: requester.id });
    const ownTrack = await createStoredTrack(dependencies, { artistId: viewer.id });
    const trackId = track.id;

    await createFollow(database, { followerId: viewer.id, followeeId: artist.id });
    await createFollow(database, { followerId: listener.id, followeeId: artist.id });
    await createFollow(database, { followerId: artist.id, followeeId: listener.id });
    await createLike(database, { userId: listener.id, trackId });
    await listener.client.setTop8({ body: { trackIds: [trackId] } });
    await listener.client.createReport({ body: { reason: 'spam', trackId } });
    await client.hideArtist({ params: { userId: artist.id } });
    await setVideoState(dependencies, await findVideoContent(dependencies, trackId), 'ready');
    const playlist = await client.createFeaturedPlaylist({ body: { title: 'Finalists', active: true } });
    await client.addFeaturedTrack({ params: { playlistId: playlist.id, trackId } });

    await requestConnection(requester, viewer, { trackId: requesterTrack.id });
    await postMessage(artist, await connectUsers(artist, viewer), { trackId });
    await insertConnections(database, viewer, [listener]);
    const group = await client.createConversation({
      body: { kind: 'group', name: 'Group', memberIds: [artist.id, listener.id] },
    });
    const message = await postMessage(viewer, group.id, { trackId });
    await postMessage(artist, group.id, { trackId });

    const ids = { userIds: [artist.id, requester.id], trackIds: [trackId, requesterTrack.id] };
    await use({ artist, requester, listener, track, ownTrack, playlist, group, message, ...ids });
  },

  /** Calls each endpoint of `endpointTable`, and returns the names of those that return one of `ids`. */
  listEndpointsReturning: ({ content, viewer }, use) =>
    use(async (ids, endpointTable) => {
      const endpointNames = [];
      for (const [endpointName, buildInput] of Object.entries(endpointTable)) {
        const response = await viewer.client[endpointName](buildInput(content)).catch(ignoreAccessError);
        const responseText = JSON.stringify(response, omitBareIds);
        if (ids.some((id) => responseText.includes(id))) endpointNames.push(endpointName);
      }
      return endpointNames;
    }),
});

function ignoreAccessError(error) {
  if (error.status !== 403 && error.status !== 404) throw error;
  return null;
}

/** A message keeps `trackId` for "Song unavailable", and a blocked pair stays in a group's `memberIds`. */
function omitBareIds(key, value) {
  return key === 'trackId' || key === 'memberIds' ? undefined : value;
}

test('classifies every endpoint that has a response body', () => {
  const testedNames = Object.keys({ ...userEndpoints, ...trackEndpoints, ...ownTrackEndpoints });
  const expectedNames = Object.keys(endpoints).filter((name) => endpoints[name].response);

  expect([...testedNames, ...unrelatedEndpointNames].sort()).toEqual(expectedNames.sort());
});

// Blocks, suspensions and removals are written as rows. Their endpoints would also delete follows,
// connections and Top 8 entries, and so conceal a query that lacks the visibility condition.

describe('users and their tracks', () => {
  const endpointTable = { ...userEndpoints, ...trackEndpoints };
  const listIds = ({ userIds, trackIds }) => [...userIds, ...trackIds];

  test('appear everywhere but in the block list before a block', async ({
    content,
    listEndpointsReturning,
  }) => {
    const endpointNames = await listEndpointsReturning(listIds(content), endpointTable);

    expect(endpointNames).toEqual(without(Object.keys(endpointTable), 'listBlockedUsers'));
  });

  test("appear only in the block list and in curators' reports once the viewer blocks them", async ({
    content,
    database,
    listEndpointsReturning,
    viewer,
  }) => {
    for (const blockedId of content.userIds) await createBlock(database, { blockerId: viewer.id, blockedId });

    const endpointNames = await listEndpointsReturning(listIds(content), endpointTable);

    expect(endpointNames).toEqual(['listBlockedUsers', 'listReports']);
  });

  test("appear only in curators' reports once they block the viewer", async ({
    content,
    database,
    listEndpointsReturning,
    viewer,
  }) => {
    for (const blockerId of content.userIds) await createBlock(database, { blockerId, blockedId: viewer.id });

    expect(await listEndpointsReturning(listIds(content), endpointTable)).toEqual(['listReports']);
  });

  test("appear only in curators' reports once they are suspended", async ({
    content,
    database,
    listEndpointsReturning,
  }) => {
    for (const userId of content.userIds) await suspendUser(database, userId);

    expect(await listEndpointsReturning(listIds(content), endpointTable)).toEqual(['listReports']);
  });
});

describe("other users' tracks", () => {
  test('appear everywhere before a removal', async ({ content, listEndpointsReturning }) => {
    const endpointNames = await listEndpointsReturning(content.trackIds, trackEndpoints);

    expect(endpointNames).toEqual(Object.keys(trackEndpoints));
  });

  test('appear nowhere once they are removed', async ({ content, database, listEndpointsReturning }) => {
    await database
      .updateTable('tracks')
      .set({ state: 'removed' })
      .where('id', 'in', content.trackIds)
      .execute();

    expect(await listEndpointsReturning(content.trackIds, trackEndpoints)).toEqual([]);
  });
});

describe("the viewer's own track", () => {
  test('appears everywhere before a deletion', async ({ content, listEndpointsReturning }) => {
    const endpointNames = await listEndpointsReturning([content.ownTrack.id], ownTrackEndpoints);

    expect(endpointNames).toEqual(Object.keys(ownTrackEndpoints));
  });

  test('appears nowhere once it is deleted', async ({ content, listEndpointsReturning, viewer }) => {
    await viewer.client.deleteTrack(buildOwnTrackInput(content));

    expect(await listEndpointsReturning([content.ownTrack.id], ownTrackEndpoints)).toEqual([]);
  });
});

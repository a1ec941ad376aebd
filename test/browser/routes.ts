/**
 * Every route of a signed-in user. Sign in and Profile setup are scenes.
 * Two paths of one route are never adjacent, because `navigateToUrl` would keep the first one's screen.
 */
export const routePaths = {
  discover: '/',
  following: '/following',
  'new-releases': '/new-releases',
  'liked-songs': '/liked-songs',
  genres: '/genres',
  inbox: '/inbox',
  'received-requests': '/connections',
  chat: '/conversations/:groupId',
  'sent-requests': '/connections?tab=outgoing',
  'chat-settings': '/conversations/:groupId/settings',
  connections: '/connections?tab=connected',
  'add-members': '/conversations/:groupId/add-members',
  'new-group': '/conversations/new',
  'own-profile': '/profile',
  'edit-profile': '/edit-profile',
  'top8-editor': '/top8',
  'top8-picker': '/top8/add',
  'artist-profile': '/users/:artistId',
  followers: '/users/:artistId/followers',
  followees: '/users/:artistId/following',
  explore: '/explore',
  'open-calls': '/explore/open-calls',
  suggestions: '/explore/suggestions',
  'user-search': '/explore/people?query=o',
  song: '/tracks/:trackId',
  'my-tracks': '/my-tracks',
  'own-song': '/tracks/:ownTrackId',
  'edit-track': '/tracks/:ownTrackId/edit',
  insights: '/tracks/:ownTrackId/insights',
  upload: '/upload',
  settings: '/settings',
  'blocked-users': '/settings/blocked-users',
  'hidden-artists': '/settings/hidden-artists',
  curation: '/curation',
  'playlist-editor': '/curation/playlists/:playlistId',
  'profile-link': '/u/odilevarn',
  'track-link': '/t/:trackId',
  'not-found': '/unknown',
};

/** The demo data's values for the parameters of `routePaths`. */
export async function loadRouteParameters(server) {
  const group = await server.database
    .selectFrom('conversations')
    .select('id')
    .where('name', '=', 'Basement Sessions')
    .executeTakeFirstOrThrow();
  const playlist = await server.database
    .selectFrom('featuredPlaylists')
    .select('id')
    .where('active', '=', true)
    .executeTakeFirstOrThrow();

  return {
    groupId: group.id,
    playlistId: playlist.id,
    artistId: await server.getUserId('odile'),
    trackId: await server.getTrackId('Low Tide Radio'),
    ownTrackId: await server.getTrackId('Glass Orchard'),
  };
}

export function getRouteUrl(routePath, parameters) {
  return routePath.replaceAll(/:(\w+)/g, (_, name) => parameters[name]);
}

/** Navigates inside the running app, which costs far less than a page load. */
export function navigateToUrl(page, routeUrl) {
  return page.evaluate((url) => {
    history.replaceState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
  }, routeUrl);
}

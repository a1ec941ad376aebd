import { getRouteUrl, loadRouteParameters, routePaths } from '../routes.ts';

/** Each sheet's route, followed by the names of the buttons that open it. */
const stepsBySheetName = {
  'discover-feedback': ['discover', 'More'],
  'song-menu': ['song', 'More options'],
  'delete-track': ['own-song', 'Delete'],
  'track-actions': ['liked-songs', 'More options for Picnic!'],
  'looking-for': ['edit-track', 'Looking for'],
  'profile-menu': ['artist-profile', 'More options'],
  'block-user': ['artist-profile', 'More options', 'Block'],
  'profile-photo': ['edit-profile', 'Change photo'],
  'remove-connection': ['connections', 'Remove Bex Anoro'],
  'attach-song': ['chat', 'Attach a song'],
  'rename-group': ['chat-settings', 'Rename group'],
  'leave-group': ['chat-settings', 'Leave group'],
  'remove-member': ['chat-settings', 'Remove Kesi Marrow'],
  'delete-account': ['settings', 'Delete account'],
  'uphold-report': ['curation', 'Remove song'],
  'rename-playlist': ['playlist-editor', 'Open Stage Finalists'],
};

export const scenes = Object.entries(stepsBySheetName).map(([sheetName, [routeName, ...buttonNames]]) => ({
  name: `sheet-${sheetName}`,
  async open({ page, server }) {
    await page.goto(getRouteUrl(routePaths[routeName], await loadRouteParameters(server)));
    for (const name of buttonNames) await page.getByRole('button', { name, exact: true }).tap();
    await page.getByRole('dialog').last().waitFor();
  },
}));

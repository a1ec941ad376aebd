import { endpoints } from '@music-discovery/contract';
import { getPoint, startTouch } from '../touch.ts';

function tapButton(page, name) {
  return page.getByRole('button', { name, exact: true }).tap();
}

async function openChat(page, title) {
  await page.goto('/inbox');
  await tapButton(page, title);
  await page.getByRole('button', { name: 'Play song' }).waitFor();
}

export const scenes = [
  {
    name: 'chat-group',
    async open({ page }) {
      await openChat(page, 'Basement Sessions');
      await page.getByPlaceholder('Message').fill('See you at seven');
    },
  },
  {
    name: 'chat-offline',
    async open({ page }) {
      await openChat(page, 'Wren Talo');
      await page.context().setOffline(true);
      await page.getByPlaceholder('Message').fill('Going into a tunnel, tell me what you think of the outro');
      await tapButton(page, 'Send');
    },
  },
  {
    name: 'chat-read-only',
    async open({ page, server, session }) {
      const trackId = await server.getTrackId('Three of Us');
      await openChat(page, 'Kesi Marrow');
      await session.callEndpoint(endpoints.deleteTrack, { params: { trackId } });
      await session.callEndpoint(endpoints.deleteConnection, {
        params: { userId: await server.getUserId('kesi') },
      });
      await page.getByText('Song unavailable').waitFor();
    },
  },
  {
    name: 'chat-new-group',
    async open({ page }) {
      await page.goto('/conversations/new');
      await page.getByLabel('Group name').fill('Thursday Demo');
      for (const name of ['Bex Anoro', 'Wren Talo']) await page.getByRole('checkbox', { name }).tap();
    },
  },
  {
    name: 'chat-send-song',
    async open({ page, server }) {
      await page.goto(`/tracks/${await server.getTrackId('Low Tide Radio')}`);
      await page.getByRole('button', { name: /^Send/ }).tap();
      await tapButton(page, 'Send to Bex Anoro');
      await page.getByText('Sent', { exact: true }).waitFor();
    },
  },
  {
    name: 'connections-sheet',
    async open({ page, server }) {
      await page.goto(`/tracks/${await server.getTrackId('Low Tide Radio')}`);
      await tapButton(page, 'Connect');
      await page.getByLabel('Note').fill('Alto here. I already have a harmony for the second verse.');
      await page.getByRole('checkbox', { name: 'Glass Orchard' }).tap();
    },
  },
  {
    name: 'chat-message-actions',
    async open({ page }) {
      await openChat(page, 'Basement Sessions');
      await startTouch(page, await getPoint(page.getByLabel('Bex Anoro: Yes!')));
      await page.getByText('Copy text').waitFor();
    },
  },
  {
    name: 'chat-empty',
    async open({ page, server }) {
      await server.database.deleteFrom('messages').execute();
      await page.goto('/connections?tab=connected');
      await tapButton(page, 'Message Bex Anoro');
      await page.getByPlaceholder('Message').waitFor();
    },
  },
];

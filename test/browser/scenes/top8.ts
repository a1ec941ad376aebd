import { endpoints } from '@music-discovery/contract';
import { getPoint, startTouch } from '../touch.ts';

const titles = [
  'Cherry Soda',
  'Low Tide Radio',
  'Paper Moons',
  'Upstairs, Noon',
  'Fern Signal',
  'Motel Sunrise',
  'Night Bus',
  'Picnic!',
];

async function setTop8({ server, session }, trackCount) {
  const trackIds = await Promise.all(titles.slice(0, trackCount).map((title) => server.getTrackId(title)));
  await session.callEndpoint(endpoints.setTop8, { body: { trackIds } });
}

export const scenes = [
  {
    name: 'top8-drag',
    async open({ page, server, session }) {
      await setTop8({ server, session }, 8);
      await page.goto('/top8');
      const touch = await startTouch(page, await getPoint(page.getByLabel('Number 4,'), 0.9));
      await touch.moveBy({ y: -62 });
    },
  },
  {
    name: 'top8-swipe',
    async open({ page, server, session }) {
      await setTop8({ server, session }, 5);
      await page.goto('/top8');
      const touch = await startTouch(page, await getPoint(page.getByLabel('Number 3,')));
      await touch.moveBy({ x: -96 });
    },
  },
  {
    name: 'top8-replace',
    async open({ page, server, session }) {
      await setTop8({ server, session }, 8);
      await page.goto(`/tracks/${await server.getTrackId('Kitchen Tiles')}`);
      await page.getByRole('button', { name: 'Add to Top 8' }).tap();
      await page.getByText('Your Top 8 is full').waitFor();
    },
  },
];

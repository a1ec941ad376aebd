import { endpoints } from '@music-discovery/contract';
import { expect } from 'vitest';
import { test } from './fixtures.ts';
import { dragElement, getPoint, startTouch } from './touch.ts';

const titles = ['Cherry Soda', 'Low Tide Radio', 'Paper Moons', 'Fern Signal', 'Night Bus', 'Picnic!'];
const dragHandleXFraction = 0.9;

/** Gives Mika a Top 8 of `titles`. Returns a function that reads it as another user. */
async function createTop8(server) {
  const owner = await server.signIn('mika');
  const otherUser = await server.signIn('pia');
  const trackIds = await Promise.all(titles.map((title) => server.getTrackId(title)));
  await owner.callEndpoint(endpoints.setTop8, { body: { trackIds } });

  return async () => {
    const { items } = await otherUser.callEndpoint(endpoints.listTop8Tracks, {
      params: { userId: owner.user.id },
    });
    return items.map((track) => track.title);
  };
}

test('saves a drag of slot 5 to slot 1', async ({ openApp, server }) => {
  const listSavedTitles = await createTop8(server);
  const page = await openApp({ userName: 'mika', path: '/top8' });
  const endPoint = await getPoint(page.getByLabel('Number 1,'), dragHandleXFraction);
  const startPoint = await getPoint(page.getByLabel('Number 5,'), dragHandleXFraction);

  const touch = await startTouch(page, startPoint);
  await touch.moveBy({ y: endPoint.y - startPoint.y });
  await touch.end();

  await expect
    .poll(listSavedTitles)
    .toEqual(['Night Bus', 'Cherry Soda', 'Low Tide Radio', 'Paper Moons', 'Fern Signal', 'Picnic!']);
});

test('removes a row that is swiped left', async ({ openApp, server }) => {
  const listSavedTitles = await createTop8(server);
  const page = await openApp({ userName: 'mika', path: '/top8' });

  await dragElement(page.getByLabel('Number 2,'), { x: -150 });

  await expect
    .poll(listSavedTitles)
    .toEqual(['Cherry Soda', 'Paper Moons', 'Fern Signal', 'Night Bus', 'Picnic!']);
});

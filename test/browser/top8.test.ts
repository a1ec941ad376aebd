import { endpoints } from '@music-discovery/contract';
import { expect } from 'vitest';
import { createTrack } from '../../apps/server/test/factories.ts';
import { test } from './fixtures.ts';
import { dragElement, getPoint, startTouch } from './touch.ts';

const dragHandleXFraction = 0.9;

/** Gives the user of `session` a Top 8 of new tracks, one for each of `titles`. */
async function createTop8({ database }, session, titles) {
  const tracks = await Promise.all(titles.map((title) => createTrack(database, { title })));
  await session.callEndpoint(endpoints.setTop8, { body: { trackIds: tracks.map((track) => track.id) } });
}

async function listTop8Titles({ callEndpoint, user }) {
  const { items } = await callEndpoint(endpoints.listTop8Tracks, { params: { userId: user.id } });
  return items.map((track) => track.title);
}

test('saves a drag of slot 5 to slot 1', async ({ openApp, server, session }) => {
  await createTop8(server, session, ['A', 'B', 'C', 'D', 'E', 'F']);
  const page = await openApp('/top8');
  const endPoint = await getPoint(page.getByLabel('Number 1,'), dragHandleXFraction, 0);
  const startPoint = await getPoint(page.getByLabel('Number 5,'), dragHandleXFraction);

  const touch = await startTouch(page, startPoint);
  await touch.moveBy({ y: endPoint.y - startPoint.y });
  await touch.end();

  await expect.poll(() => listTop8Titles(session)).toEqual(['E', 'A', 'B', 'C', 'D', 'F']);
});

test('removes a row that is swiped left', async ({ openApp, server, session }) => {
  await createTop8(server, session, ['A', 'B', 'C']);
  const page = await openApp('/top8');

  await dragElement(page.getByLabel('Number 2,'), { x: -150 });

  await expect.poll(() => listTop8Titles(session)).toEqual(['A', 'C']);
});

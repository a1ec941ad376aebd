import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderApp, setDeviceStatus } from '../render-app.tsx';
import { createTestDevice } from '../test-device.ts';
import { createSignedInUser, createTrack } from '../test-server.ts';
import { pressControl } from '../user-actions.ts';

/** A user whose Top 8 holds one new track for each of `titles`. */
async function createUserWithTop8(titles) {
  const user = await createSignedInUser({ genres: ['jazz'] });
  const tracks = await Promise.all(titles.map((title) => createTrack({ title })));
  await user.client.setTop8({ body: { trackIds: tracks.map((track) => track.id) } });
  return user;
}

function waitForSavedTitles(user, expectedTitles) {
  return waitFor(async () => {
    const { items } = await user.client.listTop8Tracks({ params: { userId: user.id } });
    expect(items.map((track) => track.title)).toEqual(expectedTitles);
  });
}

async function findShownTitles() {
  const slots = await screen.findAllByLabelText(/^Number \d, /);
  return slots.map((slot) => /, (.*) by /.exec(slot.props.accessibilityLabel)[1]);
}

async function performSlotAction(rank, actionName) {
  const slot = await screen.findByLabelText(new RegExp(`^Number ${rank}, `));
  await fireEvent(slot, 'accessibilityAction', { nativeEvent: { actionName } });
}

const eightTitles = ['A', 'B', 'C', 'D', 'E', 'F', 'G', 'H'];

test('check 6: a ninth song replaces the chosen slot, and the list still holds 8', async () => {
  const user = await createUserWithTop8(eightTitles);
  const track = await createTrack({ title: 'Ninth' });
  await renderApp({ user, url: `/tracks/${track.id}` });

  await pressControl('Add to Top 8');
  expect(await screen.findByText('Which song should it replace?')).toBeOnTheScreen();
  await waitForSavedTitles(user, eightTitles);
  await pressControl('Replace number 3, C');

  await waitForSavedTitles(user, ['A', 'B', 'Ninth', 'D', 'E', 'F', 'G', 'H']);
});

// Jest has no touch input. test/browser/top8.test.ts makes the same move with a drag.
test('check 7: slot 5 moved to slot 1 stays there after a restart, and for another user', async () => {
  const user = await createUserWithTop8(eightTitles);
  const expectedTitles = ['E', 'A', 'B', 'C', 'D', 'F', 'G', 'H'];
  const { device } = await renderApp({ user, url: '/top8' });

  await performSlotAction(5, 'moveToTop');
  await waitForSavedTitles(user, expectedTitles);

  await renderApp({ device, url: '/profile' });
  expect(await findShownTitles()).toEqual(expectedTitles);
  await renderApp({ user: await createSignedInUser(), url: `/users/${user.id}` });
  expect(await findShownTitles()).toEqual(expectedTitles);
});

test("adds a track from a row's menu", async () => {
  const user = await createUserWithTop8(['A']);
  await createTrack({ title: 'New', genre: 'jazz' });
  await renderApp({ user, url: '/genres' });

  await pressControl('More options for New');
  await pressControl('Add to Top 8');

  await waitForSavedTitles(user, ['A', 'New']);
});

test('fills an empty slot from the liked tracks', async () => {
  const user = await createUserWithTop8(['A']);
  const track = await createTrack({ title: 'Liked' });
  await user.client.likeTrack({ params: { trackId: track.id } });
  await renderApp({ user, url: '/top8' });

  await pressControl('Add a song');
  await pressControl('Add to Top 8');

  await waitForSavedTitles(user, ['A', 'Liked']);
});

test('sends no write while the list cannot be loaded', async () => {
  const user = await createUserWithTop8(['A']);
  const track = await createTrack();
  const device = createTestDevice();
  device.network.interceptRequest = (request, sendRequest) =>
    /^GET .*top8$/.test(request) ? Promise.reject(new TypeError('Network request failed')) : sendRequest();
  await renderApp({ user, device, url: `/tracks/${track.id}` });

  await pressControl('Add to Top 8');

  expect(await screen.findByText(/^Can't load your Top 8/)).toBeOnTheScreen();
  expect(device.network.requests).not.toContain('PUT /v1/me/top8');
});

test('Undo returns a removed track to its slot', async () => {
  const user = await createUserWithTop8(['A', 'B', 'C']);
  await renderApp({ user, url: '/top8' });
  await performSlotAction(2, 'remove');
  await screen.findByLabelText(/^Number 2, C by /);

  await pressControl('Undo');

  expect(await screen.findByLabelText(/^Number 2, B by /)).toBeOnTheScreen();
});

test('Undo keeps a move that was made after the removal', async () => {
  const user = await createUserWithTop8(['A', 'B', 'C']);
  await renderApp({ user, url: '/top8' });
  await performSlotAction(3, 'remove');
  await performSlotAction(1, 'moveDown');

  await pressControl('Undo');

  await waitForSavedTitles(user, ['B', 'A', 'C']);
});

test('edits the list after an offline start, although no screen had shown it', async () => {
  const user = await createUserWithTop8(['A', 'B']);
  const { device, session } = await renderApp({ user, url: '/genres' });
  await waitFor(() => expect(session.store.getState().services.queryClient.isFetching()).toBe(0));
  await setDeviceStatus(device, { isOnline: false });
  await renderApp({ device, url: '/top8' });

  await performSlotAction(2, 'moveUp');
  expect(await screen.findByText('Will sync')).toBeOnTheScreen();
  expect(await screen.findByLabelText(/^Number 1, B by /)).toBeOnTheScreen();
  await setDeviceStatus(device, { isOnline: true });

  expect(await screen.findByText('Saved')).toBeOnTheScreen();
  await waitForSavedTitles(user, ['B', 'A']);
});

import { fireEvent, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import { Text } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  findCardCover,
  findCardTitle,
  playAudio,
  swipeDiscover,
  waitForCachedBursts,
} from '../../../test/discover-actions.ts';
import { renderApp, setDeviceStatus } from '../../../test/render-app.tsx';
import { createTestDevice } from '../../../test/test-device.ts';
import { createSignedInUser, runServerCommand } from '../../../test/test-server.ts';
import { pressControl } from '../../../test/user-actions.ts';
import { VerticalPager } from './vertical-pager.tsx';

async function openDiscover({ trackCount = 6, ...trackOverrides } = {}) {
  const tracks = await runServerCommand('createTracksWithBurstFiles', trackCount, trackOverrides);
  const user = await createSignedInUser();
  const { device, session } = await renderApp({ user });
  await waitForCachedBursts(device, Math.min(trackCount, 6));
  const { services } = session.store.getState();
  await waitFor(() => expect(services.queryClient.isFetching()).toBe(0));
  await playAudio(device, 250);

  async function findShownTrack() {
    const title = await findCardTitle();
    return tracks.find((track) => track.title === title);
  }

  return { device, services, user, findShownTrack };
}

/** Returns a function that lists the native elements whose props React has replaced since this call. */
function recordRenders() {
  const listElements = () => screen.container.queryAll(() => true);
  const initialProps = new Map(listElements().map((element) => [element, element.props]));
  return () => listElements().filter((element) => initialProps.get(element) !== element.props);
}

function NumberedPager() {
  const [index, setIndex] = useState(0);
  return (
    <VerticalPager
      index={index}
      pageCount={1000}
      getPageKey={String}
      renderPage={(pageIndex) => <Text>{`Page ${pageIndex}`}</Text>}
      onIndexChange={setIndex}
    />
  );
}

describe('states', () => {
  test('loads the feed on Retry after a failed request', async () => {
    await runServerCommand('createTracksWithBurstFiles', 1);
    const device = createTestDevice();
    device.network.interceptRequest = () => Promise.reject(new TypeError('Network request failed'));
    await renderApp({ user: await createSignedInUser(), device });
    await screen.findByText("Can't load new songs");

    device.network.interceptRequest = (request, sendRequest) => sendRequest();
    await pressControl('Retry');

    expect(await findCardTitle()).toBe('Song 1');
  });

  test('shows the reason for a card', async () => {
    await openDiscover({ trackCount: 1 });

    expect(screen.getByText('New release')).toBeOnTheScreen();
  });
});

describe('playback', () => {
  test('pauses when the cover is tapped', async () => {
    const { device } = await openDiscover();

    await userEvent.press(await findCardCover());

    expect(device.audioPlayer.getPlayingUri()).toBeNull();
    expect(screen.getByRole('button', { name: 'Play Burst' })).toBeOnTheScreen();
  });

  test('advances with the accessibility action', async () => {
    const { device, findShownTrack } = await openDiscover();
    const firstTrack = await findShownTrack();

    await fireEvent(await findCardCover(), 'accessibilityAction', { nativeEvent: { actionName: 'next' } });

    const secondTrack = await findShownTrack();
    expect(secondTrack).not.toBe(firstTrack);
    expect(device.audioPlayer.getPlayingUri()).toContain(secondTrack.id);
  });

  test('stops the Burst when another tab is opened', async () => {
    const { device } = await openDiscover();

    await userEvent.press(screen.getByRole('tab', { name: 'Following' }));

    expect(device.audioPlayer.getPlayingUri()).toBeNull();
  });

  test('shows the card that is playing after the phone is unlocked', async () => {
    const { device } = await openDiscover({ trackCount: 12 });

    await setDeviceStatus(device, { isForeground: false });
    for (let burstCount = 1; burstCount <= 8; burstCount++) {
      await waitForCachedBursts(device, burstCount + 1);
      await playAudio(device, 15_000);
    }
    await setDeviceStatus(device, { isForeground: true });

    expect(await findCardTitle()).toBe(device.audioPlayer.getPlaylist().lockScreen.title);
  });
});

describe('feedback', () => {
  test('sends a skip to the server before it requests the next page', async () => {
    const { device } = await openDiscover({ trackCount: 9 });
    const playCountsAtRequest = [];
    device.network.interceptRequest = async (request, sendRequest) => {
      if (request === 'GET /v1/feed')
        playCountsAtRequest.push((await runServerCommand('selectRows', 'plays')).length);
      return sendRequest();
    };

    await swipeDiscover();

    await waitFor(() => expect(playCountsAtRequest).toEqual([1]));
  });

  test('"Less like this" stores a dislike and moves to another card', async () => {
    const { findShownTrack } = await openDiscover();
    const track = await findShownTrack();

    await pressControl('More');
    await pressControl('Less like this');

    await screen.findByText("You'll hear less like this");
    expect(await findShownTrack()).not.toBe(track);
    expect(await runServerCommand('selectRows', 'dislikes')).toMatchObject([{ trackId: track.id }]);
  });

  test('"Hide this artist" removes every card of that artist', async () => {
    const artist = await createSignedInUser();
    await openDiscover({ trackCount: 3, artistId: artist.id });

    await pressControl('More');
    await pressControl('Hide this artist');

    expect(await screen.findByText('No new songs yet')).toBeOnTheScreen();
  });

  test('Undo unhides the artist', async () => {
    const { user } = await openDiscover();
    await pressControl('More');
    await pressControl('Hide this artist');

    await userEvent.press(await screen.findByRole('button', { name: 'Undo' }));

    await waitFor(async () => expect((await user.client.listHiddenArtists({ query: {} })).items).toEqual([]));
  });
});

describe('cold start', () => {
  test('shows the saved card before any response', async () => {
    const { device } = await openDiscover();
    await swipeDiscover();
    const title = await findCardTitle();

    device.network.interceptRequest = () => new Promise(() => {});
    await renderApp({ device });

    expect(await findCardTitle()).toBe(title);
  });

  test('plays the saved cards from their files with no network', async () => {
    const { device, findShownTrack } = await openDiscover();
    await setDeviceStatus(device, { isOnline: false });
    await renderApp({ device });

    await swipeDiscover();

    expect(device.audioPlayer.getPlayingUri()).toContain(`file:///bursts/${(await findShownTrack()).id}`);
  });

  test('plays a saved card without cached audio after reconnecting', async () => {
    const { device, findShownTrack } = await openDiscover();
    await setDeviceStatus(device, { isOnline: false });
    device.burstDirectory.files = [];
    await renderApp({ device });
    await screen.findByText('Needs a connection');

    await setDeviceStatus(device, { isOnline: true });

    expect(device.audioPlayer.getPlayingUri()).toContain((await findShownTrack()).id);
  });

  test('drops a saved card whose track has been deleted', async () => {
    const artist = await createSignedInUser();
    const { device, findShownTrack } = await openDiscover({ trackCount: 1, artistId: artist.id });
    await artist.client.deleteTrack({ params: { trackId: (await findShownTrack()).id } });

    await renderApp({ device });

    expect(await screen.findByText('No new songs yet')).toBeOnTheScreen();
  });
});

describe('performance', () => {
  test('plays a prefetched card from its file while every request is pending', async () => {
    const { device, findShownTrack } = await openDiscover();
    device.network.interceptRequest = () => new Promise(() => {});

    await swipeDiscover();

    expect(device.audioPlayer.getPlayingUri()).toContain(`file:///bursts/${(await findShownTrack()).id}`);
  });

  test('renders only the elapsed time while a card plays', async () => {
    const { device } = await openDiscover();
    const listRenderedElements = recordRenders();

    await playAudio(device, 10_000);

    expect(listRenderedElements().map((element) => element.props.children)).toEqual(['0:10']);
  });

  test('renders only the like button for a like', async () => {
    const { services } = await openDiscover();
    const listRenderedElements = recordRenders();

    await pressControl('Like');
    await waitFor(() => expect(services.writeQueue.store.getState().writes).toEqual([]));

    const buttonElements = screen
      .getByRole('button', { name: 'Unlike' })
      .queryAll(() => true, { includeSelf: true });
    expect(listRenderedElements().filter((element) => !buttonElements.includes(element))).toHaveLength(0);
  });

  test('keeps 3 pages mounted over 500 swipes', async () => {
    await render(<NumberedPager />, { wrapper: GestureHandlerRootView });

    for (let swipeCount = 0; swipeCount < 500; swipeCount++) await swipeDiscover();

    const pages = screen.getAllByText(/^Page/, { includeHiddenElements: true });
    expect(pages.map((page) => page.props.children)).toEqual(['Page 499', 'Page 500', 'Page 501']);
  });
});

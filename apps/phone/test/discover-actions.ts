import { act, screen, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

const coverLabelPrefix = 'Burst of ';

/** The cover of the card on screen. Its neighbours are mounted, but hidden from screen readers. */
export function findCardCover() {
  return screen.findByRole('button', { name: new RegExp(`^${coverLabelPrefix}`) });
}

export async function findCardTitle() {
  return (await findCardCover()).props.accessibilityLabel.slice(coverLabelPrefix.length);
}

export function swipeDiscover() {
  return act(() =>
    fireGestureHandler(getByGestureTestId('vertical-pager'), [
      { state: State.BEGAN },
      { state: State.ACTIVE },
      { state: State.END, translationY: -300, velocityY: 0 },
    ]),
  );
}

export function playAudio(device, durationMs) {
  return act(() => device.audioPlayer.advanceTime(durationMs));
}

export function waitForCachedBursts(device, fileCount) {
  return waitFor(() => expect(device.burstDirectory.files.length).toBeGreaterThanOrEqual(fileCount));
}

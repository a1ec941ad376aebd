import { randomBytes } from 'node:crypto';
import { Platform } from 'react-native';

export class FakePushNotifications {
  permission = { isGranted: false, canAskAgain: true };
  /** The permission after the user has answered the prompt. */
  promptResult = { isGranted: true, canAskAgain: true };
  promptCount = 0;
  token = randomBytes(32).toString('hex');
  /** The data of the notifications in the system's list. */
  shownNotifications = [];
  #shouldShow = () => true;
  #tapListener;
  #pendingTap;

  async getPermission() {
    return this.permission;
  }

  async requestPermission() {
    this.promptCount++;
    this.permission = this.promptResult;
  }

  async getPushToken() {
    return { platform: Platform.OS, token: this.token };
  }

  addTapListener(listener) {
    this.#tapListener = listener;
    if (this.#pendingTap) listener(this.#pendingTap);
    this.#pendingTap = undefined;
    return () => (this.#tapListener = undefined);
  }

  setForegroundFilter(shouldShow) {
    this.#shouldShow = shouldShow;
  }

  async dismissNotifications() {
    this.shownNotifications = [];
  }

  receiveNotification(data) {
    if (this.#shouldShow(data)) this.shownNotifications.push(data);
  }

  /** Before the app is rendered, this is the tap that launches it. */
  tapNotification(data) {
    if (this.#tapListener) this.#tapListener(data);
    else this.#pendingTap = data;
  }
}

import { endpoints, type ApiClient } from '@music-discovery/contract';
import type { Dependencies } from '../../dependencies.ts';
import { isOnlineInForeground } from '../../offline/device-status.ts';
import { createStoredValue, type StoredValue } from '../../offline/stored-value.ts';

type PushDependencies = Pick<Dependencies, 'deviceStatus' | 'pushNotifications' | 'storage'>;

/** Keeps the server's copy of the device token current for one session, while the user permits notifications. */
export class PushRegistration {
  readonly #dependencies: PushDependencies;
  readonly #api: ApiClient;
  /** Android reports "denied" both before the first prompt and after it, so the app keeps its own record. */
  readonly #storedHasPrompted: StoredValue<boolean>;
  #registeredToken: string | undefined;
  #unsubscribe: (() => void) | undefined;

  constructor(dependencies: PushDependencies, api: ApiClient) {
    this.#dependencies = dependencies;
    this.#api = api;
    this.#storedHasPrompted = createStoredValue(dependencies.storage, {
      key: 'push-permission-prompted',
      formatVersion: 1,
    });
  }

  start(): void {
    // The token and the permission can change while the app is in the background.
    this.#unsubscribe = this.#dependencies.deviceStatus.subscribe((status) => {
      if (isOnlineInForeground(status)) void this.#registerToken();
    });
    void this.#registerToken();
  }

  stop(): void {
    this.#unsubscribe?.();
  }

  async requestPermission(): Promise<void> {
    await this.#storedHasPrompted.writeValue(true);
    await this.#dependencies.pushNotifications.requestPermission();
    void this.#registerToken();
  }

  /** Call it after each follow and each message. Only the first call on a device shows the system's prompt. */
  async requestPermissionOnce(): Promise<void> {
    const hasPrompted = await this.#storedHasPrompted.readValue();
    if (!hasPrompted) await this.requestPermission();
  }

  async #registerToken(): Promise<void> {
    const { pushNotifications } = this.#dependencies;
    try {
      const { isGranted } = await pushNotifications.getPermission();
      if (!isGranted) return;
      const pushToken = await pushNotifications.getPushToken();
      if (pushToken.token === this.#registeredToken) return;
      await this.#api.callEndpoint(endpoints.setPushToken, { body: pushToken });
      this.#registeredToken = pushToken.token;
    } catch (error) {
      console.info('Cannot register the push token; retrying on the next reconnect or foreground', error);
    }
  }
}

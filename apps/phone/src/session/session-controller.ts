import { endpoints, type ApiClient, type CurrentUser, type Session } from '@music-discovery/contract';
import { createStore } from 'zustand/vanilla';
import { createPhoneApiClient, type PhoneApiClient } from '../api/api-client.ts';
import { hasErrorCode } from '../api/describe-error.ts';
import { reportDeviceStatusToQueries } from '../api/query-client.ts';
import type { Dependencies } from '../dependencies.ts';
import { createStoredValue, type StoredValue } from '../offline/stored-value.ts';
import { WriteQueue } from '../offline/write-queue.ts';
import { createUserServices, type UserServices } from './user-services.ts';

interface Credentials {
  /** Kept in memory, because secure storage is unreadable while the phone is locked. */
  accessToken: string;
}

export type SessionState =
  | { status: 'restoring' }
  | { status: 'unreadable' }
  | { status: 'signedOut'; isExpired: boolean }
  | { status: 'signedIn'; user: CurrentUser; services: UserServices; credentials: Credentials };

export class SessionController {
  readonly store = createStore<SessionState>(() => ({ status: 'restoring' }));
  /** For the endpoints that need no session. */
  readonly anonymousApi: ApiClient;
  readonly #dependencies: Dependencies;
  readonly #storedAccessToken: StoredValue<string>;
  readonly #storedUser: StoredValue<CurrentUser>;
  /** The access tokens of the sessions that the server has yet to delete. */
  readonly #signOutQueue: WriteQueue<string>;

  constructor(dependencies: Dependencies) {
    const { deviceStatus, secureStorage, storage } = dependencies;
    this.#dependencies = dependencies;
    this.anonymousApi = createPhoneApiClient(dependencies, () => null);
    this.#storedAccessToken = createStoredValue(secureStorage, { key: 'access-token', formatVersion: 1 });
    this.#storedUser = createStoredValue(storage, { key: 'current-user', formatVersion: 1 });
    this.#signOutQueue = new WriteQueue<string>({
      deviceStatus,
      storedWrites: createStoredValue(secureStorage, { key: 'sign-outs', formatVersion: 1 }),
      getWriteKey: (accessToken) => accessToken,
      sendWrite: (accessToken) => deleteServerSession(dependencies, accessToken),
    });
    reportDeviceStatusToQueries(deviceStatus.getState());
    deviceStatus.subscribe(reportDeviceStatusToQueries);
  }

  /** Restores the stored session without waiting for the network. */
  async start(): Promise<void> {
    try {
      const [accessToken, user] = await Promise.all([
        this.#storedAccessToken.readValue(),
        this.#storedUser.readValue(),
      ]);
      await this.#signOutQueue.start();
      // The iOS keychain outlives the app, so a token without a user is left from an earlier installation.
      if (!accessToken || !user) return this.store.setState({ status: 'signedOut', isExpired: false }, true);
      await this.#openSession({ accessToken, user });
    } catch (error) {
      console.error('Cannot restore the stored session', error);
      this.#signOutQueue.stop();
      return this.store.setState({ status: 'unreadable' }, true);
    }
    void this.#renewSession();
  }

  stop(): void {
    this.#signOutQueue.stop();
    this.#getSignedInState()?.services.stopServices();
  }

  /** `session` is the response of any sign-in endpoint. */
  async signIn(session: Session): Promise<void> {
    await this.#storedAccessToken.writeValue(session.accessToken);
    await this.#storedUser.writeValue(session.user);
    await this.#openSession(session);
  }

  async signOut(): Promise<void> {
    const state = this.#getSignedInState();
    if (!state) return;
    this.#signOutQueue.enqueueWrite(state.credentials.accessToken);
    await this.#closeSession({ isExpired: false });
    await state.services.deleteSessionData();
  }

  async deleteAccount(): Promise<void> {
    const state = this.#getSignedInState();
    if (!state) return;
    await state.services.api.callEndpoint(endpoints.deleteAccount, {});
    await this.#closeSession({ isExpired: false });
    await state.services.deleteSessionData();
    await state.services.draftStore.deleteAllDrafts();
  }

  /** `changes` is the server's response to an update of the profile or the settings. */
  updateUser(changes: Partial<CurrentUser>): void {
    const state = this.#getSignedInState();
    if (!state) return;
    const user = { ...state.user, ...changes };
    this.store.setState({ user });
    void this.#storedUser.writeValue(user);
  }

  #getSignedInState(): Extract<SessionState, { status: 'signedIn' }> | undefined {
    const state = this.store.getState();
    return state.status === 'signedIn' ? state : undefined;
  }

  /** A response can arrive after its session has ended, and must not affect the next one. */
  #isCurrentSession(credentials: Credentials): boolean {
    return this.#getSignedInState()?.credentials === credentials;
  }

  async #openSession({ accessToken, user }: Session): Promise<void> {
    const credentials = { accessToken };
    const services = createUserServices(this.#dependencies, {
      viewerId: user.id,
      api: this.#createSessionApi(credentials),
      getAccessToken: () => credentials.accessToken,
      getSettings: () => this.#getSignedInState()?.user.settings,
    });
    await services.startServices();
    this.store.setState({ status: 'signedIn', user, services, credentials }, true);
  }

  async #closeSession({ isExpired }: { isExpired: boolean }): Promise<void> {
    this.#getSignedInState()?.services.stopServices();
    this.store.setState({ status: 'signedOut', isExpired }, true);
    await Promise.all([this.#storedUser.removeValue(), this.#storedAccessToken.removeValue()]);
  }

  /** Only the server's 401 ends a session. A network error never does. */
  #createSessionApi(credentials: Credentials): PhoneApiClient {
    const api = createPhoneApiClient(this.#dependencies, () => credentials.accessToken);
    return {
      ...api,
      callEndpoint: (endpoint, input) =>
        api.callEndpoint(endpoint, input).catch((error: unknown) => {
          if (hasErrorCode(error, 'unauthenticated') && this.#isCurrentSession(credentials)) {
            void this.#closeSession({ isExpired: true });
          }
          throw error;
        }),
    };
  }

  /** After a failure the current token stays in use, and the next launch tries again. */
  async #renewSession(): Promise<void> {
    const state = this.#getSignedInState();
    const session = await state?.services.api.callEndpoint(endpoints.renewSession, {}).catch(() => null);
    if (!state || !session || !this.#isCurrentSession(state.credentials)) return;
    state.credentials.accessToken = session.accessToken;
    this.updateUser(session.user);
    await this.#storedAccessToken.writeValue(session.accessToken);
  }
}

async function deleteServerSession(dependencies: Dependencies, accessToken: string): Promise<void> {
  try {
    await createPhoneApiClient(dependencies, () => accessToken).callEndpoint(endpoints.deleteSession, {});
  } catch (error) {
    const isAlreadyDeleted = hasErrorCode(error, 'unauthenticated');
    if (!isAlreadyDeleted) throw error;
  }
}

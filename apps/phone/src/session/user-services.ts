import type { ApiClient, Settings, Track } from '@music-discovery/contract';
import type { QueryClient } from '@tanstack/react-query';
import type { PhoneApiClient } from '../api/api-client.ts';
import { createQueryClient } from '../api/query-client.ts';
import type { Dependencies } from '../dependencies.ts';
import type { AnalyticsEventName } from '../features/analytics/analytics.ts';
import { createChatServices, type ChatServices } from '../features/chat/chat-services.ts';
import { DraftStore } from '../features/drafts/draft-store.ts';
import { DraftUploader } from '../features/drafts/draft-uploader.ts';
import { createPlaybackServices, type PlaybackServices } from '../features/playback/playback-services.ts';
import { PushRegistration } from '../features/push/push-registration.ts';
import { QueryCachePersister } from '../offline/query-cache-persister.ts';
import { getWriteKey, sendWrite, type QueuedWrite } from '../offline/queued-writes.ts';
import { createStoredValue, createUserStorage } from '../offline/stored-value.ts';
import { WriteQueue } from '../offline/write-queue.ts';

interface UserSession {
  viewerId: string;
  api: PhoneApiClient;
  getAccessToken: () => string;
  getSettings: () => Settings | undefined;
}

/** The services of one signed-in user. They are created at sign-in and never reused for another user. */
export interface UserServices {
  viewerId: string;
  api: ApiClient;
  chat: ChatServices;
  draftStore: DraftStore;
  draftUploader: DraftUploader;
  playback: PlaybackServices;
  pushRegistration: PushRegistration;
  queryClient: QueryClient;
  writeQueue: WriteQueue<QueuedWrite>;
  recordEvent: (eventName: AnalyticsEventName, track: Pick<Track, 'id' | 'genre'>) => void;
  /** Whether a sign-out would discard a queued write or message. Play reports are not counted. */
  hasUnsentChanges: () => boolean;
  /** Restores stored state. No screen is shown before it resolves, so it must not wait for the network. */
  startServices: () => Promise<void>;
  /** Ends all activity and keeps stored state, as for an expired session. */
  stopServices: () => void;
  /** After `stopServices`, deletes all of the user's stored data except drafts. */
  deleteSessionData: () => Promise<void>;
}

export function createUserServices(
  dependencies: Dependencies,
  { viewerId, api, getAccessToken, getSettings }: UserSession,
): UserServices {
  const { analytics, deviceStatus } = dependencies;
  const storage = createUserStorage(dependencies.storage, viewerId);
  const pushRegistration = new PushRegistration(dependencies, api);
  const draftStore = new DraftStore(dependencies, viewerId, storage);
  const draftUploader = new DraftUploader(api, dependencies.fileStorage, draftStore);
  const queryClient = createQueryClient();
  const queryCachePersister = new QueryCachePersister(queryClient, storage, deviceStatus);
  const writeQueue = new WriteQueue<QueuedWrite>({
    deviceStatus,
    storedWrites: createStoredValue(storage, { key: 'writes', formatVersion: 1 }),
    getWriteKey,
    sendWrite: (write) => sendWrite({ api, queryClient, viewerId }, write),
  });

  const recordEvent: UserServices['recordEvent'] = (eventName, track) => {
    if (getSettings()?.isAnalyticsEnabled)
      analytics?.recordEvent(eventName, { trackId: track.id, genre: track.genre });
  };

  const playback = createPlaybackServices(dependencies, {
    viewerId,
    api,
    queryClient,
    storage,
    writeQueue,
    recordEvent,
  });

  const chat = createChatServices(dependencies, { api, getAccessToken, queryClient, storage });

  function hasUnsentChanges(): boolean {
    const hasUnsentWrites = writeQueue.store.getState().writes.some((write) => write.kind !== 'play');
    return hasUnsentWrites || chat.outbox.countUnsentMessages() > 0;
  }

  async function startServices(): Promise<void> {
    await queryCachePersister.start();
    await writeQueue.start();
    await draftStore.restoreDrafts();
    await chat.outbox.start();
    await playback.restoreStoredData();
    pushRegistration.start();
  }

  function stopServices(): void {
    pushRegistration.stop();
    playback.stopPlayback();
    chat.stopChat();
    draftUploader.abortUploads();
    writeQueue.stop();
    queryCachePersister.stop();
  }

  async function deleteSessionData(): Promise<void> {
    await writeQueue.deleteWrites();
    await chat.outbox.deleteStoredMessages();
    await playback.deleteStoredData();
    await queryCachePersister.deleteStoredQueries();
    await dependencies.pushNotifications.dismissNotifications();
  }

  return {
    viewerId,
    api,
    chat,
    draftStore,
    draftUploader,
    playback,
    pushRegistration,
    queryClient,
    writeQueue,
    recordEvent,
    hasUnsentChanges,
    startServices,
    stopServices,
    deleteSessionData,
  };
}

import type { QueryClient, QueryKey } from '@tanstack/react-query';
import type { DeviceStatusStore } from './device-status.ts';
import { createStoredValue, type KeyValueStorage, type StoredValue } from './stored-value.ts';

const saveDelayMs = 5000;

/** Android cannot read an AsyncStorage value over 2 MB, and one character takes up to 3 bytes. */
const maxJsonLength = 650_000;

interface StoredQuery {
  queryKey: QueryKey;
  data: unknown;
  updatedAt: number;
}

/** The queries in use, then the most recently updated ones, as far as they fit in `maxJsonLength`. */
function selectQueriesToStore(queryClient: QueryClient): StoredQuery[] {
  const queries = queryClient
    .getQueryCache()
    .findAll({ predicate: (query) => query.state.data !== undefined })
    .sort(
      (a, b) =>
        b.getObserversCount() - a.getObserversCount() || b.state.dataUpdatedAt - a.state.dataUpdatedAt,
    );

  const storedQueries: StoredQuery[] = [];
  let remainingLength = maxJsonLength;
  for (const { queryKey, state } of queries) {
    const storedQuery = { queryKey, data: state.data, updatedAt: state.dataUpdatedAt };
    const jsonLength = JSON.stringify(storedQuery).length;
    if (jsonLength > remainingLength) continue;
    remainingLength -= jsonLength;
    storedQueries.push(storedQuery);
  }
  return storedQueries;
}

/** Keeps a bounded copy of the query cache in storage, so that a cold start has data before any response. */
export class QueryCachePersister {
  readonly #queryClient: QueryClient;
  readonly #deviceStatus: DeviceStatusStore;
  readonly #storedQueries: StoredValue<StoredQuery[]>;
  #saveTimeoutId: ReturnType<typeof setTimeout> | undefined;
  #unsubscribeFunctions: (() => void)[] = [];

  constructor(queryClient: QueryClient, storage: KeyValueStorage, deviceStatus: DeviceStatusStore) {
    this.#queryClient = queryClient;
    this.#deviceStatus = deviceStatus;
    this.#storedQueries = createStoredValue(storage, { key: 'queries', formatVersion: 1 });
  }

  async start(): Promise<void> {
    for (const { queryKey, data, updatedAt } of (await this.#storedQueries.readValue()) ?? []) {
      // The phone's clock can have been set back since, and a future time would block newer data.
      this.#queryClient.setQueryData(queryKey, data, { updatedAt: Math.min(updatedAt, Date.now()) });
    }
    await this.#queryClient.invalidateQueries();

    this.#unsubscribeFunctions = [
      this.#queryClient.getQueryCache().subscribe((event) => {
        if (event.type !== 'updated' && event.type !== 'removed') return;
        this.#saveTimeoutId ??= setTimeout(() => this.#saveChanges(), saveDelayMs);
      }),
      // The system can end a background app without notice.
      this.#deviceStatus.subscribe(({ isForeground }) => {
        if (!isForeground) this.#saveChanges();
      }),
    ];
  }

  stop(): void {
    for (const unsubscribe of this.#unsubscribeFunctions) unsubscribe();
    this.#saveChanges();
  }

  deleteStoredQueries(): Promise<void> {
    return this.#storedQueries.removeValue();
  }

  #saveChanges(): void {
    if (this.#saveTimeoutId === undefined) return;
    clearTimeout(this.#saveTimeoutId);
    this.#saveTimeoutId = undefined;
    void this.#storedQueries.writeValue(selectQueriesToStore(this.#queryClient));
  }
}

import { ApiError, createApiClient, type ApiClient } from '@music-discovery/contract';
import type { Dependencies } from '../dependencies.ts';

const requestTimeoutMs = 8000;

/** A request got no complete response: the phone is offline, the server is unreachable, or the timeout passed. */
export class NetworkError extends Error {
  override readonly name = 'NetworkError';
}

export interface PhoneApiClient extends ApiClient {
  /** Enforces the timeout from a player event, because timers do not fire on a locked Android phone. */
  abortTimedOutRequests: () => void;
}

export function createPhoneApiClient(
  { apiBaseUrl, fetch }: Pick<Dependencies, 'apiBaseUrl' | 'fetch'>,
  getAccessToken: () => string | null,
): PhoneApiClient {
  const deadlinesMs = new Map<AbortController, number>();

  const callEndpoint: ApiClient['callEndpoint'] = async (endpoint, input) => {
    const abortController = new AbortController();
    const signal = AbortSignal.any([abortController.signal, AbortSignal.timeout(requestTimeoutMs)]);
    const client = createApiClient({
      baseUrl: apiBaseUrl,
      fetch: (url, init) => fetch(url, { ...init, signal }),
      getAccessToken,
    });

    deadlinesMs.set(abortController, Date.now() + requestTimeoutMs);
    try {
      return await client.callEndpoint(endpoint, input);
    } catch (error) {
      if (error instanceof ApiError) throw error;
      throw new NetworkError(`${endpoint.method} ${endpoint.path} received no complete response`, {
        cause: error,
      });
    } finally {
      deadlinesMs.delete(abortController);
    }
  };

  function abortTimedOutRequests(): void {
    for (const [abortController, deadlineMs] of deadlinesMs) {
      if (Date.now() >= deadlineMs) abortController.abort();
    }
  }

  return { callEndpoint, abortTimedOutRequests };
}

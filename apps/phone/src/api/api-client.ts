import { createApiClient, type ApiClient } from '@music-discovery/contract';
import type { Dependencies } from '../dependencies.ts';

const requestTimeoutMs = 8000;

/** A request got no response: the phone is offline, the server is unreachable, or the timeout passed. */
export class NetworkError extends Error {
  override readonly name = 'NetworkError';
}

export function createPhoneApiClient(
  { apiBaseUrl, fetch }: Pick<Dependencies, 'apiBaseUrl' | 'fetch'>,
  getAccessToken: () => string | null,
): ApiClient {
  async function fetchWithTimeout(url: string, init: RequestInit): Promise<Response> {
    try {
      return await fetch(url, { ...init, signal: AbortSignal.timeout(requestTimeoutMs) });
    } catch (error) {
      throw new NetworkError(`${init.method} ${url} received no response`, { cause: error });
    }
  }

  return createApiClient({ baseUrl: apiBaseUrl, fetch: fetchWithTimeout, getAccessToken });
}

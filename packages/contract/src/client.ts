import { apiPathPrefix, type Endpoint, type EndpointInput, type EndpointResponse } from './endpoint.ts';
import { ApiError, errorResponseSchema, type ErrorCode } from './errors.ts';

export interface RequestInput {
  params?: Record<string, string>;
  query?: Record<string, string | number | boolean | undefined>;
  body?: unknown;
}

export interface ApiClientOptions {
  /** The server's origin, without a trailing slash. */
  baseUrl: string;
  fetch: (url: string, init: RequestInit) => Promise<Response>;
  getAccessToken: () => string | null;
}

export interface ApiClient {
  /** Rejects with `ApiError` for an error response, and with the error of `fetch` for no response. */
  callEndpoint: <E extends Endpoint>(endpoint: E, input: EndpointInput<E>) => Promise<EndpointResponse<E>>;
}

/** The path and query string of a request to `endpoint`. */
export function buildRequestPath(endpoint: Endpoint, { params = {}, query = {} }: RequestInput): string {
  const path = endpoint.path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params[name] ?? ''));
  const searchParams = new URLSearchParams();
  for (const [name, value] of Object.entries(query)) {
    if (value !== undefined) searchParams.append(name, String(value));
  }
  const queryString = searchParams.toString();
  return apiPathPrefix + path + (queryString === '' ? '' : `?${queryString}`);
}

interface ErrorResponse {
  status: number;
  body: string;
  retryAfter?: string | null;
}

export function parseApiError({ status, body, retryAfter }: ErrorResponse): ApiError {
  try {
    const { code, message } = errorResponseSchema.parse(JSON.parse(body));
    return new ApiError(code as ErrorCode, message, {
      status,
      retryAfterSeconds: retryAfter ? Number(retryAfter) : undefined,
    });
  } catch {
    // The response is from a proxy or a captive portal, so `status` does not describe the request.
    return new ApiError('service_unavailable', `Received status ${status} without an error body`);
  }
}

export function createApiClient({ baseUrl, fetch, getAccessToken }: ApiClientOptions): ApiClient {
  async function callEndpoint(endpoint: Endpoint, input: RequestInput): Promise<unknown> {
    const headers: Record<string, string> = {};
    const accessToken = getAccessToken();
    if (accessToken !== null) headers.authorization = `Bearer ${accessToken}`;
    if (input.body !== undefined) headers['content-type'] = 'application/json';

    const response = await fetch(baseUrl + buildRequestPath(endpoint, input), {
      method: endpoint.method,
      headers,
      body: JSON.stringify(input.body),
    });
    if (!response.ok) {
      const retryAfter = response.headers.get('retry-after');
      throw parseApiError({ status: response.status, body: await response.text(), retryAfter });
    }
    return endpoint.response ? response.json() : undefined;
  }

  return { callEndpoint: callEndpoint as ApiClient['callEndpoint'] };
}

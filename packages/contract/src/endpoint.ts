import type { z } from 'zod';

/**
 * Who may call an endpoint. Each level includes the requirements of the one before it.
 * `session` needs a valid access token, `profile` a completed profile, and `curator` the curator flag.
 */
export type Access = 'public' | 'session' | 'profile' | 'curator';

export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Relative to `apiPathPrefix`. A `:name` segment is a key of `params`. */
  path: string;
  summary: string;
  access: Access;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** An endpoint without a response schema returns 204. */
  response?: z.ZodType;
}

export type EndpointTable = Record<string, Endpoint>;

type InputPart = 'params' | 'query' | 'body';

/** What a client sends. */
export type EndpointInput<E extends Endpoint> = { [Part in keyof E & InputPart]: z.input<E[Part]> };

/** What a handler receives after validation and normalization. */
export type ParsedEndpointInput<E extends Endpoint> = { [Part in keyof E & InputPart]: z.output<E[Part]> };

export type EndpointResponse<E extends Endpoint> = E extends { response: z.ZodType }
  ? z.output<E['response']>
  : void;

export const apiPathPrefix = '/v1';

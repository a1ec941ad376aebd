import { z } from 'zod';

/** Every error code, with its HTTP status. */
const errorStatuses = {
  invalid_input: 400,
  invalid_code: 400,
  social_sign_in_failed: 400,
  unauthenticated: 401,
  forbidden: 403,
  profile_required: 403,
  account_suspended: 403,
  invalid_signature: 403,
  not_connected: 403,
  not_found: 404,
  handle_taken: 409,
  report_already_resolved: 409,
  undo_unavailable: 409,
  upload_not_ready: 409,
  upload_not_pending: 409,
  track_removed: 409,
  request_recently_declined: 409,
  request_not_pending: 409,
  group_full: 409,
  message_id_taken: 409,
  body_too_large: 413,
  file_too_large: 413,
  range_not_satisfiable: 416,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof errorStatuses;

/** `code` is any string, because a newer server can send codes that an installed app does not know. */
export const errorResponseSchema = z.object({ code: z.string(), message: z.string() });

interface ApiErrorOptions extends ErrorOptions {
  /** Defaults to the status of `code`. */
  status?: number;
  retryAfterSeconds?: number;
}

/** Thrown by a handler to send an error response, and by the client when it receives one. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ErrorCode;
  readonly status: number;
  readonly retryAfterSeconds: number | undefined;

  constructor(code: ErrorCode, message: string, options: ApiErrorOptions = {}) {
    super(message, options);
    this.code = code;
    this.status = options.status ?? errorStatuses[code];
    this.retryAfterSeconds = options.retryAfterSeconds;
  }
}

import { ApiError, limits, type ErrorCode } from '@music-discovery/contract';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { NetworkError } from './api-client.ts';

const defaultMessage = 'Something went wrong. Try again.';

const errorMessages: Partial<Record<ErrorCode, string>> = {
  invalid_input: 'Check what you entered and try again.',
  invalid_code: 'That code is wrong or has expired.',
  social_sign_in_failed: "That sign-in didn't finish. Start again, or use your email.",
  unauthenticated: 'Sign in again to continue.',
  account_suspended: 'This account has been suspended.',
  not_connected: 'Not allowed. You need to be connected first.',
  not_found: "That's no longer available.",
  handle_taken: 'That handle is taken.',
  upload_not_ready: "Your file isn't ready yet. Try again in a moment.",
  track_removed: 'This track has been removed.',
  report_already_resolved: 'This report has already been resolved.',
  undo_unavailable: "That has been deleted for good, so it can't be restored.",
  request_recently_declined: `Your last request was declined. You can ask again ${limits.declinedRequestWaitDays} days after that.`,
  request_not_pending: 'That request is no longer open.',
  group_full: `A group holds up to ${limits.maxGroupMemberCount} people.`,
  body_too_large: "That's too long. Shorten it and try again.",
  file_too_large: 'That file is too large. Pick a smaller one.',
  service_unavailable: "We can't reach the server. Try again in a moment.",
};

/** The user-facing description of a failed request. */
export function describeError(error: unknown): string {
  if (error instanceof NetworkError) return 'Check your connection and try again.';
  if (!(error instanceof ApiError)) return defaultMessage;
  if (error.code === 'rate_limited') {
    const retryAfterMs = (error.retryAfterSeconds ?? 60) * 1000;
    return `You've reached the limit for now. Try again in ${formatDistanceStrict(retryAfterMs, 0, { roundingMethod: 'ceil' })}.`;
  }
  return errorMessages[error.code] ?? (error.status === 403 ? 'Not allowed' : defaultMessage);
}

export function hasErrorCode(error: unknown, code: ErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}

/** The resource is removed or hidden, or a malformed link gave an invalid id. Its cached copy must not be shown. */
export function isUnavailableError(error: unknown): boolean {
  return hasErrorCode(error, 'not_found') || hasErrorCode(error, 'invalid_input');
}

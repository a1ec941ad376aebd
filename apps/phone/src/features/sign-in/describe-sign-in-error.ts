import { ApiError } from '@music-discovery/contract';
import { describeError } from '../../api/describe-error.ts';

export function describeSignInError(error: unknown): string {
  const isClientError = error instanceof ApiError && error.status < 500;
  return isClientError ? describeError(error) : "Can't sign in right now, retry";
}

import { ApiError } from '@music-discovery/contract';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isDatabaseUnavailable } from '../database/connection-errors.ts';

/** Converts an unexpected error to a 5xx response that discloses no details. */
export function convertServerError(error: unknown): ApiError {
  return isDatabaseUnavailable(error)
    ? new ApiError('service_unavailable', 'The database is unavailable')
    : new ApiError('internal_error', 'Unexpected server error; see the server log');
}

function convertToApiError(error: FastifyError | ApiError): ApiError {
  if (error instanceof ApiError) return error;
  if (error.statusCode === 413) return new ApiError('body_too_large', error.message);
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return new ApiError('invalid_input', error.message);
  }
  return convertServerError(error);
}

export function handleError(
  error: FastifyError | ApiError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { status, code, message, retryAfterSeconds } = convertToApiError(error);
  if (status >= 500) request.log.error({ err: error }, 'Request failed');
  if (retryAfterSeconds !== undefined) reply.header('retry-after', retryAfterSeconds);
  reply.status(status).header('x-request-id', request.id).type('application/json').send({ code, message });
}

export function handleUnknownRoute(request: FastifyRequest): never {
  throw new ApiError('not_found', `No ${request.method} route matches this path`);
}

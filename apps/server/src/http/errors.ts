import { ApiError } from '@music-discovery/contract';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

function convertToApiError(error: FastifyError | ApiError, requestId: string): ApiError {
  if (error instanceof ApiError) return error;
  if (error.statusCode === 413) return new ApiError('body_too_large', error.message);
  if (error.statusCode !== undefined && error.statusCode < 500)
    return new ApiError('invalid_input', error.message);
  return new ApiError('internal_error', `Request ${requestId} failed; the server log has the cause`);
}

export function handleError(
  error: FastifyError | ApiError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { status, code, message, retryAfterSeconds } = convertToApiError(error, request.id);
  if (status >= 500) request.log.error({ err: error }, 'Request failed');
  if (retryAfterSeconds !== undefined) reply.header('retry-after', retryAfterSeconds);
  reply.status(status).type('application/json').send({ code, message });
}

export function handleUnknownRoute(request: FastifyRequest): never {
  throw new ApiError('not_found', `No ${request.method} route matches this path`);
}

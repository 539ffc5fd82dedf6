import { ERROR_STATUS, type ErrorCode, type ErrorReply } from '@mbt/contracts';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

interface Details {
  fields?: Record<string, string>;
  retryAfterSeconds?: number;
}

/** A refusal whose message is fit to show to the user. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: Details = {},
  ) {
    super(message);
  }
}

function asApiError(error: FastifyError | ApiError, request: FastifyRequest): ApiError {
  if (error instanceof ApiError) return error;
  const { statusCode = 500 } = error;
  if (statusCode === 413) {
    return new ApiError('too_large', `The request body is over ${request.routeOptions.bodyLimit} bytes.`);
  }
  if (statusCode === 415) return new ApiError('unsupported_media_type', 'Send the body as application/json.');
  if (statusCode < 500) return new ApiError('invalid_request', error.message);

  // A database error's message and details can quote the row, so only its kind and place are logged.
  const frames = error.stack?.split('\n').filter((line) => line.startsWith('    at '));
  request.log.error({ route: request.routeOptions.url, kind: error.name, code: error.code, frames }, 'Request failed');
  return new ApiError('internal', 'Something went wrong on the server. Try again.');
}

export function sendError(error: FastifyError | ApiError, request: FastifyRequest, reply: FastifyReply): void {
  const { code, message, details } = asApiError(error, request);
  if (details.retryAfterSeconds) reply.header('retry-after', details.retryAfterSeconds);
  reply.code(ERROR_STATUS[code]).send({ error: { code, message, fields: details.fields } } satisfies ErrorReply);
}

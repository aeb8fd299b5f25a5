import { STATUS_CODES } from 'node:http';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import type { Logger } from 'pino';
import { z } from 'zod';

export const errorSchema = z.object({
  statusCode: z.int().min(400).max(599),
  error: z.string(),
  message: z.string(),
});

/** An error whose `message` and `headers` are meant for the client. */
export class HttpError extends Error {
  constructor(
    readonly statusCode: number,
    message: string,
    readonly headers: Record<string, string | number> = {},
  ) {
    super(message);
  }
}

/** Undefined for an unexpected error. No other error's message is exposed. */
const toHttpError = (error: FastifyError): HttpError | undefined => {
  if (error instanceof HttpError) {
    return error;
  }
  const [issue] = error.validation ?? [];
  if (issue) {
    const name = issue.instancePath.slice(1);
    return new HttpError(400, `Invalid parameter ${name}: ${issue.message}`);
  }
  const { statusCode = 500 } = error;
  return statusCode >= 400 && statusCode < 500
    ? new HttpError(statusCode, 'Invalid request')
    : undefined;
};

export const createErrorHandler =
  (logger: Logger) =>
  (error: FastifyError, request: FastifyRequest, reply: FastifyReply): void => {
    const httpError = toHttpError(error);
    if (!httpError) {
      // The route's pattern only: the request would carry the client's address.
      const route = request.routeOptions.url;
      logger.error({ err: error, route }, 'request failed');
    }
    const { statusCode, message, headers } =
      httpError ?? new HttpError(500, 'Internal server error');
    reply
      .code(statusCode)
      .headers({ ...headers, 'cache-control': 'no-store' })
      .send({ statusCode, error: STATUS_CODES[statusCode], message });
  };

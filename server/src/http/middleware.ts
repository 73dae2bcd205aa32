import { ApiError, ERROR_STATUSES, type ErrorBody } from '@color-grading/contract';
import type { Middleware } from 'koa';
import type { Logger } from 'pino';
import { RateLimitError } from './rateLimiter';

/** Logs one line for each request, without its query, headers or body. */
export function logRequests(logger: Logger): Middleware {
  return async (context, next) => {
    const startMs = performance.now();
    await next();
    const { method, path, status } = context;
    logger.info({ method, path, status, durationMs: Math.round(performance.now() - startMs) }, 'Request');
  };
}

/** Turns a thrown error into an `ErrorBody`. The cause of an unexpected one goes only to the log. */
export function handleErrors(logger: Logger): Middleware {
  return async (context, next) => {
    try {
      await next();
    } catch (error) {
      const isExpected = error instanceof ApiError;
      if (!isExpected) logger.error({ err: error, path: context.path }, 'Request failed');
      const { code, message } = isExpected ? error : new ApiError('internal', 'The request failed');
      if (error instanceof RateLimitError) context.set('Retry-After', String(error.retryAfterSeconds));
      context.set('Cache-Control', 'no-store');
      context.status = ERROR_STATUSES[code];
      context.body = { error: { code, message } } satisfies ErrorBody;
    }
  };
}

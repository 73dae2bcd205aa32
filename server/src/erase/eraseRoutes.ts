import { ApiError, eraseEndpoint } from '@color-grading/contract';
import type Router from '@koa/router';
import type { Middleware } from 'koa';
import { requireSession, type SessionState } from '../auth/sessions';
import { addEndpoint } from '../http/addEndpoint';
import type { RateLimit } from '../http/rateLimiter';
import type { ServerServices } from '../ServerServices';
import { inspectEraseRequest } from './inspectEraseRequest';

const MAX_BODY_BYTE_COUNT = 16 * 1024 * 1024;
/** What a worker finishes within the app's timeout of 30 seconds. */
const MAX_REQUESTS_PER_WORKER = 8;
const ERASES_PER_USER: RateLimit = { name: 'erase', maxRequestCount: 120, windowMinutes: 60 };

/** Applies the limits before the body is read, which bounds memory. Every limit gives `eraseRefused`. */
function limitRequests({ config, rateLimiter }: ServerServices): Middleware<SessionState> {
  const maxRequestCount = config.ERASE_WORKER_COUNT * MAX_REQUESTS_PER_WORKER;
  let requestCount = 0;
  return async ({ state }, next) => {
    if (requestCount >= maxRequestCount)
      throw new ApiError('eraseRefused', `The queue of ${maxRequestCount} requests is full`);
    requestCount++;
    try {
      await rateLimiter.countRequest(ERASES_PER_USER, state.userId);
      await next();
    } catch (error) {
      const isLimit = error instanceof ApiError && ['bodyTooLarge', 'rateLimited'].includes(error.code);
      throw isLimit ? new ApiError('eraseRefused', error.message) : error;
    } finally {
      requestCount--;
    }
  };
}

export function addEraseRoutes(router: Router, services: ServerServices): void {
  router.post(eraseEndpoint.path, requireSession(services));
  addEndpoint(router, eraseEndpoint, {
    middleware: limitRequests(services),
    maxBodyByteCount: MAX_BODY_BYTE_COUNT,
    async handleRequest(request, context) {
      const connection = new AbortController();
      context.res.once('close', () => connection.abort());
      const png = await services.inpainter.createPatch(await inspectEraseRequest(request), connection.signal);
      return { patchBase64: Buffer.from(png).toString('base64') };
    },
  });
}

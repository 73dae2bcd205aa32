import { ApiError, userEndpoints } from '@color-grading/contract';
import type Router from '@koa/router';
import { requireSession } from '../auth/sessions';
import { addEndpoint } from '../http/addEndpoint';
import type { ServerServices } from '../ServerServices';
import { advanceCaptureCounter, deleteUser, getUser } from './userRepository';

const MAX_UTC_OFFSET_MS = 14 * 60 * 60 * 1000;

/** Returns the latest month, as `YYYY-MM`, that has begun in any time zone. */
function getLatestMonth(): string {
  return new Date(Date.now() + MAX_UTC_OFFSET_MS).toISOString().slice(0, 'YYYY-MM'.length);
}

export function addUserRoutes(router: Router, services: ServerServices): void {
  const { database } = services;
  const middleware = requireSession(services);

  addEndpoint(router, userEndpoints.getUser, {
    middleware,
    handleRequest: (_request, { state }) => getUser(database, state.userId),
  });

  addEndpoint(router, userEndpoints.deleteUser, {
    middleware,
    async handleRequest(_request, { state }) {
      await deleteUser(database, state.userId);
      return {};
    },
  });

  addEndpoint(router, userEndpoints.syncCaptures, {
    middleware,
    async handleRequest(counter, { state }) {
      // The counter never goes back, so a month from a wrong clock would block every later update.
      if (counter.capturesMonth > getLatestMonth()) {
        throw new ApiError('invalidRequest', `capturesMonth ${counter.capturesMonth} is in the future`);
      }
      await advanceCaptureCounter(database, state.userId, counter);
      return getUser(database, state.userId);
    },
  });
}

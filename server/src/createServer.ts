import { ApiError } from '@color-grading/contract';
import cors from '@koa/cors';
import Router from '@koa/router';
import Koa from 'koa';
import { addAssetRoutes } from './assets/assetRoutes';
import { addAuthRoutes } from './auth/authRoutes';
import { addBillingRoutes } from './billing/billingRoutes';
import { addEraseRoutes } from './erase/eraseRoutes';
import { addHealthRoutes } from './health/healthRoutes';
import { handleErrors, logRequests } from './http/middleware';
import { addMusicRoutes } from './music/musicRoutes';
import type { ServerServices } from './ServerServices';
import { addUserRoutes } from './users/userRoutes';

export function createServer(services: ServerServices): Koa {
  const { config, logger } = services;
  const router = new Router();
  addAssetRoutes(router, services);
  addAuthRoutes(router, services);
  addBillingRoutes(router, services);
  addEraseRoutes(router, services);
  addHealthRoutes(router, services);
  addMusicRoutes(router, services);
  addUserRoutes(router, services);

  // Only the last PROXY_COUNT entries of X-Forwarded-For are trusted, since a client can write the others.
  const app = new Koa({ proxy: config.PROXY_COUNT > 0, maxIpsCount: config.PROXY_COUNT });
  app.on('error', (error: unknown) => logger.warn({ err: error }, 'Could not send a response'));
  app.use(logRequests(logger));
  if (config.CORS_ORIGIN) app.use(cors({ origin: config.CORS_ORIGIN }));
  app.use(handleErrors(logger));
  app.use(router.routes());
  app.use((context) => {
    throw new ApiError('notFound', `No route for ${context.method} ${context.path}`);
  });
  return app;
}

import type { ErrorBody } from '@color-grading/contract';
import Router from '@koa/router';
import Koa from 'koa';
import { addHealthRoutes } from './health/healthRoutes';
import type { ServerServices } from './ServerServices';

export function createServer(services: ServerServices): Koa {
  const router = new Router();
  addHealthRoutes(router, services);

  const app = new Koa();
  app.on('error', (error: unknown) => services.logger.error({ err: error }, 'Request failed'));
  app.use(router.routes());
  app.use((context) => {
    context.status = 404;
    context.body = {
      error: { code: 'notFound', message: `No route for ${context.method} ${context.path}` },
    } satisfies ErrorBody;
  });
  return app;
}

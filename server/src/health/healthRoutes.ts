import { HEALTH_PATH, type Health } from '@color-grading/contract';
import type Router from '@koa/router';
import { sql } from 'kysely';
import type { ServerServices } from '../ServerServices';

export function addHealthRoutes(router: Router, { database, logger }: ServerServices): void {
  router.get(HEALTH_PATH, async (context) => {
    try {
      await sql`select 1`.execute(database);
      context.body = { status: 'ok' } satisfies Health;
    } catch (error) {
      logger.error({ err: error }, 'The health check cannot reach the database');
      context.status = 503;
      context.body = { status: 'databaseUnavailable' } satisfies Health;
    }
  });
}

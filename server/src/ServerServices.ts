import type { Logger } from 'pino';
import type { Config } from './config';
import type { Database } from './database/database';

export interface ServerServices {
  config: Config;
  database: Database;
  logger: Logger;
}

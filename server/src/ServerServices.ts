import type { Transporter } from 'nodemailer';
import type { Logger } from 'pino';
import type { SessionTokens } from './auth/sessionTokens';
import type { PurchaseVerifiers } from './billing/PurchaseVerifier';
import type { Config } from './config';
import type { Database } from './database/database';
import type { Inpainter } from './erase/Inpainter';
import type { RateLimiter } from './http/rateLimiter';

/** What an entry point chooses: the real implementations in production, and stand-ins in development and tests. */
export interface ExternalServices {
  inpainter: Inpainter;
  purchaseVerifiers: PurchaseVerifiers;
}

export interface ServerServices extends ExternalServices {
  config: Config;
  database: Database;
  logger: Logger;
  mailTransport: Transporter;
  rateLimiter: RateLimiter;
  sessionTokens: SessionTokens;
}

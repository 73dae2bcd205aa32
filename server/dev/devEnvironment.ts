import path from 'node:path';

/** The settings of a server on this machine, other than the addresses of PostgreSQL and SMTP. */
export const DEV_ENVIRONMENT = {
  SESSION_SECRET: 'a secret for development and tests only',
  MAIL_FROM: 'Color Grading <no-reply@example.com>',
  ASSETS_DIRECTORY: path.join(__dirname, '../../.cache/assets'),
  MUSIC_DIRECTORY: path.join(__dirname, '../../.cache/music'),
  PROXY_COUNT: '0',
  CORS_ORIGIN: '*',
  LOG_LEVEL: 'warn',
};

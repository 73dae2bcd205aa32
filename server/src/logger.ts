import { pino, type Logger } from 'pino';
import type { Config } from './config';

/** Omits an error's other properties, in which libraries keep query values, request bodies and credentials. */
function serializeError(error: unknown): object {
  return error instanceof Error
    ? { type: error.constructor.name, message: error.message, stack: error.stack }
    : { message: String(error) };
}

export function createLogger(level: Config['LOG_LEVEL']): Logger {
  return pino({ level, serializers: { err: serializeError } });
}

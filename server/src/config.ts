import path from 'node:path';
import * as v from 'valibot';

const MAX_PORT = 65535;
const MIN_SECRET_LENGTH = 32;

const textSchema = v.pipe(v.string(), v.nonEmpty());
const integerSchema = v.pipe(v.string(), v.digits(), v.transform(Number));

// The messages about secrets and URLs omit the value, which may hold a password.
const serverSchema = v.object({
  DATABASE_URL: v.pipe(v.string(), v.regex(/^postgres(ql)?:\/\//, 'Expected a postgres:// URL')),
  SESSION_SECRET: v.pipe(v.string(), v.minLength(MIN_SECRET_LENGTH)),
  SMTP_URL: v.pipe(v.string(), v.regex(/^smtps?:\/\//, 'Expected an smtp:// or smtps:// URL')),
  MAIL_FROM: textSchema,
  ASSETS_DIRECTORY: textSchema,
  MUSIC_DIRECTORY: textSchema,
  MODELS_DIRECTORY: v.optional(textSchema, path.join(__dirname, '../../models')),
  ERASE_WORKER_COUNT: v.optional(v.pipe(integerSchema, v.minValue(1)), '1'),
  PORT: v.optional(v.pipe(integerSchema, v.maxValue(MAX_PORT)), '3000'),
  // No default is safe: with too low a count, all users share the rate limits of the proxy's address.
  PROXY_COUNT: integerSchema,
  CORS_ORIGIN: v.optional(textSchema),
  LOG_LEVEL: v.optional(v.picklist(['debug', 'info', 'warn', 'error', 'silent']), 'info'),
});

const appleSchema = v.object({
  APP_STORE_BUNDLE_ID: textSchema,
  APP_STORE_APP_ID: integerSchema,
  APP_STORE_ISSUER_ID: textSchema,
  APP_STORE_KEY_ID: textSchema,
  APP_STORE_PRIVATE_KEY: textSchema,
  APP_STORE_ROOT_CERTIFICATE_PATH: textSchema,
});

const googleSchema = v.object({
  GOOGLE_PLAY_PACKAGE_NAME: textSchema,
  GOOGLE_PLAY_CLIENT_EMAIL: textSchema,
  GOOGLE_PLAY_PRIVATE_KEY: textSchema,
  GOOGLE_PLAY_PUSH_AUDIENCE: textSchema,
  GOOGLE_PLAY_PUSH_EMAIL: textSchema,
});

export type AppleConfig = v.InferOutput<typeof appleSchema>;
export type GoogleConfig = v.InferOutput<typeof googleSchema>;
export type Config = v.InferOutput<typeof serverSchema> & { apple?: AppleConfig; google?: GoogleConfig };

type Environment = Record<string, string | undefined>;

function parseVariables<Output>(schema: v.GenericSchema<unknown, Output>, environment: Environment): Output {
  const result = v.safeParse(schema, environment);
  if (!result.success) throw new Error(`Invalid configuration:\n${v.summarize(result.issues)}`);
  return result.output;
}

/**
 * Validates the environment variables. The error names each one that is missing or invalid.
 * A store is optional, but setting one of its variables requires the others.
 */
export function parseConfig(environment: Environment): Config {
  const hasAnyVariable = (entries: object) => Object.keys(entries).some((name) => environment[name] !== undefined);
  return {
    ...parseVariables(serverSchema, environment),
    apple: hasAnyVariable(appleSchema.entries) ? parseVariables(appleSchema, environment) : undefined,
    google: hasAnyVariable(googleSchema.entries) ? parseVariables(googleSchema, environment) : undefined,
  };
}

/** Validates only the variables that the music import needs. */
export function parseMusicConfig(environment: Environment): Pick<Config, 'DATABASE_URL' | 'MUSIC_DIRECTORY'> {
  return parseVariables(v.pick(serverSchema, ['DATABASE_URL', 'MUSIC_DIRECTORY']), environment);
}

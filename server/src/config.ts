import * as v from 'valibot';

const MAX_PORT = 65535;

const environmentSchema = v.object({
  // The message omits the value, which may hold a password.
  DATABASE_URL: v.pipe(v.string(), v.regex(/^postgres(ql)?:\/\//, 'Expected a postgres:// URL')),
  PORT: v.optional(v.pipe(v.string(), v.digits(), v.transform(Number), v.maxValue(MAX_PORT)), '3000'),
  LOG_LEVEL: v.optional(v.picklist(['debug', 'info', 'warn', 'error', 'silent']), 'info'),
});

export type Config = v.InferOutput<typeof environmentSchema>;

/** Validates the environment variables. The error names each one that is missing or invalid. */
export function parseConfig(environment: Record<string, string | undefined>): Config {
  const result = v.safeParse(environmentSchema, environment);
  if (!result.success) throw new Error(`Invalid configuration:\n${v.summarize(result.issues)}`);
  return result.output;
}

import { existsSync } from 'node:fs';

import { z } from 'zod/v3';

import { describeValidationError } from './errors';

const ENV_FILE = '.env';
const DATABASE_URL_HINT = 'Set it to a PostgreSQL URL such as postgres://user:password@localhost:5432/tuque';

const listSchema = z
  .string()
  .default('')
  .transform((list) => list.split(/[\s,]+/).filter(Boolean));

const originSchema = z
  .string()
  .regex(/^https?:\/\/[^/]+$/, 'Expected an origin with no path, such as https://example.com');

const environmentSchema = z.object({
  DATABASE_URL: z.string({ required_error: DATABASE_URL_HINT }).regex(/^postgres(ql)?:\/\//, DATABASE_URL_HINT),
  HOST: z.string().default('0.0.0.0'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  CORS_ORIGINS: listSchema.pipe(z.array(originSchema)),
  TRUSTED_PROXIES: listSchema,
  RATE_LIMIT_PER_MINUTE: z.coerce.number().int().positive().default(30),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

type Environment = Record<string, string | undefined>;

export interface ServerConfig {
  databaseUrl: string;
  host: string;
  port: number;
  corsOrigins: (string | RegExp)[];
  trustedProxies: string[];
  rateLimitPerMinute: number;
  logLevel: string;
}

/** The process's variables, over those of `.env` in the working directory. */
export function loadEnvironment(): Environment {
  if (existsSync(ENV_FILE)) process.loadEnvFile(ENV_FILE);
  return process.env;
}

/** An empty variable counts as unset. */
export function readConfig(environment: Environment = loadEnvironment()): ServerConfig {
  const { data, error } = environmentSchema.safeParse(
    Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== '')),
  );
  if (error) throw new Error(`Invalid configuration. ${describeValidationError(error)}`);
  return {
    databaseUrl: data.DATABASE_URL,
    host: data.HOST,
    port: data.PORT,
    corsOrigins: data.CORS_ORIGINS,
    trustedProxies: data.TRUSTED_PROXIES,
    rateLimitPerMinute: data.RATE_LIMIT_PER_MINUTE,
    logLevel: data.LOG_LEVEL,
  };
}

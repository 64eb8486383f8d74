import { existsSync } from 'node:fs';

import { pickBy } from 'es-toolkit';
import { z } from 'zod';

const portSchema = z.coerce.number().int().min(0).max(65_535);
const serviceUrlSchema = z.url({ protocol: /^https?$/ }).optional();

export const databaseConfigSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(4).default(10),
});
export type DatabaseConfig = z.infer<typeof databaseConfigSchema>;

export const serverConfigSchema = databaseConfigSchema.extend({
  HOST: z.string().default('127.0.0.1'),
  PORT: portSchema.default(3000),
  SECRET_KEY: z.string().min(32),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  METRICS_TOKEN: z
    .string()
    .regex(/^[\w.~+/-]{32,}=*$/)
    .optional(),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  ANONYMOUS_REQUESTS_PER_MINUTE: z.coerce.number().int().min(1).default(1_200),
  EXPENSIVE_REQUESTS_PER_USER: z.coerce.number().int().min(1).default(4),
  OUTBOUND_ALLOWED_HOSTS: z
    .string()
    .transform((hosts) => hosts.split(',').map((host) => host.trim()))
    .default([]),
  /** Every signed-in app reads it, so a secret token (`sk.`) is refused. */
  MAPBOX_TOKEN: z.string().startsWith('pk.').optional(),
  ROUTING_URL: serviceUrlSchema,
  GEOCODER_URL: serviceUrlSchema,
  WEATHER_URL: serviceUrlSchema,
});
export type ServerConfig = z.infer<typeof serverConfigSchema>;

/** Reads `schema`'s variables from the environment and `.env`. An empty variable counts as unset. */
export function readConfig<Config>(schema: z.ZodType<Config>, defaults: Record<string, string> = {}): Config {
  if (existsSync('.env')) process.loadEnvFile('.env');
  const variables = pickBy(process.env, Boolean);
  const result = schema.safeParse({ ...defaults, ...variables });
  if (result.success) return result.data;
  const causes = result.error.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`);
  throw new Error(`Invalid configuration:\n${causes.join('\n')}`);
}

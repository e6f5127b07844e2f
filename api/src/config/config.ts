import { MAX_BATCH_RECORDS } from '@ebbwise/contracts';
import { z } from 'zod';

const MEBIBYTE = 1024 * 1024;

const limitSchema = z.coerce.number().int().positive();

const configSchema = z.object({
  DATABASE_URL: z.url({
    protocol: /^postgres(ql)?$/,
    error: 'Expected a URL such as postgresql://user:password@host/database',
  }),
  HOST: z.string().default('0.0.0.0'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  TRUSTED_PROXIES: z.string().optional(),
  MAX_BODY_BYTES: limitSchema.default(4 * MEBIBYTE),
  MAX_BATCH_RECORDS: limitSchema
    .max(MAX_BATCH_RECORDS)
    .default(MAX_BATCH_RECORDS),
  MAX_ACCOUNT_BYTES: limitSchema.default(256 * MEBIBYTE),
  MAX_DEVICES: limitSchema.default(100),
  MAX_COMPANION_KEYS: limitSchema.default(20),
  MAX_PENDING_INVOICES: limitSchema.default(10_000),
  REQUESTS_PER_MINUTE: limitSchema.default(3000),
  ENROLLMENTS_PER_MINUTE: limitSchema.default(30),
});

export type Config = z.infer<typeof configSchema>;

/** The injection token of `Config`. */
export const CONFIG = Symbol('Config');

export function parseConfig(environment: NodeJS.ProcessEnv): Config {
  const result = configSchema.safeParse(environment);
  if (result.success) return result.data;
  const problems = result.error.issues.map(
    ({ path, message }) => `${path.join()}: ${message}`,
  );
  throw new Error(`Invalid configuration. ${problems.join('; ')}`);
}

import { DEFAULT_RELAY_LIMITS } from '@covey/relay-protocol';
import type { ListenAddress, RelayOptions } from '@covey/relay-server';
import { z } from 'zod';
import { StartupError } from '../StartupError';

export interface RelayConfig extends Pick<
  RelayOptions,
  'limits' | 'corsOrigins' | 'trustedProxyCount'
> {
  databaseUrl: string;
  address: ListenAddress;
}

const databaseUrlSchema = z
  .string('is required, as in postgresql://user:password@host:5432/database')
  .regex(/^postgres(ql)?:\/\//, 'must start with postgresql://');

const originListSchema = z
  .string()
  .transform((text) => text.split(/[\s,]+/).filter((origin) => origin !== ''))
  .pipe(
    z.array(
      z
        .url({ protocol: /^https?$/, error: 'must list origins, as in https://app.example.org' })
        .transform((url) => new URL(url).origin),
    ),
  );

const environmentSchema = z.object({
  DATABASE_URL: databaseUrlSchema,
  HOST: z.string().optional(),
  PORT: createIntegerSchema(0, 65_535).default(3000),
  CORS_ORIGINS: originListSchema.default([]),
  TRUSTED_PROXY_COUNT: createIntegerSchema(0).default(0),
  MAX_REQUEST_BYTES: createIntegerSchema(1).default(DEFAULT_RELAY_LIMITS.maxRequestBytes),
  MAX_PAGE_BYTES: createIntegerSchema(1).default(DEFAULT_RELAY_LIMITS.maxPageBytes),
  MAX_PAGE_ENVELOPES: createIntegerSchema(1).default(DEFAULT_RELAY_LIMITS.maxPageEnvelopes),
  MAX_GROUP_BYTES: createIntegerSchema(1).default(DEFAULT_RELAY_LIMITS.maxGroupBytes),
  MAX_REQUESTS_PER_MINUTE: createIntegerSchema(1).default(
    DEFAULT_RELAY_LIMITS.maxRequestsPerMinute,
  ),
});

/** Throws a `StartupError` that names each missing or invalid variable. A blank one is unset. */
export function readRelayConfig(environment: Record<string, string | undefined>): RelayConfig {
  const nonBlankEntries = Object.entries(environment)
    .map(([name, value]) => [name, value?.trim()] as const)
    .filter(([, value]) => value !== '');
  const result = environmentSchema.safeParse(Object.fromEntries(nonBlankEntries));
  if (!result.success) {
    const problems = result.error.issues.map(
      ({ path, message }) => `${String(path[0])} ${message}`,
    );
    throw new StartupError(problems.join('; '));
  }

  const settings = result.data;
  return {
    databaseUrl: settings.DATABASE_URL,
    address: { host: settings.HOST, port: settings.PORT },
    corsOrigins: settings.CORS_ORIGINS,
    trustedProxyCount: settings.TRUSTED_PROXY_COUNT,
    limits: {
      maxRequestBytes: settings.MAX_REQUEST_BYTES,
      maxPageBytes: settings.MAX_PAGE_BYTES,
      maxPageEnvelopes: settings.MAX_PAGE_ENVELOPES,
      maxGroupBytes: settings.MAX_GROUP_BYTES,
      maxRequestsPerMinute: settings.MAX_REQUESTS_PER_MINUTE,
    },
  };
}

function createIntegerSchema(minimum: number, maximum?: number): z.ZodType<number, string> {
  const range = maximum === undefined ? `of at least ${minimum}` : `from ${minimum} to ${maximum}`;
  const isInRange = (value: number): boolean =>
    Number.isSafeInteger(value) && value >= minimum && value <= (maximum ?? Infinity);
  return z
    .string()
    .refine((text) => isInRange(Number(text)), {
      error: ({ input }) => `must be an integer ${range}, received ${JSON.stringify(input)}`,
    })
    .transform(Number);
}

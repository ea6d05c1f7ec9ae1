import { z } from 'zod';

const BYTES_PER_MEGABYTE = 1_000_000;

export const httpUrlSchema = z.url({ protocol: /^https?$/ });
const positiveInteger = z.coerce.number().int().positive();
const commaSeparatedList = z
  .string()
  .transform((text) => text.split(',').map((item) => item.trim()));

const environmentSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  PORT: z.coerce.number().int().min(0).max(65_535).default(8787),
  HOST: z.string().default('127.0.0.1'),
  PUBLIC_URL: httpUrlSchema.regex(/^https?:\/\/[^/?#]+\/?$/, 'Expected an origin without a path'),
  TRUST_PROXY: commaSeparatedList
    .pipe(z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()])))
    .default([]),
  UPSTREAM_CONTACT: z.union([z.email(), httpUrlSchema], 'Expected an email address or a URL'),
  RATE_LIMIT_PER_MINUTE: positiveInteger.default(240),
  DAILY_UPLOAD_QUOTA: positiveInteger.default(50),
  STORAGE_CAP_MB: positiveInteger.default(10_000),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('info'),
  REPORT_EMAIL: z.email().optional(),
  APP_STORE_URL: httpUrlSchema.optional(),
  PLAY_STORE_URL: httpUrlSchema.optional(),
  IOS_APP_ID: z
    .string()
    .regex(/^[A-Z0-9]{10}\.[\w.-]+$/, 'Expected TEAMID.bundle.identifier')
    .optional(),
  ANDROID_PACKAGE: z
    .string()
    .regex(/^\w+(\.\w+)+$/, 'Expected a package name')
    .optional(),
  ANDROID_CERTIFICATE_SHA256: commaSeparatedList
    .pipe(
      z.array(
        z
          .string()
          .regex(/^([0-9A-F]{2}:){31}[0-9A-F]{2}$/, 'Expected 32 colon-separated hex bytes'),
      ),
    )
    .optional(),
});

const configSchema = environmentSchema
  .refine((settings) => !settings.ANDROID_PACKAGE === !settings.ANDROID_CERTIFICATE_SHA256, {
    path: ['ANDROID_PACKAGE'],
    error: 'Set ANDROID_PACKAGE and ANDROID_CERTIFICATE_SHA256 together',
  })
  .transform((settings) => ({
    databaseUrl: settings.DATABASE_URL,
    port: settings.PORT,
    host: settings.HOST,
    publicUrl: settings.PUBLIC_URL.replace(/\/$/, ''),
    trustedProxies: settings.TRUST_PROXY,
    upstreamContact: settings.UPSTREAM_CONTACT,
    rateLimitPerMinute: settings.RATE_LIMIT_PER_MINUTE,
    dailyUploadQuota: settings.DAILY_UPLOAD_QUOTA,
    storageCapBytes: settings.STORAGE_CAP_MB * BYTES_PER_MEGABYTE,
    logLevel: settings.LOG_LEVEL,
    reportEmail: settings.REPORT_EMAIL,
    appStoreUrl: settings.APP_STORE_URL,
    playStoreUrl: settings.PLAY_STORE_URL,
    iosAppId: settings.IOS_APP_ID,
    androidPackage: settings.ANDROID_PACKAGE,
    androidCertificates: settings.ANDROID_CERTIFICATE_SHA256,
  }));

export type ServerConfig = z.output<typeof configSchema>;

export type Environment = Record<string, string | undefined>;

class ConfigError extends Error {}

/** Validates `environment` against `schema`, treating empty variables as unset. */
export function parseEnvironment<Schema extends z.ZodType>(
  schema: Schema,
  environment: Environment,
): z.output<Schema> {
  const result = schema.safeParse(
    Object.fromEntries(Object.entries(environment).filter(([, value]) => value)),
  );
  if (!result.success) {
    throw new ConfigError(`Invalid environment variables:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}

export function parseConfig(environment: Environment): ServerConfig {
  return parseEnvironment(configSchema, environment);
}

export function parseDatabaseUrl(environment: Environment): string {
  return parseEnvironment(environmentSchema.pick({ DATABASE_URL: true }), environment).DATABASE_URL;
}

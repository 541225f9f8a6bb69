import { resolve } from 'node:path';
import { z } from 'zod';

const PORT_RULE = 'must be a whole number from 0 to 65535';
const SIZE_RULE = 'must be a number of megabytes';

const port = z.coerce.number(PORT_RULE).int(PORT_RULE).min(0, PORT_RULE).max(65_535, PORT_RULE);
const megabytes = z.coerce
  .number(SIZE_RULE)
  .min(0, SIZE_RULE)
  .transform((size) => size * 2 ** 20);
const TIMEOUT_RULE = 'must be a number of seconds, up to 13';

const environment = z.object({
  PORT: port.default(3000),
  METRICS_PORT: port.optional(),
  DISK_RESERVE_MB: megabytes.optional(),
  UNATTACHED_QUOTA_MB: megabytes.prefault(500),
  MEDIA_QUOTA_MB: megabytes.prefault(10_000),
  WALK_QUOTA_MB: megabytes.prefault(500),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().default('./data'),
  DATABASE_URL: z
    .url({ protocol: /^postgres(ql)?$/, error: 'must be a postgres:// address' })
    .optional(),
  RATE_LIMITS: z.stringbool('must be on or off').default(true),
  MAP_TILE_URL: z
    .string()
    .regex(
      /^https?:\/\/(?=.*\{z\})(?=.*\{x\})(?=.*\{-?y\})/,
      'must be an http(s) address with {z}, {x} and {y}',
    )
    .optional(),
  OPERATOR_CONTACT: z.string().trim().max(200).optional(),
  HOUSE_RULES: z.string().trim().max(5000).optional(),
  EMERGENCY_PHONE: z
    .string()
    .trim()
    .regex(/^\+?[\d ()./-]{3,30}$/, 'must be a phone number')
    .optional(),
  ASSISTANT_MODEL_URL: z
    .url({ protocol: /^https?$/, error: 'must be an http(s) address' })
    .optional(),
  ASSISTANT_MODEL: z.string().trim().default('default'),
  // The app waits 15 s for an answer.
  ASSISTANT_MODEL_TIMEOUT: z.coerce
    .number(TIMEOUT_RULE)
    .positive(TIMEOUT_RULE)
    .max(13, TIMEOUT_RULE)
    .default(12),
  APP_ID: z.string().trim().default('app.petfriendsmap'),
  APPLE_TEAM_ID: z
    .string()
    .trim()
    .toUpperCase()
    .regex(/^[A-Z\d]{10}$/, 'must be ten letters and digits')
    .optional(),
  ANDROID_CERT_SHA256: z
    .string()
    .transform((list) =>
      list
        .toUpperCase()
        .trim()
        .split(/\s*,\s*/),
    )
    .pipe(
      z.array(
        z
          .string()
          .regex(/^([A-F\d]{2}:){31}[A-F\d]{2}$/, 'must list SHA-256 fingerprints, as AB:CD:…'),
      ),
    )
    .optional(),
  TRUSTED_PROXIES: z
    .string()
    .transform((list) => list.split(',').map((entry) => entry.trim()))
    .pipe(
      z.array(
        z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'must list IP addresses or ranges'),
      ),
    )
    .default([]),
});

export interface ModelSettings {
  url: string;
  name: string;
  timeoutSeconds: number;
}

export interface Settings {
  port: number;
  metricsPort: number | undefined;
  diskReserveBytes: number | undefined;
  /** What one member may store. */
  quotaBytes: { unattached: number; media: number; walks: number };
  host: string;
  dataDir: string;
  databaseUrl: string | undefined;
  rateLimits: boolean;
  mapTileUrl: string | undefined;
  operatorContact: string | undefined;
  houseRules: string | undefined;
  emergencyPhone: string | undefined;
  assistantModel: ModelSettings | undefined;
  appLinks: { appId: string; appleTeamId?: string; androidCertificates?: string[] };
  trustedProxies: string[];
}

export function readSettings(variables: NodeJS.ProcessEnv): Settings {
  const given = Object.entries(variables).filter(([, value]) => value?.trim());
  const { data, error } = environment.safeParse(Object.fromEntries(given));
  if (error) {
    throw new Error(
      error.issues.map(({ path, message }) => `${String(path[0])} ${message}`).join('; '),
    );
  }
  return {
    port: data.PORT,
    metricsPort: data.METRICS_PORT,
    diskReserveBytes: data.DISK_RESERVE_MB,
    quotaBytes: {
      unattached: data.UNATTACHED_QUOTA_MB,
      media: data.MEDIA_QUOTA_MB,
      walks: data.WALK_QUOTA_MB,
    },
    host: data.HOST,
    dataDir: resolve(data.DATA_DIR),
    databaseUrl: data.DATABASE_URL,
    rateLimits: data.RATE_LIMITS,
    mapTileUrl: data.MAP_TILE_URL,
    operatorContact: data.OPERATOR_CONTACT,
    houseRules: data.HOUSE_RULES,
    emergencyPhone: data.EMERGENCY_PHONE,
    assistantModel: data.ASSISTANT_MODEL_URL
      ? {
          url: data.ASSISTANT_MODEL_URL,
          name: data.ASSISTANT_MODEL,
          timeoutSeconds: data.ASSISTANT_MODEL_TIMEOUT,
        }
      : undefined,
    appLinks: {
      appId: data.APP_ID,
      appleTeamId: data.APPLE_TEAM_ID,
      androidCertificates: data.ANDROID_CERT_SHA256,
    },
    trustedProxies: data.TRUSTED_PROXIES,
  };
}

import { join, resolve } from 'node:path';
import { z } from 'zod';
import { OperatorError } from './errors';

export const DATABASE_FILE = 'kindergarten.sqlite';

export type DataKind = 'demo' | 'live';
export type Settings = ReturnType<typeof readSettings>;

function isTimeZone(timeZone: string) {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone }));
  } catch {
    return false;
  }
}

const webAddress = z.url({ protocol: /^https?$/, error: 'an http:// or https:// address' });
const wholeNumber = (min: number, max: number) =>
  z.coerce
    .number(`a whole number from ${min} to ${max}`)
    .refine((value) => Number.isInteger(value) && value >= min && value <= max, {
      error: `a whole number from ${min} to ${max}`,
    });

const environment = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: wholeNumber(0, 65535).default(4000),
  DATA_DIR: z.string().optional(),
  DATABASE_URL: z
    .string()
    .regex(/^(:memory:$|postgres(ql)?:\/\/)/, '":memory:" or a postgres:// address')
    .optional(),
  TIME_ZONE: z.string().refine(isTimeZone, 'a zone such as Asia/Baku').default('Asia/Baku'),
  PUBLIC_URL: webAddress.optional(),
  TRUST_PROXY: z
    .string()
    .regex(/^(true|false|loopback|[\da-f.:/, ]+)$/i, 'true, a count of proxies or their addresses')
    .optional(),
  PUSH_RELAY_URL: webAddress.optional(),
  SENTRY_DSN: webAddress.optional(),
  BACKUPS_KEPT: wholeNumber(0, 365).default(7),
  DEMO_NOW: z
    .string()
    .refine(
      (value) => /(Z|[+-]\d\d:\d\d)$/.test(value) && !Number.isNaN(Date.parse(value)),
      'an instant such as 2025-03-10T09:00:00Z',
    )
    .optional(),
});

/** `true` trusts the one nearest proxy, so that a client cannot name its own address. */
function trustedProxies(value = 'false') {
  if (/^(true|false)$/i.test(value)) return Number(value.toLowerCase() === 'true');
  return /^\d+$/.test(value) ? Number(value) : value;
}

export function readSettings(kind: DataKind, env: NodeJS.ProcessEnv = process.env) {
  const given = Object.fromEntries(Object.entries(env).filter(([, value]) => value));
  const { data, error } = environment.safeParse(given);
  if (error) {
    const [issue] = error.issues;
    throw new OperatorError(`${issue?.path.join()} must be ${issue?.message}.`);
  }
  const dataDir = resolve(data.DATA_DIR ?? join('data', kind));
  return {
    kind,
    host: data.HOST,
    port: data.PORT,
    dataDir,
    mediaDir: join(dataDir, 'media'),
    databaseUrl: data.DATABASE_URL ?? join(dataDir, DATABASE_FILE),
    timeZone: data.TIME_ZONE,
    publicUrl: data.PUBLIC_URL?.replace(/\/$/, ''),
    trustProxy: trustedProxies(data.TRUST_PROXY),
    pushRelayUrl: data.PUSH_RELAY_URL,
    sentryDsn: data.SENTRY_DSN,
    backupsKept: data.BACKUPS_KEPT,
    demoNow: kind === 'demo' ? data.DEMO_NOW : undefined,
  };
}

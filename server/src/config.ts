import { isIP } from 'node:net';
import { resolve } from 'node:path';
import * as z from 'zod/mini';
import { refuseIfAny } from './refusal';

export interface Config {
  host: string;
  port: number;
  dataDir: string;
  /** PostgreSQL; without it the database is SQLite in `dataDir`. */
  databaseUrl?: string;
  /** No trailing slash. Unless PUBLIC_URL is set, it follows the port once the server listens. */
  publicUrl: string;
  publicUrlIsSet: boolean;
  smtpUrl?: string;
  mailFrom?: string;
  /** Addresses or ranges of the proxies whose X-Forwarded-For is believed. */
  trustedProxies: string[];
  webDir?: string;
  logLevel: string;
  appleAppId?: string;
  androidPackage?: string;
  androidFingerprints: string[];
}

const LOG_LEVELS = ['silent', 'error', 'warn', 'info'];
const NAMED_RANGES = ['loopback', 'linklocal', 'uniquelocal'];

const entriesOf = (list = ''): string[] => list.split(/[\s,]+/).filter(Boolean);
const setting = (isValid: (value: string) => boolean, what: string) =>
  z.optional(z.string().check(z.refine(isValid, `must be ${what}`)));
const matching = (pattern: RegExp, what: string) => setting(value => pattern.test(value), what);
const url = (pattern: RegExp, what: string) =>
  setting(value => pattern.test(value) && URL.canParse(value), what);

function isAddressRange(entry: string): boolean {
  const [address = '', bits = '1'] = entry.split('/');
  const widest = isIP(address) === 4 ? 32 : 128;
  return NAMED_RANGES.includes(entry) || (isIP(address) > 0 && +bits >= 1 && +bits <= widest);
}

// The messages never repeat a value, because some of the addresses hold a password.
const Environment = z.object({
  HOST: matching(/^[\w.:-]+$/, 'a host name or IP address, such as 127.0.0.1 or 0.0.0.0'),
  PORT: setting(value => /^\d+$/.test(value) && +value < 65_536, 'a number from 0 to 65535'),
  DATA_DIR: z.optional(z.string()),
  DATABASE_URL: matching(/^postgres(ql)?:\/\//, 'like postgres://user:password@host/database'),
  PUBLIC_URL: url(/^https?:\/\/[^/?#@]+\/?$/, 'like https://festival.example.org, with no path'),
  SMTP_URL: url(/^smtps?:\/\/./, 'like smtps://user:password@mail.example.org'),
  MAIL_FROM: matching(/^.+@.+$/, 'like "Festival <office@example.org>"'),
  TRUST_PROXY: setting(
    value => entriesOf(value).every(isAddressRange),
    "the proxy's addresses, such as loopback or 10.0.0.0/8",
  ),
  WEB_DIR: z.optional(z.string()),
  LOG_LEVEL: setting(value => LOG_LEVELS.includes(value), `one of ${LOG_LEVELS.join(', ')}`),
  APPLE_APP_ID: matching(/^[A-Z0-9]{10}\.[\w.-]+$/, 'like ABCDE12345.org.example.festival'),
  ANDROID_PACKAGE: matching(/^\w+(\.\w+)+$/, 'like org.example.festival'),
  ANDROID_CERT_SHA256: setting(
    value => entriesOf(value).every(entry => /^([0-9A-F]{2}:){31}[0-9A-F]{2}$/i.test(entry)),
    'SHA-256 fingerprints such as 14:6D:E9:…, separated by commas',
  ),
});

export function localUrl(host: string, port: number): string {
  const reachable = ['0.0.0.0', '::'].includes(host) ? 'localhost' : host;
  return `http://${isIP(reachable) === 6 ? `[${reachable}]` : reachable}:${port}`;
}

export function readConfig(environment: Record<string, string | undefined>): Config {
  const given = Object.fromEntries(
    Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]),
  );
  const { data: env = {}, error } = Environment.safeParse(given);
  const problems = (error?.issues ?? []).map(issue => `${issue.path.join()} ${issue.message}`);
  if (!given.ANDROID_PACKAGE !== !given.ANDROID_CERT_SHA256) {
    problems.push('ANDROID_PACKAGE and ANDROID_CERT_SHA256 must be set together');
  }
  refuseIfAny(problems);

  const host = env.HOST ?? '127.0.0.1';
  const port = Number(env.PORT ?? 3000);
  return {
    host,
    port,
    dataDir: resolve(env.DATA_DIR ?? 'data'),
    databaseUrl: env.DATABASE_URL,
    publicUrl: env.PUBLIC_URL ? new URL(env.PUBLIC_URL).origin : localUrl(host, port),
    publicUrlIsSet: env.PUBLIC_URL !== undefined,
    smtpUrl: env.SMTP_URL,
    mailFrom: env.MAIL_FROM,
    trustedProxies: entriesOf(env.TRUST_PROXY),
    webDir: env.WEB_DIR && resolve(env.WEB_DIR),
    logLevel: env.LOG_LEVEL ?? 'info',
    appleAppId: env.APPLE_APP_ID,
    androidPackage: env.ANDROID_PACKAGE,
    androidFingerprints: entriesOf(env.ANDROID_CERT_SHA256?.toUpperCase()),
  };
}

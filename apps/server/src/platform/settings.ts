import { isIP } from 'node:net';
import { resolve } from 'node:path';
import * as z from 'zod';
import { imapSettings } from './imap-settings.ts';

export type Mode = 'real' | 'demo';

const isAddressOrRange = (text: string) => isIP(text.replace(/\/\d{1,3}$/, '')) > 0 || text === 'loopback';

const environment = z.object({
  PORT: z.coerce.number('must be a number').int().min(0).max(65_535).default(4000),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().optional(),
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'must start with postgres://' }).optional(),
  PUBLIC_URL: z.url({ protocol: /^https?$/, error: 'must start with http:// or https://' }).optional(),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must start with smtp:// or smtps://' }).optional(),
  MAIL_FROM: z.email('must be an email address').optional(),
  IMAP_URL: z.url({ protocol: /^imaps?$/, error: 'must start with imap:// or imaps://' }).optional(),
  IMAP_ADDRESS: z.string().optional(),
  S3_URL: z.url({ protocol: /^https?$/, error: "must be the bucket's http:// or https:// address" }).optional(),
  S3_ACCESS_KEY: z.string().default(''),
  S3_SECRET_KEY: z.string().default(''),
  S3_REGION: z.string().default('us-east-1'),
  SECRET_KEY: z
    .string()
    .regex(/^[A-Za-z0-9+/]{86}==$/, 'must be 64 bytes in base64')
    .optional(),
  TRUST_PROXY: z
    .string()
    .transform((list) => list.split(',').map((proxy) => proxy.trim()))
    .refine((proxies) => proxies.every(isAddressOrRange), 'must list addresses, ranges such as 10.0.0.0/8, or loopback')
    .optional(),
  REQUESTS_A_MINUTE: z.coerce.number('must be a number').int().min(1).default(6000),
  OPEN_SIGN_UP: z.stringbool('must be true or false').default(false),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('warn'),
});

export type Settings = ReturnType<typeof readSettings>;

export function readSettings(mode: Mode, variables: NodeJS.ProcessEnv) {
  const parsed = environment.safeParse(Object.fromEntries(Object.entries(variables).filter(([, value]) => value)));
  if (!parsed.success) {
    throw new Error(parsed.error.issues.map(({ path, message }) => `Setting ${path.join()}: ${message}`).join('\n'));
  }
  const { PORT, HOST, DATA_DIR, DATABASE_URL, PUBLIC_URL, SMTP_URL, MAIL_FROM, OPEN_SIGN_UP, LOG_LEVEL } = parsed.data;
  const { S3_URL, S3_ACCESS_KEY, S3_SECRET_KEY, S3_REGION, SECRET_KEY, TRUST_PROXY, REQUESTS_A_MINUTE } = parsed.data;
  if (![S3_ACCESS_KEY, S3_SECRET_KEY].every((part) => Boolean(part) === Boolean(S3_URL)))
    throw new Error('Settings S3_URL, S3_ACCESS_KEY and S3_SECRET_KEY: set all three or none');
  const isDemo = mode === 'demo';
  const publicUrl = (PUBLIC_URL ?? `http://${HOST === '0.0.0.0' ? '127.0.0.1' : HOST}:${PORT}`).replace(/\/+$/, '');
  return {
    isDemo,
    port: PORT,
    host: HOST,
    dataDir: resolve(DATA_DIR ?? (isDemo ? 'demo-data' : 'data')),
    databaseUrl: DATABASE_URL,
    publicUrl,
    smtpUrl: SMTP_URL,
    mailFrom: MAIL_FROM ?? `payables@${PUBLIC_URL ? new URL(PUBLIC_URL).hostname : 'localhost.localdomain'}`,
    imap: parsed.data.IMAP_URL ? imapSettings(parsed.data.IMAP_URL, parsed.data.IMAP_ADDRESS) : undefined,
    s3: S3_URL
      ? {
          url: S3_URL.replace(/\/+$/, ''),
          accessKeyId: S3_ACCESS_KEY,
          secretAccessKey: S3_SECRET_KEY,
          region: S3_REGION,
        }
      : undefined,
    secretKey: SECRET_KEY ? Buffer.from(SECRET_KEY, 'base64') : undefined,
    trustProxy: TRUST_PROXY,
    requestsAMinute: REQUESTS_A_MINUTE,
    signUpOpen: isDemo || OPEN_SIGN_UP,
    logLevel: LOG_LEVEL,
  };
}

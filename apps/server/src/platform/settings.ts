import { resolve } from 'node:path';
import * as z from 'zod';
import { imapSettings } from './imap-settings.ts';

export type Mode = 'real' | 'demo';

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
    signUpOpen: isDemo || OPEN_SIGN_UP,
    logLevel: LOG_LEVEL,
  };
}

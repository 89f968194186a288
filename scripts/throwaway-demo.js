// Serves the built demo from a temporary folder, which goes when the server stops. The browser tests start it.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const folder = mkdtempSync(join(tmpdir(), 'payables-e2e-'));
process.on('exit', () => rmSync(folder, { recursive: true, force: true }));

process.env.DATA_DIR = join(folder, 'data');
for (const setting of ['DATABASE_URL', 'PUBLIC_URL', 'SMTP_URL', 'HOST']) delete process.env[setting];
await import('../dist/payables.js');

import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { foundSmallCompany } from '../apps/server/test/small-company.ts';
import { enterPin, expect, Colleague, PIN, press, see, signIn, startServer, test } from './support/index.ts';

test('after a restore, a payer reviews the payments in flight and resumes sending', async ({ page }) => {
  const folder = mkdtempSync(join(tmpdir(), 'payables-e2e-'));
  const [before, after] = [{ DATA_DIR: join(folder, 'before') }, { DATA_DIR: join(folder, 'after') }];
  const run = (task: string, env) =>
    execFileSync(process.execPath, ['dist/payables.js', task, join(folder, 'backup.tar.gz')], { env });
  const lost = await startServer('start', before);
  const { firm } = await foundSmallCompany(lost.url);
  run('backup', before);
  await lost.stop();
  run('restore', after);

  const { url, stop } = await startServer('start', after);
  try {
    await signIn(page, { email: firm.payer.email, url });
    await see(page, 'Sending is paused');
    await press(page, 'Review payments');
    await expect(page.getByText('Not sent', { exact: true })).toHaveCount(2);
    await press(page, 'Resume sending');
    await enterPin(page);
    await see(page, 'Sending is on');
    const file = await new Colleague(url, { accessToken: firm.payer.accessToken }).post('/bank-files', {
      sourceAccountId: firm.account.id,
      pin: PIN,
    });
    expect(file.total).toBe(75.25);
  } finally {
    await stop();
    rmSync(folder, { recursive: true });
  }
});

import { deleteRows, readRows, writeRow } from '@/platform/rows';

const VERSION_KEY = 'payables.version';

/**
 * Each step brings the stored rows up one version, and must bear being run twice, since the app can be killed between
 * a step and the note of it. A released step is never edited. When an answer of the API changes shape, add a step that
 * deletes the `payables/cache/` rows; the outbox and forms are a person's work, and must be carried over.
 */
const STEPS: (() => Promise<void>)[] = [
  async function shelveLooseKeys() {
    const [server, account] = await readRows(['payables.server', 'payables.account']);
    if (server) await writeRow('payables/server/device/address', JSON.stringify(server));
    if (account) await writeRow('payables/account/device/last', account);
    await deleteRows(['payables.server', 'payables.account']);
  },
];

export async function migrate(): Promise<void> {
  const [stored] = await readRows([VERSION_KEY]);
  for (const [version, step] of STEPS.entries()) {
    if (version < Number(stored)) continue;
    await step();
    await writeRow(VERSION_KEY, String(version + 1));
  }
}

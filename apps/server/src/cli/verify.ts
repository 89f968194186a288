import { verifyInstallation } from '#features/integrity';
import { type Command, withInstallation } from './command.ts';

const MOST_SHOWN = 100;

export const verify: Command = {
  takes: [],
  summary: "Check the audit log's chain and that the money adds up",
  async run() {
    const verdicts = await withInstallation(verifyInstallation);
    for (const { company, faults } of verdicts) {
      const { name, auditLength, auditHead } = company;
      if (faults.length === 0) console.log(`${name}: sound, with ${auditLength} audit entries ending in ${auditHead}`);
      else console.log([`${name}: NOT SOUND`, ...faults.slice(0, MOST_SHOWN)].join('\n  '));
    }
    const count = verdicts.reduce((sum, { faults }) => sum + faults.length, 0);
    if (count > 0) throw new Error(`Found ${count} ${count === 1 ? 'fault' : 'faults'}. Nothing was changed.`);
  },
};

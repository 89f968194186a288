import { inSnapshot } from '#platform/database/engines';
import { readScope } from '#platform/scope';
import type { Services } from '#platform/services';
import { approvalFaults } from './approval-faults.ts';
import { auditFaults } from './audit-faults.ts';
import { moneyFaults } from './money-faults.ts';

const CHECKS = { 'audit log': auditFaults, money: moneyFaults, approvals: approvalFaults };

/** Checks every company as it stands at one instant, so a server may go on writing. */
export const verifyInstallation = (services: Services) =>
  inSnapshot(services.db, async (db) => {
    const verdicts = [];
    for (const { id } of await db.selectFrom('companies').select('id').orderBy('id').execute()) {
      const scope = await readScope({ ...services, db }, id, null);
      const faults: string[] = [];
      for (const [subject, check] of Object.entries(CHECKS)) {
        try {
          for await (const fault of check(scope)) faults.push(fault);
        } catch (error) {
          // A damaged value must not hide what the other checks would find.
          if (!(error instanceof SyntaxError || error instanceof RangeError || error instanceof TypeError)) throw error;
          faults.push(`The check of ${subject} met a value that cannot be read: ${error.message}`);
        }
      }
      verdicts.push({ company: scope.company, faults });
    }
    return verdicts;
  });

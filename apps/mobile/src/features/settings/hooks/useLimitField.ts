import { can, type Role } from '@payables/domain';
import { useMe } from '@/data';
import { describeLimit } from '../people';

/** The wording of the personal limit field, or null for a role that cannot approve. */
export function useLimitField(role: Role) {
  const { company } = useMe();
  if (!can(role, 'review')) return null;
  const byRole = describeLimit(company.approvalLimits[role], company.baseCurrency);
  return {
    label: `Personal limit (${company.baseCurrency})`,
    hint: `Leave blank to follow the role: ${byRole}.`,
  };
}

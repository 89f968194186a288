import type { MinorUnits, Rail } from '@payables/domain';
import { railReaches } from '#features/source-accounts';
import type { PaymentRow, StoredBank } from '#platform/database/tables/index';
import type { CompanyScope } from '#platform/scope';

/** Whoever moves a transfer's money. What became of it comes back later, through `hearAnswer`. */
export interface Provider {
  /** The most that one transfer can carry, in minor units. */
  limit: MinorUnits | null;
  reaches(scope: CompanyScope, bank: StoredBank): boolean;
  /** Offers it a transfer on its pay date. Answers the provider's reference, or null where a payer must carry it there. */
  submit(payment: PaymentRow): string | null;
}

/** The transfer gets its reference when a payer exports it, and its answer when they import a report. */
const bankFiles = (rail: Rail, limit: number): Provider => ({
  limit: limit as MinorUnits,
  reaches: (scope, bank) => railReaches(scope, rail, bank),
  submit: () => null,
});

/** Takes everything. Only the demo has such accounts, and only the demo answers for them. */
const standIn: Provider = { limit: null, reaches: () => true, submit: ({ id }) => id };

/** An account for cheques has none. */
export const PROVIDERS: Record<Rail, Provider | null> = {
  nacha: bankFiles('nacha', 9_999_999_999),
  pain001: bankFiles('pain001', 99_999_999_999),
  stand_in: standIn,
  manual: null,
};

import type { Migration } from 'kysely';
import type { Sign } from '../../audit-chain.ts';
import { firstTables } from './001-first-tables.ts';
import { paymentTables } from './002-payments.ts';
import { ticketTables } from './003-tickets.ts';
import { portalTables } from './004-portal.ts';
import { cardTables } from './005-cards.ts';
import { mailTables } from './006-mail.ts';
import { readingTables } from './007-reading.ts';
import { intakeTables } from './008-intake.ts';
import { paymentFollowUp } from './009-payment-follow-up.ts';
import { orderingInDepth } from './010-ordering.ts';
import { forecastTables } from './011-forecast.ts';
import { operationTables } from './012-operations.ts';
import { ledgerTables } from './013-ledger.ts';
import { AUDIT_CHAIN, auditChain } from './014-audit-chain.ts';
import { receiptCurrency } from './015-receipt-currency.ts';
import { alertMail } from './016-alert-mail.ts';
import { sweepClaims } from './017-sweep-claims.ts';
import { speedIndexes } from './018-speed.ts';
import { mainAccount } from './019-main-account.ts';
import { voidInvoices } from './020-void-invoices.ts';
import { type Engine, script } from './script.ts';

/** A released migration is never edited. Add the next one. */
export const migrationsFor = (engine: Engine, sign: Sign | null = null): Record<string, Migration> => ({
  '001-first-tables': script(engine, firstTables(engine)),
  '002-payments': script(engine, paymentTables),
  '003-tickets': script(engine, ticketTables),
  '004-portal': script(engine, portalTables),
  '005-cards': script(engine, cardTables),
  '006-mail': script(engine, mailTables),
  '007-reading': script(engine, readingTables),
  '008-intake': script(engine, intakeTables),
  '009-payment-follow-up': script(engine, paymentFollowUp),
  '010-ordering': script(engine, orderingInDepth),
  '011-forecast': script(engine, forecastTables),
  '012-operations': script(engine, operationTables),
  '013-ledger': script(engine, ledgerTables),
  [AUDIT_CHAIN]: auditChain(engine, sign),
  '015-receipt-currency': script(engine, receiptCurrency),
  '016-alert-mail': script(engine, alertMail),
  '017-sweep-claims': script(engine, sweepClaims),
  '018-speed': script(engine, speedIndexes(engine)),
  '019-main-account': script(engine, mainAccount),
  '020-void-invoices': script(engine, voidInvoices),
});

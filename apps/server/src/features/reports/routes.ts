import {
  agingSchema,
  asOfQuery,
  entriesQuery,
  entriesSchema,
  type ExportFilter,
  type ExportName,
  exportQuery,
  openItemsQuery,
  openItemsSchema,
  pageQuery,
  periodQuery,
  rollForwardSchema,
  spendSchema,
  unbilledSchema,
} from '@payables/domain';
import { download, query } from '#platform/http/route';
import type { Scope } from '#platform/scope';
import { owedOn, pageOfOpenItems, readAging } from './aging.ts';
import { type Rows, toCsv } from './csv.ts';
import { periodOf } from './figures.ts';
import { pageOfEntries, readRollForward, readSpend, sumOfEntries } from './movements.ts';
import { invoiceLinesSheet, paymentsSheet } from './record-sheets.ts';
import {
  agingSheet,
  entriesSheet,
  openItemsSheet,
  rollForwardSheet,
  spendSheet,
  unbilledSheet,
} from './report-sheets.ts';
import { pageOfUnbilled, unbilledOn } from './unbilled.ts';

const SHEETS: Record<ExportName, (scope: Scope, filter: ExportFilter) => Rows> = {
  aging: agingSheet,
  'open-items': openItemsSheet,
  unbilled: unbilledSheet,
  'roll-forward': rollForwardSheet,
  entries: entriesSheet,
  spend: spendSheet,
  'invoice-lines': invoiceLinesSheet,
  payments: paymentsSheet,
};

export const reportRoutes = [
  query({
    path: '/reports/aging',
    summary: 'Read aged payables by vendor, as of any date',
    access: 'books',
    query: asOfQuery,
    response: agingSchema,
    run: (scope, { query }) => readAging(scope, query.asOf),
  }),
  query({
    path: '/reports/open-items',
    summary: 'List the invoices and credit notes that had a balance on a date',
    access: 'books',
    query: openItemsQuery.extend(pageQuery.shape),
    response: openItemsSchema,
    run: async (scope, { query }) => ({
      ...(await pageOfOpenItems(scope, query)),
      currency: scope.company.baseCurrency,
      total: await owedOn(scope, query),
    }),
  }),
  query({
    path: '/reports/unbilled',
    summary: 'List what had been received but not invoiced on a date',
    access: 'books',
    query: asOfQuery.extend(pageQuery.shape),
    response: unbilledSchema,
    run: async (scope, { query }) => ({
      ...(await pageOfUnbilled(scope, query)),
      currency: scope.company.baseCurrency,
      total: await unbilledOn(scope, query.asOf),
    }),
  }),
  query({
    path: '/reports/roll-forward',
    summary: 'Read how what is owed, in all or to one vendor, moved over a period',
    access: 'books',
    query: periodQuery,
    response: rollForwardSchema,
    run: (scope, { query }) => readRollForward(scope, query),
  }),
  query({
    path: '/reports/entries',
    summary: "List a period's invoices, credits, discounts and payments; for one vendor, this is their statement",
    access: 'books',
    query: entriesQuery.extend(pageQuery.shape),
    response: entriesSchema,
    run: async (scope, { query }) => ({
      ...(await pageOfEntries(scope, query)),
      currency: scope.company.baseCurrency,
      total: await sumOfEntries(scope, query),
    }),
  }),
  query({
    path: '/reports/spend',
    summary: 'Read spend by vendor and month',
    access: 'books',
    query: periodQuery,
    response: spendSchema,
    run: (scope, { query }) => readSpend(scope, query),
  }),
  ...Object.entries(SHEETS).map(([name, sheet]) =>
    download({
      path: `/exports/${name}`,
      summary: `Download ${name} as CSV`,
      access: 'books',
      query: exportQuery,
      async run(scope, { query }) {
        // A bad period must be refused before the file starts.
        periodOf(scope, query);
        return { bytes: toCsv(sheet(scope, query), query.decimal), mediaType: 'text/csv; charset=utf-8' };
      },
    }),
  ),
];

import {
  cashEntryPage,
  cashEntryQuery,
  forecastQuery,
  forecastSchema,
  inflowBody,
  inflowSchema,
  minimumBody,
  pageOf,
  pageQuery,
  planningSchema,
  suggestionSchema,
} from '@payables/domain';
import { command, nothing, query } from '#platform/http/route';
import { listLapsingDiscounts } from './discounts.ts';
import { listInflows, removeInflow, saveInflow } from './inflows.ts';
import { listEntries } from './list-entries.ts';
import { setMinimum } from './minimums.ts';
import { readPlanning, readSuggestion } from './planning.ts';
import { readForecast } from './read-forecast.ts';

const view = { access: 'treasury', query: forecastQuery } as const;
const inflow = { access: 'treasury', body: inflowBody, response: inflowSchema } as const;

export const forecastRoutes = [
  query({
    ...view,
    path: '/forecast',
    summary: 'Read 13 weeks of outflow and the projected balance',
    response: forecastSchema,
    run: (scope, { query }) => readForecast(scope, query),
  }),
  query({
    path: '/forecast/entries',
    summary: 'List what a figure of the forecast sums',
    access: 'treasury',
    query: cashEntryQuery,
    response: cashEntryPage,
    run: (scope, { query }) => listEntries(scope, query),
  }),
  query({
    ...view,
    path: '/forecast/plan',
    summary: 'Read the invoices that a plan can move',
    response: planningSchema,
    run: (scope, { query }) => readPlanning(scope, query),
  }),
  query({
    ...view,
    path: '/forecast/plan/suggestion',
    summary: 'Suggest pay dates that take discounts and keep above the minimum',
    response: suggestionSchema,
    run: (scope, { query }) => readSuggestion(scope, query),
  }),
  command({
    method: 'PUT',
    path: '/forecast/minimum',
    summary: 'Set or remove the minimum balance of one account, or of all',
    access: 'treasury',
    body: minimumBody,
    response: minimumBody,
    run: (tx, { body }) => setMinimum(tx, body).then(() => body),
  }),
  query({
    path: '/discounts',
    summary: 'List the early-payment discounts that lapse within 7 days',
    access: 'books',
    query: pageQuery,
    response: cashEntryPage,
    run: (scope, { query }) => listLapsingDiscounts(scope, query),
  }),
  query({
    path: '/inflows',
    summary: 'List the money that is expected in',
    access: 'treasury',
    query: pageQuery,
    response: pageOf(inflowSchema),
    run: (scope, { query }) => listInflows(scope, query),
  }),
  command({
    ...inflow,
    path: '/inflows',
    summary: 'Expect money in, once or repeating',
    creates: true,
    run: (tx, { body }) => saveInflow(tx, body),
  }),
  command({
    ...inflow,
    method: 'PUT',
    path: '/inflows/:id',
    summary: 'Change an expected inflow',
    run: (tx, { params, body }) => saveInflow(tx, body, params.id),
  }),
  command({
    method: 'DELETE',
    path: '/inflows/:id',
    summary: 'Stop expecting an inflow',
    access: 'treasury',
    response: nothing,
    run: (tx, { params }) => removeInflow(tx, params.id),
  }),
];

// Joins RTK Query to the answers on the device: it keeps each one that arrives, and lends it back when it is needed.
import { isFulfilled, isPending, isRejectedWithValue, type Middleware } from '@reduxjs/toolkit';
import { answersRestored, type api } from '../api';
import type { ApiFailure } from '../failure';
import { dropAnswers, keepAnswer, keptAnswers, type Answer } from './answers';
import { recordFromLists, searchInLists } from './fromLists';

type ApiState = ReturnType<typeof api.reducer>;
type QueryCall = { type?: string; queryCacheKey: string; endpointName: string; originalArgs: unknown };

/** Shown while the server is asked. Any other answer may start a form, and is lent only once the server has failed. */
const SHOWN_AT_ONCE = new Set([
  ...['dashboard', 'forecast', 'expectedDeliveries', 'waiting', 'alerts', 'toReview'],
  ...['itemActivity', 'goodsReceipts', 'vendors'],
  ...['invoice', 'order', 'expense', 'receipt', 'payment', 'ticket'].flatMap((record) => [record, `${record}s`]),
]);

/** Money is never moved on old figures, and the account has a shelf of its own. */
const NEVER_KEPT = new Set(['payables', 'bankFilePreview', 'pinState', 'account']);

/** Stands in an entry for the id of the request that it did not come from. */
export const LENT = 'lent';

const entryOf = ({ endpoint, args, data, at }: Answer) => ({
  status: 'fulfilled',
  endpointName: endpoint,
  originalArgs: args,
  requestId: LENT,
  data,
  startedTimeStamp: at,
  fulfilledTimeStamp: at,
});

const newerOf = (one?: Answer, other?: Answer) => (one && (!other || one.at >= other.at) ? one : other);

/** Fills the store before the first screen is drawn. */
export const restoreAnswers = () =>
  answersRestored(
    Object.fromEntries(
      [...keptAnswers()]
        .filter(([, { endpoint }]) => SHOWN_AT_ONCE.has(endpoint))
        .map(([key, answer]) => [key, entryOf(answer)]),
    ),
  );

export const cacheMiddleware: Middleware<object, { api: ApiState }> = (store) => (next) => (action) => {
  const call = (action as { meta?: { arg?: QueryCall } }).meta?.arg;
  if (call?.type !== 'query' || NEVER_KEPT.has(call.endpointName)) return next(action);
  const { queryCacheKey: key, endpointName: endpoint, originalArgs: args } = call;
  const entry = () => store.getState().api.queries[key];
  const kept = keptAnswers().get(key);

  // RTK Query forgets an answer soon after its screen closes, and does not know that a list's row is a record.
  if (isPending(action) && SHOWN_AT_ONCE.has(endpoint) && entry()?.data === undefined) {
    const known = newerOf(kept, recordFromLists(endpoint, args));
    if (known) store.dispatch(answersRestored({ [key]: entryOf(known) }));
  }

  const result = next(action);
  const { data, fulfilledTimeStamp: at = 0, status } = entry() ?? {};

  if (isFulfilled(action) && data !== undefined) {
    // Only the company's records carry tags. Searches would crowd out the lists that they search.
    const isRecord = !!store.getState().api.provided.keys[key as keyof ApiState['provided']['keys']]?.length;
    if (isRecord && !(args as { q?: string } | undefined)?.q) keepAnswer(key, { endpoint, args, data, at });
  } else if (isRejectedWithValue(action) && status === 'rejected') {
    const failure = (action.payload as ApiFailure).status;
    if (failure === 403 || failure === 404) dropAnswers(key);
    else if (data === undefined && (failure === 0 || failure >= 500)) {
      const lent = newerOf(kept, recordFromLists(endpoint, args)) ?? searchInLists(endpoint, args);
      if (lent) store.dispatch(answersRestored({ [key]: { ...entryOf(lent), startedTimeStamp: Date.now() } }));
    }
  }
  return result;
};

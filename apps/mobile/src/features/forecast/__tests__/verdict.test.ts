import type { Forecast } from '@payables/domain';
import { cashNewsOf } from '../verdict';

const outlook = { currency: 'USD', minimum: null, firstUnder: null, lowest: { day: '2027-03-20', amount: 40 } };
const newsOf = (fields: object) =>
  cashNewsOf({
    ...outlook,
    today: '2027-03-10',
    balanceDate: '2027-03-03',
    accounts: [],
    ...fields,
  } as unknown as Forecast);

test('cash is called enough only on a balance of the last seven days', () => {
  expect(newsOf({})).toMatchObject({ tone: 'good', note: 'Lowest $40.00 on Mar 20' });
  expect(newsOf({ balanceDate: '2027-03-02' })).toMatchObject({ tone: 'waiting', note: 'It is 8 days old' });
  expect(newsOf({ balanceDate: null })).toBeUndefined();
});

test('one account that runs out sooner comes before the total', () => {
  const accounts = [{ ...outlook, id: 'e', name: 'Euros', firstUnder: '2027-03-12' }];
  expect(newsOf({ minimum: 50, firstUnder: '2027-03-15' })?.title).toBe('Cash runs low on Mar 15');
  expect(newsOf({ firstUnder: '2027-03-15', accounts })).toMatchObject({
    accountId: 'e',
    title: 'Euros runs out on Mar 12',
  });
});

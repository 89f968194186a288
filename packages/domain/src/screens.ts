// Where each kind of record opens. The app goes there by itself, and a letter links to the same path.
import type { Notification } from './activity.ts';

const SCREENS: Record<string, string | undefined> = {
  invoice: '/invoice/:id',
  purchase_order: '/order/:id',
  expense: '/expense/:id',
  receipt: '/receipt/:id',
  payment: '/payment/:id',
  ticket: '/ticket/:id',
  vendor: '/vendor/edit?id=:id',
  staff_bank: '/staff-bank?id=:id',
  intake: '/to-review',
  user: '/settings/people',
  payments: '/payments?attention=:id',
  restore: '/restore-review',
  bank_file: '/bank-files',
  source_account: '/source-accounts',
  forecast: '/forecast?accountId=:id',
  inflow: '/forecast/inflow?id=:id',
};

export const ALERTS_SCREEN = '/alerts';

export const recordScreen = (refType: string, id: string) => SCREENS[refType]?.replace(':id', encodeURIComponent(id));

export const alertScreen = ({ kind, refType, refId }: Pick<Notification, 'kind' | 'refType' | 'refId'>) =>
  kind === 'receipt.requested' ? `/order/receive?id=${refId}` : (recordScreen(refType, refId) ?? ALERTS_SCREEN);

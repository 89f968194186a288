// How to reach each screen.
import { readdirSync } from 'node:fs';

/** Every route file of the app, so that a new screen is looked at without being listed. */
const routes = readdirSync('apps/mobile/app', { recursive: true })
  .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
  .map((file) => `/${file.replace(/\(tabs\)\/|\/?index\.tsx|\.tsx/g, '')}`)
  .sort();

export const SIGNED_OUT = ['/sign-in', '/sign-up', '/reset-password?token=none'];

const NEEDS_A_RECORD = /\[id\]|order\/receive|settings\/person/;

export const withoutRecords = routes.filter(
  (route) => !NEEDS_A_RECORD.test(route) && !/sign-|reset-password|company-setup/.test(route),
);

/** An address, and the button to press there to open a sheet. */
export type Stop = string | [address: string, button: string | RegExp];

export function withRecords(records): Stop[] {
  const { firm, vendor, order, invoice, draft, payment, expense } = records;
  return [
    ...routes
      .filter((route) => route.endsWith('[id]'))
      .map((route) => route.replace('[id]', records[route.split('/')[1]].id)),
    `/order/receive?id=${order.id}`,
    `/order/edit?id=${order.id}`,
    `/invoice/edit?id=${draft.id}`,
    `/expense/edit?id=${expense.id}`,
    `/vendor/edit?id=${vendor.id}`,
    `/report/statement?vendorId=${vendor.id}`,
    `/settings/person?id=${firm.clerk.id}`,
    [`/invoice/${invoice.id}`, 'Override'],
    [`/invoice/${draft.id}`, 'Delete draft'],
    [`/payment/${payment.id}`, /^Mark as paid/],
    ['/order/edit', /^Vendor/],
  ];
}

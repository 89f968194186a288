// The work that no request asks for.
import { chaseApprovals } from '#features/approvals';
import { fetchMail, readNextArrival } from '#features/intake';
import { watchMinimums } from '#features/forecast';
import { bringForward } from '#features/ledger';
import { mailAlerts } from '#features/notifications';
import { chasePayments, encloseRemittance, sendDuePayments } from '#features/payments';
import { linkedPdf, remindBuyers } from '#features/purchase-orders';
import { type Enclosures, sendWaitingMail } from '#platform/mail/send';
import { repeat } from '#platform/repeat';
import type { Services } from '#platform/services';
import { type Sweep, SWEEP_EVERY_MS, sweepAll } from '#platform/sweeps';

const MAIL_EVERY_MS = 1000;
const MAIL_ALERTS_EVERY_MS = 10_000;
const READ_EVERY_MS = 500;
const FETCH_MAIL_EVERY_MS = 30_000;

export const sweeps: Sweep[] = [
  bringForward,
  chaseApprovals,
  sendDuePayments,
  chasePayments,
  remindBuyers,
  watchMinimums,
];

export const enclosures: Enclosures = { purchaseOrder: linkedPdf, remittance: encloseRemittance };

/** The function returned stops it all, once the work in hand is done. */
export function startBackgroundWork(services: Services, report: (error: unknown) => void) {
  const stops = [
    repeat(SWEEP_EVERY_MS, () => sweepAll(services, sweeps, report), report),
    repeat(MAIL_EVERY_MS, () => sendWaitingMail(services, enclosures, report), report),
    repeat(MAIL_ALERTS_EVERY_MS, () => mailAlerts(services), report),
    repeat(READ_EVERY_MS, () => readNextArrival(services), report),
    repeat(FETCH_MAIL_EVERY_MS, () => fetchMail(services, report), report),
  ];
  return () => Promise.all(stops.map((stop) => stop()));
}

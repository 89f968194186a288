export { chasePayments } from './chase-payments.ts';
export { dropLapsedDiscounts } from './lapsed-discounts.ts';
export { sumPayments } from './filter-payments.ts';
export { presentPayment, presentPayments, scheduledTotals } from './queries.ts';
export { hasEvent, hearAnswer, loadPayment, recordEvent } from './record-event.ts';
export { encloseRemittance } from './remittance-advice.ts';
export { paymentRoutes } from './routes.ts';
export { holdOn, isUnsent, sendDuePayments } from './send-payment.ts';
export { allocationsOf, loadPayee } from './sources.ts';

export { bringForward } from './bring-forward.ts';
export { postAccrual } from './post-accrual.ts';
export { netBalance, postInvoice } from './post-invoice.ts';
export { creditsOn, paymentShares } from './settlements.ts';
export { STILL_STANDING } from './standing.ts';

export { canBeBilled, matchAgainst, matchColumns, MAY_BE_UNBILLED } from './order-position.ts';
export { rematchOrder, rematchUnpaid } from './rematch-order.ts';

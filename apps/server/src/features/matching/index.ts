export { canBeBilled, matchAgainst, matchColumns } from './order-position.ts';
export { rematchOrder, rematchUnpaid } from './rematch-order.ts';

// What orders, invoices and expenses have in common while they are written.
import type { Dice } from '../dice.ts';
import type { TradedCurrency, Item, Line, Staffer } from '../model.ts';

/** Half units at even prices, so that the books need no rounding of their own. */
export const newLine = (dice: Dice): Line => ({
  qty: dice.between(1, 24) / 2,
  price: 2 * dice.between(50, dice.chance(0.15) ? 60_000 : 6000),
});

export const newRate = (dice: Dice, currency: TradedCurrency) =>
  currency === 'USD' ? 10_000 : dice.between(10_500, 12_500);

export const asSent = (lines: Line[], desc = 'Oak boards') =>
  lines.map(({ qty, price, poLineId }) => ({ desc, qty, unitPrice: price / 100, poLineId }));

export const newDraft = (owner: Staffer, collection: string, { id, version }: { id: string; version: number }) => ({
  id,
  version,
  owner,
  path: `${collection}/${id}`,
  stage: 'draft' as const,
  authors: new Set([owner]),
  approvers: new Set<Staffer>(),
});

/** One change a turn to what an order has received or been billed, so that its state is either "before" or "after". */
export const goodsOf = (item: Item) =>
  item.kind === 'purchase_order' ? item : item.kind === 'invoice' ? item.order : undefined;

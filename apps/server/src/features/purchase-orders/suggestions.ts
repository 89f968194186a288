import { foldText, type OrderSuggestions } from '@payables/domain';
import { fromJson } from '#platform/database/json';
import type { Scope } from '#platform/scope';

const ORDERS_READ = 30;
const MOST_LINES = 50;

/** What was last bought from a vendor, each thing once at its latest price, and where goods were last sent. */
export async function suggestFor({ db }: Scope, vendorId?: string): Promise<OrderSuggestions> {
  const latest = db.selectFrom('purchaseOrders').orderBy('id', 'desc').limit(ORDERS_READ);
  const addresses = await latest.select('deliveryAddress').execute();
  const orders = vendorId
    ? await latest
        .select(['approvedLines', 'status', 'currency', 'createdAt'])
        .where('vendorId', '=', vendorId)
        .execute()
    : [];
  const lines = new Map<string, OrderSuggestions['lines'][number]>();
  for (const { approvedLines, status, currency, createdAt } of orders) {
    for (const line of approvedLines && status !== 'cancelled' ? fromJson(approvedLines) : []) {
      const key = `${currency} ${foldText(line.desc)}`;
      if (!lines.has(key)) lines.set(key, { ...line, currency, orderedAt: createdAt });
    }
  }
  return {
    lines: [...lines.values()].slice(0, MOST_LINES),
    deliveryAddress: addresses.find(({ deliveryAddress }) => deliveryAddress)?.deliveryAddress ?? null,
  };
}

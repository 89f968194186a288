/** The items under each key, in the order in which the keys first appear. Hermes and Node 20 have no `Map.groupBy`. */
export function gatherBy<Item>(items: readonly Item[], keyOf: (item: Item, index: number) => string) {
  const groups = new Map<string, [Item, ...Item[]]>();
  items.forEach((item, index) => {
    const key = keyOf(item, index);
    if (!groups.get(key)?.push(item)) groups.set(key, [item]);
  });
  return groups;
}

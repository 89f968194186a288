import { useState } from 'react';
import { Button } from './Button';

/** The start of a long run of rows inside a page, and a button that shows the rest. */
export function useFirstFew<Item>(items: readonly Item[], few: number, noun: string) {
  const [showsAll, setShowsAll] = useState(false);
  if (showsAll || items.length <= few) return [items, null] as const;
  const button = <Button label={`Show all ${items.length} ${noun}`} variant="text" onPress={() => setShowsAll(true)} />;
  return [items.slice(0, few), button] as const;
}

import { useStockedLists } from '@/data';
import { usePush } from '@/features/alerts';
import { useHeldLinks } from '@/navigation/heldLink';

/** What runs for a signed-in member on every screen, also one that was opened by a link. */
export function MemberWork({ locked }: { locked: boolean }) {
  usePush({ discreet: locked });
  useHeldLinks(!locked);
  useStockedLists();
  return null;
}

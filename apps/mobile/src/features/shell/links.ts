import { holdLink } from '@/navigation/heldLink';
import { TABS } from './components/TabBar';
import { ROUTES } from './routes';

/** Our scheme has no host. Expo Go puts /--/ before the path. */
const ORIGIN = /^payables:\/\/|^(?:https?|exps?):\/\/[^/?#]*(?:\/--)?/i;

const sectionOf = (path: string) => /^\/?([^/?#]*)/.exec(path)?.[1];
const MEMBERS_SECTIONS = new Set([...ROUTES.ready, ...TABS.map(({ name }) => name)].map(sectionOf));

/** Keeps a link to a member's screen for when it can be opened. Answers false for any other, such as an invite. */
export function holdMembersLink(url: string): boolean {
  const path = `/${url.replace(ORIGIN, '').replace(/^\/+/, '')}`;
  const isMembers = MEMBERS_SECTIONS.has(sectionOf(path));
  if (isMembers) holdLink(path);
  return isMembers;
}

/** The router asks this what to do with a link that the phone hands to the app. Null leaves the screen as it is. */
export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }): string | null {
  if (!holdMembersLink(path)) return path;
  return initial ? '/' : null;
}

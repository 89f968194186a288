// A link from outside waits here until someone is signed in and the app is unlocked.
import { router, type Href } from 'expo-router';
import { useEffect } from 'react';

let held: string | undefined;
let follow: (() => void) | undefined;

export function holdLink(path: string): void {
  held = path;
  follow?.();
}

/** Opens each link over the page in view, so that Back leads into the app and no half-filled form is lost. */
export function useHeldLinks(mayOpen: boolean): void {
  useEffect(() => {
    if (!mayOpen) return;
    follow = () => {
      if (held) router.push(held as Href);
      held = undefined;
    };
    follow();
    return () => (follow = undefined);
  }, [mayOpen]);
}

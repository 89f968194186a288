import type { ReactNode } from 'react';
import { FullWindowOverlay } from 'react-native-screens';

/** Not a Modal: iOS refuses to present one while a sheet is open, which would leave the app in view. */
export function Cover({ children }: { children: ReactNode }) {
  return <FullWindowOverlay unstable_accessibilityContainerViewIsModal>{children}</FullWindowOverlay>;
}

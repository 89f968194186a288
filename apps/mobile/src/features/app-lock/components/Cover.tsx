import type { ReactNode } from 'react';
import { BackHandler, Modal } from 'react-native';

/** Lies over everything, open sheets included. Back leaves the app. */
export function Cover({ children }: { children: ReactNode }) {
  return (
    <Modal statusBarTranslucent navigationBarTranslucent onRequestClose={() => BackHandler.exitApp()}>
      {children}
    </Modal>
  );
}

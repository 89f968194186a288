import type { Notification } from '@payables/domain';

/** How alerts reach this device. */
export interface PushChannel {
  /** Starts listening as whoever is signed in. The function returned stops it. */
  register(): () => void;
  /** Hears each new alert once, oldest first, whether or not it is shown. The function returned stops that. */
  onMessage(listener: (alert: Notification) => void): () => void;
  /** Whether a new alert also raises a notification of the system's. */
  setEnabled(enabled: boolean): void;
}

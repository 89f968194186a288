import type { Notification, NotificationPage } from '@payables/domain';
import { AppState } from 'react-native';
import { isOnline, onConnectionChange } from '@/data';
import { announce } from './announce';
import type { PushChannel } from './PushChannel';

const BRISK_MS = 10_000;
/** Once nothing has come for `LULL_MS`, or the app is out of view. */
const SLOW_MS = 30_000;
const LULL_MS = 5 * 60_000;
const LONGEST_PAUSE_MS = 5 * 60_000;

export interface AlertSource {
  /** The newest alert alone, which is all that most polls need. */
  newest(): Promise<NotificationPage>;
  recent(): Promise<NotificationPage>;
}

/** Asks the server on a timer, and at once when the app or the connection comes back. */
export function pollingChannel(source: AlertSource): PushChannel {
  const listeners = new Set<(alert: Notification) => void>();
  let enabled = false;

  function register() {
    /** Ids sort by age. What the first answer holds is not news: the bell shows it. */
    let lastId: string | undefined;
    let livelyAt = Date.now();
    let failures = 0;
    let timer: ReturnType<typeof setTimeout> | undefined;
    let state: 'waiting' | 'asking' | 'stopped' = 'waiting';
    const isStopped = () => state === 'stopped';

    async function deliverNews() {
      const newestId = (await source.newest()).items[0]?.id ?? '';
      const since = (lastId ??= newestId);
      if (newestId <= since) return;
      const { items, unread } = await source.recent();
      if (isStopped()) return;
      const news = items.filter(({ id }) => id > since).reverse();
      [lastId, livelyAt] = [news.at(-1)?.id ?? since, Date.now()];
      for (const alert of news) listeners.forEach((listener) => listener(alert));
      if (enabled) await announce(news, unread);
    }

    function pause() {
      if (failures > 0) return Math.min(LONGEST_PAUSE_MS, BRISK_MS * 2 ** failures);
      return AppState.currentState === 'background' || Date.now() - livelyAt >= LULL_MS ? SLOW_MS : BRISK_MS;
    }

    async function poll() {
      if (state !== 'waiting' || !isOnline()) return;
      clearTimeout(timer);
      state = 'asking';
      failures = await deliverNews().then(
        () => 0,
        () => failures + 1,
      );
      if (isStopped()) return;
      state = 'waiting';
      timer = setTimeout(poll, pause());
    }

    function wake() {
      livelyAt = Date.now();
      void poll();
    }

    const foreground = AppState.addEventListener('change', (next) => next === 'active' && wake());
    const stopWatchingConnection = onConnectionChange(wake);
    void poll();
    return () => {
      state = 'stopped';
      clearTimeout(timer);
      foreground.remove();
      stopWatchingConnection();
    };
  }

  return {
    register,
    onMessage(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setEnabled: (next) => void (enabled = next),
  };
}

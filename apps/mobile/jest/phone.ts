// A phone on which the app can be killed and opened again. Its storage, keychain and files outlive each run.
import type { AxiosAdapter } from 'axios';
import { utf8Bytes } from './demoServer';

const NEVER = new Promise<never>(() => {});
const ANDROID = { bytes: 6 * 1024 * 1024, rowBytes: 2 * 1024 * 1024 };

type NetListener = (state: { isConnected: boolean }) => void;

export class Phone {
  rows = new Map<string, string>();
  keychain = new Map<string, string>();
  /** File addresses and their sizes, which the stand-in for expo-file-system works on. */
  disk = new Map<string, number>();
  capacity = ANDROID.bytes;
  toasts: string[] = [];
  netInfoSettings: { reachabilityUrl?: string }[] = [];
  /** Called before each change to storage, where a test may kill the app. */
  beforeWrite = () => {};
  /** Settles when the app that is running now is killed. */
  killed: Promise<void> = NEVER;
  kill = () => {};
  #online = true;
  #netListener?: NetListener;

  constructor(public network: AxiosAdapter) {}

  get usedBytes() {
    return [...this.rows].reduce((sum, [key, text]) => sum + utf8Bytes(key + text), 0);
  }

  get waitingFiles() {
    return [...this.disk.keys()].filter((uri) => uri.startsWith('file:///documents/outbox/'));
  }

  setOnline(isConnected: boolean) {
    this.#online = isConnected;
    this.#netListener?.({ isConnected });
  }

  photo(size = 1000) {
    const uri = `file:///cache/photo-${this.disk.size}.jpg`;
    this.disk.set(uri, size);
    return { uri };
  }

  /** Kills the app if it is running, and starts it with nothing in memory. */
  async open() {
    this.kill();
    let isAlive = true;
    this.killed = new Promise((resolve) => {
      this.kill = () => {
        isAlive = false;
        resolve();
      };
    });
    // A dead app's calls neither happen nor return.
    const living =
      <Args extends unknown[], Result>(call: (...args: Args) => Result) =>
      async (...args: Args): Promise<Awaited<Result>> => {
        const result = isAlive ? await call(...args) : await NEVER;
        return isAlive ? result : await NEVER;
      };
    const changing = <Args extends unknown[]>(change: (...args: Args) => void) =>
      living((...args: Args) => {
        this.beforeWrite();
        if (isAlive) change(...args);
      });

    jest.resetModules();
    Object.assign(globalThis, { mockDisk: this.disk });
    jest.doMock('@react-native-async-storage/async-storage', () => ({
      getAllKeys: living(() => [...this.rows.keys()]),
      multiGet: living((keys: string[]) => keys.map((key) => [key, this.rows.get(key) ?? null])),
      multiRemove: changing((keys: string[]) => keys.forEach((key) => this.rows.delete(key))),
      setItem: changing((key: string, text: string) => {
        const bytes = utf8Bytes(text);
        if (bytes > ANDROID.rowBytes || this.usedBytes + bytes > this.capacity) throw new Error('SQLITE_FULL');
        this.rows.set(key, text);
      }),
    }));
    jest.doMock('expo-secure-store', () => ({
      getItemAsync: living((key: string) => this.keychain.get(key) ?? null),
      setItemAsync: living((key: string, value: string) => void this.keychain.set(key, value)),
      deleteItemAsync: living((key: string) => void this.keychain.delete(key)),
    }));
    jest.doMock('@react-native-community/netinfo', () => ({
      configure: (settings: object) => this.netInfoSettings.push(settings),
      refresh() {},
      addEventListener: (listener: NetListener) => {
        // Left unconfigured, the real one would now ask Google.
        if (this.netInfoSettings.length === 0) throw new Error('NetInfo was started before it was configured');
        (this.#netListener = listener)({ isConnected: this.#online });
        return () => {};
      },
    }));
    jest.doMock('@/platform/notices', () => ({ flash: { error: (words: string) => this.toasts.push(words) } }));

    const app = {
      ...jest.requireActual<typeof import('@/data/session')>('@/data/session'),
      ...jest.requireActual<typeof import('@/data/request')>('@/data/request'),
      ...jest.requireActual<typeof import('@/data/store')>('@/data/store'),
      ...jest.requireActual<typeof import('@/data/outbox/queue')>('@/data/outbox/queue'),
      ...jest.requireActual<typeof import('@/data/outbox/send')>('@/data/outbox/send'),
      ...jest.requireActual<typeof import('@/data/endpoints/orders')>('@/data/endpoints/orders'),
      ...jest.requireActual<typeof import('@/data/endpoints/vendors')>('@/data/endpoints/vendors'),
    };
    const { transport } = jest.requireActual<typeof import('@/data/transport')>('@/data/transport');
    transport.defaults.adapter = living((config) => {
      if (!this.#online) throw lostOnTheWay();
      return this.network(config);
    });
    app.followSession();
    await Promise.race([app.restoreSession(), this.killed]);
    return app;
  }
}

export type App = Awaited<ReturnType<Phone['open']>>;

export const lostOnTheWay = () => Object.assign(new Error('Network Error'), { isAxiosError: true });

/** Only the app's own timers stand still, so its pauses neither slow a test nor outlive it. */
export const stopAppTimers = () =>
  jest.useFakeTimers({
    doNotFake: ['Date', 'hrtime', 'nextTick', 'performance', 'queueMicrotask', 'setImmediate', 'clearImmediate'],
  });

/** Lets the writes that nobody awaits come to an end. */
export const quiet = () => new Promise<void>((resolve) => setImmediate(resolve));

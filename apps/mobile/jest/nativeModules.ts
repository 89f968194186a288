// Stand-ins for the native modules that Jest cannot load.
import './device';

// The preset poses as Expo Go, where expo-notifications behaves otherwise than in a build.
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

// The preset's own secure store forgets what it is given, and its random values are not random.
jest.mock('expo-secure-store', () => {
  const stored = new Map<string, string>();
  return {
    getItemAsync: async (key: string) => stored.get(key) ?? null,
    setItemAsync: async (key: string, value: string) => void stored.set(key, value),
    deleteItemAsync: async (key: string) => void stored.delete(key),
  };
});
jest.mock('expo-crypto', () => ({ getRandomValues: jest.requireActual('node:crypto').getRandomValues }));

// Its Android half looks for the native module on import.
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn() },
}));

// The preset's file system has no folders. This one is a map from address to size, and follows the library's source:
// a copy is asynchronous and needs its folder, and deleting what is not there throws.
jest.mock('expo-file-system', () => {
  const disk = ((globalThis as { mockDisk?: Map<string, number> }).mockDisk ??= new Map());
  class Entry {
    uri: string;
    constructor(...parts: (string | { uri: string })[]) {
      this.uri = parts.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');
    }
    get name() {
      return this.uri.split('/').at(-1);
    }
    get exists() {
      return disk.has(this.uri);
    }
    get size() {
      return disk.get(this.uri) ?? 0;
    }
    create() {
      disk.set(this.uri, 0);
    }
    list() {
      return [...disk.keys()].filter((uri) => uri.startsWith(`${this.uri}/`)).map((uri) => new Entry(uri));
    }
    async copy({ uri }: Entry) {
      if (!this.exists || !disk.has(uri.replace(/\/[^/]+$/, ''))) throw new Error('No such file or folder');
      disk.set(uri, this.size);
    }
    delete() {
      for (const child of this.list()) disk.delete(child.uri);
      if (!disk.delete(this.uri)) throw new Error('No such file');
    }
    static async downloadFileAsync(_url: string, target: Entry, { idempotent = false }) {
      if ((target.exists && !idempotent) || !disk.has(target.uri.replace(/\/[^/]+$/, '')))
        throw new Error('Cannot write');
      disk.set(target.uri, 1);
      return target;
    }
  }
  return { File: Entry, Directory: Entry, Paths: { document: 'file:///documents', cache: 'file:///cache' } };
});

jest.mock('@/platform/pictureCache', () => ({ clearPictureCache: jest.fn(async () => {}) }));

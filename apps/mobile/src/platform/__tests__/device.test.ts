import { setStringAsync } from 'expo-clipboard';
import Constants from 'expo-constants';
import Toast from 'react-native-toast-message';
import { installNativeModule } from '../../../jest/device';
import { copyText } from '../clipboard';
import { watchFileDrops } from '../fileDrop';
import { homeServer } from '../homeServer';
import { inTurn } from '../inTurn';
import { carryToastOver, flash } from '../notices';
import { keepAppForOffline } from '../offlineShell';
import { prepareCamera } from '../prepareCamera';
import { deviceRegion } from '../region';
import { deleteRows, readRows, rowKeys, writeRow } from '../rows';

jest.unmock('expo-secure-store');
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('expo-constants', () => ({ __esModule: true, default: {} }));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ regionCode: 'CH', currencyCode: 'CHF' }, { regionCode: 'US' }],
  getCalendars: () => [{ timeZone: 'Europe/Zurich' }],
}));

afterEach(() => jest.useRealTimers());

test('a secret is stored for this device alone, under a key that the library accepts', async () => {
  const keychain = new Map<string, { value: string; keychainAccessible: number }>();
  installNativeModule('ExpoSecureStore', {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    setValueWithKeyAsync: async (value: string, key: string, options: { keychainAccessible: number }) =>
      keychain.set(key, { value, ...options }),
    getValueWithKeyAsync: async (key: string) => keychain.get(key)?.value ?? null,
    deleteValueWithKeyAsync: async (key: string) => keychain.delete(key),
  });
  const secrets = jest.requireActual<typeof import('../secureStore')>('../secureStore');
  await secrets.writeSecret('payables.credentials', 'token');
  expect([...keychain.values()]).toEqual([{ value: 'token', keychainAccessible: 1 }]);
  expect(await secrets.readSecret('payables.credentials')).toBe('token');
  await secrets.deleteSecret('payables.credentials');
  expect(await secrets.readSecret('payables.credentials')).toBeNull();
});

test('rows come back in the order asked for, and an empty list, which the library refuses, is no error', async () => {
  await writeRow('a', '1');
  await writeRow('b', '2');
  expect(await readRows(['b', 'none', 'a'])).toEqual(['2', null, '1']);
  await deleteRows(['a']);
  await deleteRows([]);
  expect([await rowKeys(), await readRows([])]).toEqual([['b'], []]);
});

test('work of one name runs in turn, also after a failure', async () => {
  const order: string[] = [];
  const first = inTurn('line', async () => {
    await new Promise((resolve) => setTimeout(resolve));
    order.push('first');
    throw new Error('Failed');
  });
  await Promise.allSettled([first, inTurn('line', async () => order.push('second'))]);
  expect(order).toEqual(['first', 'second']);
});

test('in development the server is the computer that serves the app', () => {
  Object.assign(Constants, { expoConfig: { hostUri: '192.168.1.20:8081' } });
  expect(homeServer()).toBe('http://192.168.1.20:4000');
});

test("the region is the first locale's", () => {
  expect(deviceRegion()).toEqual({ country: 'CH', currency: 'CHF', timeZone: 'Europe/Zurich' });
});

test('copying says whether it worked', async () => {
  jest.mocked(setStringAsync).mockResolvedValueOnce(true).mockRejectedValueOnce(new Error('No clipboard'));
  expect([await copyText('link'), await copyText('link')]).toEqual([true, false]);
});

test('a toast outlasts its sheet for the time that it has left', () => {
  jest.useFakeTimers();
  const show = jest.spyOn(Toast, 'show').mockImplementation();
  flash.error('Refused');
  jest.advanceTimersByTime(4000);
  carryToastOver();
  jest.advanceTimersByTime(2000);
  carryToastOver();
  expect(show.mock.calls.map(([{ visibilityTime }]) => visibilityTime)).toEqual([6000, 2000]);
});

test("a phone gets none of the browser's code, which would throw there", async () => {
  expect(keepAppForOffline).not.toThrow();
  expect(watchFileDrops({ onHover() {}, onDrop() {} })).not.toThrow();
  await expect(prepareCamera()).resolves.toBeUndefined();
});

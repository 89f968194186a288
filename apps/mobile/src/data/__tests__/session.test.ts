import AsyncStorage from '@react-native-async-storage/async-storage';
import { AxiosError } from 'axios';
import { loadCredentials } from '../credentials';
import { accountApi } from '../endpoints/account';
import { tidyServerAddress } from '../serverAddress';
import { followSession, restoreSession, signIn, signOut } from '../session';
import { store } from '../store';
import { transport } from '../transport';

const user = { id: 'ada', companyId: 'harbor' };
const answers: Record<string, unknown> = {
  '/auth/sign-in': { accessToken: 'access', refreshToken: 'refresh', user },
  '/me': user,
  '/companies/harbor': { id: 'harbor' },
  '/server': { signUpOpen: false, sendsMail: false, demoAccounts: [] },
};
let online: boolean;
let stopFollowing: () => void;

beforeEach(async () => {
  jest.useFakeTimers();
  online = true;
  transport.defaults.adapter = async (config) => {
    if (!online) throw new AxiosError('Network Error', 'ERR_NETWORK', config);
    return { status: 200, statusText: '', headers: {}, config, data: answers[config.url?.split('/api')[1] ?? ''] };
  };
  stopFollowing = followSession();
  await signIn({ email: 'ada@example.com', password: 'long enough' });
});

afterEach(() => stopFollowing());

it('opens on the remembered account when the server is out of reach', async () => {
  online = false;
  await restoreSession();
  expect(store.getState().session.account).toEqual({ user, company: { id: 'harbor' } });
});

it('leaves nothing behind at sign-out, even offline', async () => {
  await store.dispatch(accountApi.endpoints.serverInfo.initiate('here'));
  online = false;
  await signOut();
  expect(store.getState().session.account).toBeNull();
  expect(store.getState().api.queries).toEqual({});
  expect(await loadCredentials()).toBeNull();
  expect(await AsyncStorage.getAllKeys()).toEqual(['payables.version']);
});

it.each([
  [' pay.example.com/ ', 'https://pay.example.com'],
  ['http://192.168.1.5:4000/api', 'http://192.168.1.5:4000'],
])('reads the server address %j', (typed, address) => {
  expect(tidyServerAddress(typed)).toBe(address);
});

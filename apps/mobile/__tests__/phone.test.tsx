// What only a phone does: notifications, links, haptics and the app lock.
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { apiUrl, type ListPage, request, signIn, signOut } from '@/data';
import { transport } from '@/data/transport';
import { redirectSystemPath } from '@/features/shell';
import { controlAppState } from '../jest/appState';
import { accountOf, openApp, press, sees, withDemoServer } from '../jest/demoApp';
import { device, resetDevice, tapNotification } from '../jest/device';

const moveApp = controlAppState();
withDemoServer();
beforeEach(resetDevice);

const flip = async (label: string, value: boolean) =>
  fireEvent(await screen.findByLabelText(label), 'valueChange', value);

async function openSettingsAs(role: string) {
  await openApp(role);
  act(() => router.push('/settings/notifications'));
}

/** Calls the API as someone on another device. */
async function colleague(role: string) {
  const { accessToken } = (await transport.post(apiUrl('/auth/sign-in'), accountOf(role))).data;
  const headers = { Authorization: `Bearer ${accessToken}` };
  return async (path: string, body = {}) => (await transport.post(apiUrl(path), body, { headers })).data;
}

function leaveFor(seconds: number) {
  act(() => moveApp('background'));
  const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + seconds * 1000);
  act(() => moveApp('active'));
  clock.mockRestore();
}

test('an alert raises a notification, whose tap opens the record; approving it is felt', async () => {
  await openSettingsAs('approver');
  await press('Allow notifications');
  await waitFor(() => expect(device.notifications).toBe('granted'));

  const post = await colleague('employee');
  const claim = { category: 'Travel', amount: 43.21, currency: 'USD', date: '2024-05-06', paidBy: 'personal' };
  await post(`/expenses/${(await post('/expenses', claim)).id}/submit`);
  leaveFor(1);
  await waitFor(() => expect(device.tray).toMatchObject([{ title: 'Approval needed' }]));

  act(() => tapNotification());
  await sees(/43\.21/);
  await press('Approve');
  await waitFor(() => expect(device.felt).toEqual(['success']));
  expect((await request<ListPage<object>>({ url: '/notifications' })).items[0]).toMatchObject({ read: true });

  await signOut();
  await waitFor(() => expect(device.tray).toEqual([]));
});

test('a link that starts the app signed out opens after sign-in, with the dashboard behind it', async () => {
  expect(redirectSystemPath({ path: 'payables://vendors', initial: true })).toBe('/');
  await openApp();
  await screen.findByLabelText('Email');
  await signIn(accountOf('clerk'));
  await sees(/Brightwell/);
  act(() => router.back());
  await screen.findByRole('tab', { name: 'More' });
});

test('the lock shuts after a minute away and on a new start, and opens to the owner or the password', async () => {
  const isLocked = () => screen.queryByText('Payables is locked') !== null;
  await openSettingsAs('payer');
  device.security = 0;
  await flip('App lock', true);
  await sees(/Set a passcode/);
  device.security = 3;
  await flip('App lock', true);
  await waitFor(() => expect(device.hiddenInSwitcher).toBe(true));

  device.ownerCheck = { success: false, error: 'authentication_failed' };
  leaveFor(30);
  expect(isLocked()).toBe(false);
  leaveFor(61);
  await sees(/did not unlock/);
  device.ownerCheck = { success: true };
  await press('Unlock');
  await waitFor(() => expect(isLocked()).toBe(false));

  device.ownerCheck = { success: false, error: 'user_cancel' };
  screen.unmount();
  await openApp();
  await press('Sign out and use my password');
  await screen.findByLabelText('Email');
  await signIn(accountOf('payer'));
  await screen.findByRole('tab', { name: 'More' });
  expect(isLocked()).toBe(false);
});

import { act, renderHook, waitFor } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { controlAppState } from '../../../jest/appState';
import { device, resetDevice, tapNotification } from '../../../jest/device';
import { useCameraAccess } from '../cameraAccess';
import { checkOwner, hideInSwitcher } from '../deviceLock';
import { haptics } from '../haptics';
import * as notifications from '../notifications';
import { openSettings } from '../openSettings';

const moveApp = controlAppState();
beforeEach(resetDevice);

describe('notifications', () => {
  const ALERT = { title: 'Approval needed', body: 'Oak 17', link: '/invoice/7', alertId: 'a1' };

  test('are raised only once they were asked for and allowed', async () => {
    await notifications.raiseNotification(ALERT);
    expect(await notifications.notificationAccess()).toBe('askable');
    expect([device.tray, device.questions]).toEqual([[], []]);

    expect(await notifications.askForNotifications()).toBe('allowed');
    await notifications.raiseNotification(ALERT);
    expect(device.tray).toMatchObject([{ title: 'Approval needed', body: 'Oak 17' }]);
    await notifications.clearNotifications();
    expect(device.tray).toEqual([]);
  });

  test('stay silent after a refusal', async () => {
    device.answer = 'blocked';
    expect(await notifications.askForNotifications()).toBe('denied');
    await notifications.raiseNotification(ALERT);
    expect(device.tray).toEqual([]);
  });

  test('report each tap once, also the one that started the app', async () => {
    device.notifications = 'granted';
    await notifications.raiseNotification(ALERT);
    const heard = jest.fn();
    tapNotification();
    const stop = notifications.onNotificationTap(heard);
    expect(heard.mock.calls).toEqual([[{ link: '/invoice/7', alertId: 'a1' }]]);
    tapNotification();
    stop();
    notifications.onNotificationTap(heard)();
    expect(heard).toHaveBeenCalledTimes(2);
  });
});

describe('the camera', () => {
  test('is asked for on first use, and noticed once allowed in the settings', async () => {
    device.answer = 'blocked';
    const { result } = renderHook(useCameraAccess);
    await waitFor(() => expect(result.current).toBe('denied'));
    device.camera = 'granted';
    act(() => moveApp('active'));
    await waitFor(() => expect(result.current).toBe('granted'));
    expect(device.questions).toEqual(['camera']);
  });

  test('is asked for again where the system allows, as after Android\'s "Only this time"', async () => {
    device.camera = 'deniedOnce';
    const { result } = renderHook(useCameraAccess);
    await waitFor(() => expect(result.current).toBe(Platform.OS === 'android' ? 'granted' : 'denied'));
  });
});

test('the settings open, or the caller is told that they did not', async () => {
  jest.spyOn(Linking, 'openSettings').mockResolvedValueOnce().mockRejectedValueOnce(new Error('No activity'));
  expect([await openSettings(), await openSettings()]).toEqual([true, false]);
});

test.each([
  [{ success: true }, 'passed'],
  [{ success: false, error: 'user_cancel' }, 'cancelled'],
  [{ success: false, error: 'system_cancel' }, 'cancelled'],
  [{ success: false, error: 'lockout' }, 'failed'],
  [{ success: false, error: 'authentication_failed' }, 'failed'],
])('an owner check that answers %j has %s', async (answer, outcome) => {
  device.ownerCheck = answer;
  expect(await checkOwner('Unlock')).toBe(outcome);
});

test('a device with no passcode is not asked for one', async () => {
  device.security = 0;
  expect([await checkOwner('Unlock'), device.questions]).toEqual(['unset', []]);
});

test('the app hides in the switcher by the one call that its platform has', async () => {
  await hideInSwitcher(true);
  expect(device.hiddenInSwitcher).toBe(true);
  await hideInSwitcher(false);
  expect(device.hiddenInSwitcher).toBe(false);
});

test('haptics are felt, and harmless without a motor', async () => {
  haptics.shutter();
  haptics.success();
  device.hasMotor = false;
  haptics.success();
  await new Promise((resolve) => setTimeout(resolve));
  expect(device.felt).toEqual(['medium', 'success']);
});

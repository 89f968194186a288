// A device's native modules, written from each library's Kotlin and Swift. The library's own JavaScript runs on top.
const isAndroid = process.env.EXPO_OS === 'android';

type Permission = 'unasked' | 'granted' | 'deniedOnce' | 'blocked';
type Content = { title: string; body: string; data: object };
type Emitter = { emit(event: string, payload: object): void };

const fresh = () => ({
  notifications: 'unasked' as Permission,
  camera: 'unasked' as Permission,
  /** What the person answers when the system asks for a permission. */
  answer: 'granted' as Permission,
  /** Each question that the system has put to the person. */
  questions: [] as string[],
  channels: new Set<string>(),
  tray: [] as Content[],
  lastTap: null as object | null,
  /** expo-local-authentication's SecurityLevel. */
  security: 3,
  ownerCheck: { success: true } as { success: boolean; error?: string },
  hiddenInSwitcher: false,
  hasMotor: true,
  felt: [] as string[],
});

export const device = fresh();
export const resetDevice = () => void Object.assign(device, fresh());

/** Gives a library a native module. Call it before the library is imported. */
export function installNativeModule(name: string, members: object): void {
  const { modules } = (globalThis as unknown as { expo: { modules: Record<string, object> } }).expo;
  modules[name] = { __expo_module_name__: name, ...members };
}

const responseOf = (permission: Permission) => ({
  status: permission === 'granted' ? 'granted' : permission === 'unasked' ? 'undetermined' : 'denied',
  granted: permission === 'granted',
  // iOS asks only once.
  canAskAgain: permission !== 'blocked' && (isAndroid || permission !== 'deniedOnce'),
});

function ask(name: 'notifications' | 'camera') {
  if (device[name] === 'granted' || !responseOf(device[name]).canAskAgain) return;
  device.questions.push(name);
  device[name] = device.answer;
}

// Android's module reports notifications that are not enabled as denied, also before it has asked.
const notificationResponse = async () => ({
  ...responseOf(device.notifications),
  ...(isAndroid && device.notifications === 'unasked' && { status: 'denied' }),
});

const emitters: Emitter[] = [];

export function tapNotification(content = device.tray.at(-1)): void {
  device.lastTap = { actionIdentifier: 'default', notification: { request: { content } } };
  emitters.at(-1)?.emit('onDidReceiveNotificationResponse', device.lastTap);
}

installNativeModule('ExpoNotificationPermissionsModule', {
  getPermissionsAsync: notificationResponse,
  requestPermissionsAsync: () => (ask('notifications'), notificationResponse()),
});
installNativeModule('ExpoNotificationChannelManager', {
  setNotificationChannelAsync: async (id: string) => void device.channels.add(id),
});
installNativeModule('ExpoNotificationChannelGroupManager', {});
installNativeModule('ExpoNotificationScheduler', {
  async scheduleNotificationAsync(_id: string, content: Content, trigger: { channelId: string } | null) {
    if (isAndroid && !device.channels.has(trigger?.channelId ?? '')) throw new Error('No such channel');
    device.tray.push(content);
  },
});
installNativeModule('ExpoNotificationPresenter', { dismissAllNotificationsAsync: async () => void (device.tray = []) });
installNativeModule('ExpoNotificationsEmitter', {
  getLastNotificationResponse(this: Emitter) {
    emitters.push(this);
    return device.lastTap;
  },
  clearLastNotificationResponse: () => void (device.lastTap = null),
});
installNativeModule('NotificationsServerRegistrationModule', { getRegistrationInfoAsync: async () => null });

installNativeModule('ExpoCamera', {
  getCameraPermissionsAsync: async () => responseOf(device.camera),
  requestCameraPermissionsAsync: async () => (ask('camera'), responseOf(device.camera)),
});

installNativeModule('ExpoLocalAuthentication', {
  getEnrolledLevelAsync: async () => device.security,
  authenticateAsync: async ({ promptMessage }: { promptMessage: string }) => {
    device.questions.push(promptMessage);
    return device.ownerCheck;
  },
});

const hide = (hidden: boolean) => async () => void (device.hiddenInSwitcher = hidden);
installNativeModule(
  'ExpoScreenCapture',
  isAndroid
    ? { preventScreenCapture: hide(true), allowScreenCapture: hide(false) }
    : { enableAppSwitcherProtection: hide(true), disableAppSwitcherProtection: hide(false) },
);

async function vibrate(pattern: string) {
  if (!device.hasMotor) throw new Error('A haptics engine is not available on this device');
  device.felt.push(pattern);
}
installNativeModule('ExpoHaptics', { impactAsync: vibrate, notificationAsync: vibrate });

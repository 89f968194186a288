import type { Notification } from '@payables/domain';
import { controlAppState } from '../../../../jest/appState';
import { device, resetDevice } from '../../../../jest/device';
import { pollingChannel } from '../push/pollingChannel';

const mockConnection = { online: true, changed() {} };
jest.mock('@/data', () => ({
  isOnline: () => mockConnection.online,
  onConnectionChange: (listener: () => void) => ((mockConnection.changed = listener), () => {}),
}));

const moveApp = controlAppState();
const pass = (seconds: number) => jest.advanceTimersByTimeAsync(seconds * 1000);

async function listen({ enabled = true } = {}) {
  const start = Date.now();
  const alerts: Notification[] = [];
  const scene = {
    down: false,
    /** The second of each poll. */
    polls: [] as number[],
    heard: [] as string[],
    arrive(count = 1) {
      for (let added = 0; added < count; added++) {
        const id = String(alerts.length).padStart(3, '0');
        const about = { kind: 'payment.failed', refType: 'payment', refId: `p${id}` };
        alerts.unshift({ id, ...about, userId: 'u', title: 'Payment failed', body: id, read: false, at: '' });
      }
    },
  };
  const page = (limit: number) => ({ items: alerts.slice(0, limit), nextCursor: null, unread: alerts.length });
  const recent = jest.fn(async () => page(200));
  const channel = pollingChannel({
    recent,
    async newest() {
      scene.polls.push((Date.now() - start) / 1000);
      if (scene.down) throw new Error('Unreachable');
      return page(1);
    },
  });
  scene.arrive();
  channel.setEnabled(enabled);
  channel.onMessage(({ id }) => scene.heard.push(id));
  const stop = channel.register();
  await pass(0);
  return Object.assign(scene, { stop, recent });
}

let scene: Awaited<ReturnType<typeof listen>>;

beforeEach(() => {
  jest.useFakeTimers();
  resetDevice();
  device.notifications = 'granted';
});
afterEach(() => scene.stop());

test('each new alert is heard once, oldest first, and raised with its link; old ones are not', async () => {
  scene = await listen();
  await pass(20);
  expect(scene.recent).not.toHaveBeenCalled();
  scene.arrive(2);
  await pass(30);
  expect(scene.heard).toEqual(['001', '002']);
  expect(device.tray.map(({ data }) => data)).toEqual([
    { link: '/payment/p001', alertId: '001' },
    { link: '/payment/p002', alertId: '002' },
  ]);
});

test('500 at once make one notification', async () => {
  scene = await listen();
  scene.arrive(500);
  await pass(30);
  expect(device.tray).toMatchObject([{ title: '501 unread alerts', data: { link: '/alerts' } }]);
});

test.each([
  ['turned off', false, 'granted'],
  ['denied', true, 'blocked'],
  ['not yet asked for', true, 'unasked'],
] as const)('with notifications %s, an alert is heard but not raised', async (_, enabled, permission) => {
  device.notifications = permission;
  scene = await listen({ enabled });
  scene.arrive();
  await pass(10);
  expect([scene.heard, device.tray, device.questions]).toEqual([['001'], [], []]);
});

test('failures back off up to five minutes, and nothing is missed', async () => {
  scene = await listen();
  scene.down = true;
  scene.arrive();
  await pass(910);
  expect(scene.polls).toEqual([0, 10, 30, 70, 150, 310, 610, 910]);
  scene.down = false;
  await pass(300);
  expect(scene.heard).toEqual(['001']);
});

test('a lull slows the polls, and coming back to the app asks at once', async () => {
  scene = await listen();
  await pass(365);
  moveApp('active');
  await pass(10);
  expect(scene.polls.slice(-6)).toEqual([290, 300, 330, 360, 365, 375]);
});

test('nothing is asked offline, or once stopped', async () => {
  scene = await listen();
  mockConnection.online = false;
  await pass(100);
  mockConnection.online = true;
  mockConnection.changed();
  scene.arrive();
  scene.stop();
  await pass(100);
  expect([scene.polls, scene.heard]).toEqual([[0, 100], []]);
});

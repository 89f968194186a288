// The real routes, with the phone's own code paths, against the real demo server.
import { configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { signIn, signOut, switchServer } from '@/data';
import { transport } from '@/data/transport';
import { sendThroughNode, startDemoServer } from './demoServer';

export const PASSWORD = 'payables-demo';

export const accountOf = (role: string) => ({ email: `${role}@demo.test`, password: PASSWORD });

/** Gives the tests of one file a server of their own. */
export function withDemoServer(): void {
  let server: Awaited<ReturnType<typeof startDemoServer>>;
  // A toast's timer would outlive the tests, and fail the run by touching their environment.
  const timers = new Set<ReturnType<typeof setTimeout>>();
  const schedule = setTimeout;
  Object.assign(globalThis, {
    setTimeout(...args: Parameters<typeof schedule>) {
      const timer = schedule(...args);
      timers.add(timer);
      return timer;
    },
  });
  configure({ asyncUtilTimeout: 30_000 });
  beforeAll(async () => {
    server = await startDemoServer();
    transport.defaults.adapter = sendThroughNode;
    await switchServer(server.url);
  });
  // A real server answers when it likes, so updates cannot be wrapped in act().
  beforeEach(() => void Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false }));
  afterEach(() => signOut());
  afterAll(async () => {
    await server.stop();
    timers.forEach(clearTimeout);
  });
}

export async function openApp(role?: string) {
  if (role) await signIn(accountOf(role));
  // Not renderRouter: it turns on fake timers, under which a wait ends before a real server can answer.
  render(<ExpoRoot context={getMockContext('./app')} location="/" />);
  if (role) await screen.findByRole('tab', { name: 'More' });
}

export const press = async (name: string | RegExp, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name }));

export const sees = (words: string | RegExp) => waitFor(() => expect(screen.getAllByText(words)[0]).toBeOnTheScreen());

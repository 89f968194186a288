import { holdLink } from '@/navigation/heldLink';
import { redirectSystemPath } from '../links';

jest.mock('@/navigation/heldLink');
beforeEach(() => jest.clearAllMocks());

test.each([
  ['payables://invoice/7', '/invoice/7'],
  ['payables:///invoice/7', '/invoice/7'],
  ['https://pay.example.com/vendor/edit?id=7', '/vendor/edit?id=7'],
  ['exp://192.168.1.20:8081/--/receipts', '/receipts'],
])('%s waits for a member, and opens over the dashboard or the screen in view', (path, held) => {
  expect(redirectSystemPath({ path, initial: true })).toBe('/');
  expect(redirectSystemPath({ path, initial: false })).toBeNull();
  expect(holdLink).toHaveBeenLastCalledWith(held);
});

test.each([
  'payables:///',
  'payables://sign-up?token=abc',
  'https://pay.example.com/reset-password?token=abc',
  'payables://nowhere',
])('%s goes straight to the router', (path) => {
  expect(redirectSystemPath({ path, initial: true })).toBe(path);
  expect(holdLink).not.toHaveBeenCalled();
});

import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { type ListPage, request } from '@/data';
import { openApp, PASSWORD, press, sees, withDemoServer } from '../jest/demoApp';

withDemoServer();

const firstOf = async (url: string) => (await request<ListPage<{ id: string }>>({ url })).items[0]?.id;

async function visit(path: string, words: string | RegExp) {
  act(() => router.push(path));
  await sees(words);
  act(() => router.back());
}

test('a clerk signs in after a wrong password, and opens each tab', async () => {
  await openApp();
  fireEvent.changeText(await screen.findByLabelText('Email'), 'clerk@demo.test');
  fireEvent.changeText(screen.getByLabelText('Password'), 'not the password');
  await press('Sign in');
  await sees(/password is wrong/);
  fireEvent.changeText(screen.getByLabelText('Password'), PASSWORD);
  await press('Sign in');

  await sees(/Overdue/);
  for (const [tab, words] of Object.entries({
    Invoices: /Juniper/,
    POs: /Marlow/,
    Receipts: /Ship & Copy/,
    More: 'Vendors',
  })) {
    await press(tab, 'tab');
    await sees(words);
  }
});

test('an approver approves a matched invoice, and is shown the next one that waits', async () => {
  await openApp('approver');
  const id = await firstOf('/invoices?q=BH-88611');
  act(() => router.push(`/invoice/${id}`));
  await sees(/Soft-close hinge/);
  const waiting = await request<ListPage<{ id: string; subtitle: string }>>({ url: '/approvals' });
  const next = waiting.items.find((item) => item.id !== id);
  await press('Approve');
  await screen.findByRole('heading', { name: next.subtitle });
  expect(await request({ url: `/invoices/${id}` })).toMatchObject({ status: 'approved' });
});

test("an admin's other screens each draw their data", async () => {
  await openApp('admin');
  const order = await firstOf('/purchase-orders?status=partially_received');
  await visit(`/order/${order}`, /White oak/);
  await visit(`/order/receive?id=${order}`, /Birch plywood/);
  await visit(`/order/edit?id=${order}`, /Delivery/);
  await visit(`/invoice/edit?id=${await firstOf('/invoices?status=draft')}`, /Due date/);
  await visit(`/expense/${await firstOf('/expenses')}`, /Travel/);
  await visit(`/receipt/${await firstOf('/receipts')}`, /Merchant/);
  await visit('/vendors', /Brightwell/);
  await visit('/waiting', /Kennebec/);
  await visit('/alerts', /Approval needed/);
  await visit('/settings/people', /Priya Raman/);
});

test('an employee is offered no invoices', async () => {
  await openApp('employee');
  expect(screen.queryByRole('tab', { name: 'Invoices' })).toBeNull();
});

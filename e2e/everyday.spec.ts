import type { Route } from '@playwright/test';
import { button, daysAfter, expect, field, inView, PIXEL, press, see, signIn, tab, test } from './support/index.ts';

const addReceipt = async (person, fields) =>
  person.post('/receipts', {
    fileKey: await person.upload(PIXEL),
    merchant: 'Harbour Cafe',
    amount: 18.4,
    ...fields,
  });

async function chooseFile(page, label, content) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, label)]);
  await chooser.setFiles({ name: 'export.csv', mimeType: 'text/csv', buffer: Buffer.from(content, 'latin1') });
}

async function fillExpense(page) {
  await page.goto('/expense/edit');
  await page.getByRole('checkbox', { name: /Harbour Cafe/ }).click();
  await expect(field(page, 'Amount')).toHaveValue(/^18\.40?$/);
  await press(page, /^Category/);
  await page.getByText('Meals', { exact: true }).click();
}

test('acceptance 5: an approver is not offered their own expense to approve', async ({ page, firm }) => {
  await addReceipt(firm.approver, { date: firm.today });
  await signIn(page, firm.approver);
  await fillExpense(page);
  await press(page, 'Submit for approval');
  await expect(button(page, 'Recall')).toBeVisible();
  await expect(button(page, 'Approve')).toHaveCount(0);

  const { pathname } = new URL(page.url());
  await signIn(page, firm.admin);
  await page.goto(pathname);
  await expect(button(page, 'Approve')).toBeVisible();
});

test('acceptance 9: a receipt on an expense shows as attached, and cannot be deleted', async ({ page, firm }) => {
  const receipt = await addReceipt(firm.clerk, { date: firm.today });
  await signIn(page, firm.clerk);
  await fillExpense(page);
  await press(page, 'Save draft');
  await expect(button(page, 'Delete draft')).toBeVisible();
  const expensePage = page.url();

  await page.goto('/receipts');
  await page.getByRole('radio', { name: 'Attached' }).click();
  await press(page, /Harbour Cafe/);
  await press(page, 'Delete receipt');
  await press(page, 'Delete');
  await see(page, /attached to an expense/);
  expect((await firm.clerk.get(`/receipts/${receipt.id}`)).linkedTo.type).toBe('expense');

  await page.goto(expensePage);
  await press(page, 'Delete draft');
  await press(page, 'Delete');
  await see(page, 'Draft deleted');
  expect((await firm.clerk.get(`/receipts/${receipt.id}`)).linkedTo).toBeNull();
});

test('a statement that leaves its date order open asks, and a charge is paired with its receipt', async ({
  page,
  firm,
}) => {
  const receipt = await addReceipt(firm.clerk, { date: '2026-03-02', merchant: 'Café Münster' });
  const claim = { category: 'Meals', amount: 18.4, currency: 'USD', date: daysAfter(firm.today, -1) };
  const expense = await firm.clerk.post('/expenses', { ...claim, paidBy: 'company_card', receiptIds: [receipt.id] });
  await signIn(page, firm.clerk);
  await tab(page, 'More').click();
  await press(page, /^Cards/);
  await press(page, 'Import');
  await field(page, 'Last 4 digits of the card').fill('4417');
  await chooseFile(
    page,
    'Choose a CSV or OFX file',
    'Date;Description;Amount\n02/03/2026;CAFÉ MÜNSTER;18,40\n04/03/2026;Rail fare;61,00\n',
  );
  await press(page, 'Month first');
  await press(page, 'Swap day and month');
  await see(page, 'Mar 2, 2026');
  await press(page, 'Import');

  await press(page, /CAFÉ MÜNSTER/);
  await see(page, 'Suggested');
  await press(page, 'Pair');
  await page.getByRole('radio', { name: 'Unpaired' }).click();
  await expect(inView(page, 'CAFÉ MÜNSTER')).toHaveCount(0);
  await see(page, 'Rail fare');
  const [paired] = (await firm.clerk.get('/card-transactions?filter=paired')).items;
  expect((await firm.clerk.get(`/expenses/${expense.id}`)).cardTxnId).toBe(paired.id);
});

test('vendors are imported after a preview, and a twin is pointed out as it is typed', async ({ page, firm }) => {
  await signIn(page, firm.clerk);
  await tab(page, 'More').click();
  await press(page, /^Vendors/);
  await press(page, 'Import vendors');
  await chooseFile(page, 'Choose a CSV file', 'Vendor,Terms,IBAN\nAlder Timber Ltd,Net 45,x\nBirch Glass,soon,y\n');
  await see(page, 'Not imported: IBAN.');
  await see(page, /Birch Glass · “soon”/);
  await press(page, 'Import');
  await see(page, 'Alder Timber Ltd');

  await press(page, 'New vendor');
  await field(page, 'Name').fill('Alder timber');
  await expect(button(page, 'Open Alder Timber Ltd')).toBeVisible();
});

test('a corrected receipt becomes an expense, which stays on its form until it has a rate', async ({ page, firm }) => {
  const employee = await firm.hire('employee');
  const receipt = await addReceipt(employee, { date: firm.today, currency: 'EUR' });
  await signIn(page, employee);
  await page.goto(`/receipt/${receipt.id}`);
  await field(page, 'Amount').fill('19.40');
  await press(page, /^File as an expense/);
  await expect(page.getByRole('checkbox', { name: /Harbour Cafe/ })).toBeChecked();
  await expect(field(page, 'Amount')).toHaveValue('19.4');
  await press(page, /^Category/);
  await page.getByText('Meals', { exact: true }).click();
  await press(page, 'Submit for approval');
  await expect(field(page, 'Exchange rate')).toHaveAttribute('aria-invalid', 'true');
  await field(page, 'Exchange rate').fill('1.08');
  await press(page, 'Submit for approval');
  await see(page, 'Awaiting approval');
  expect((await employee.get('/expenses')).items).toMatchObject([
    { status: 'pending', amount: 19.4, fxRate: 1.08, receiptIds: [receipt.id] },
  ]);
});

test('a receipt that was not read is read on request, and fills the expense that is opened meanwhile', async ({
  page,
  firm,
}) => {
  const receipt = await addReceipt(firm.clerk, { merchant: null, amount: null });
  const asked = new Promise<Route>((resolve) => void page.route('**/api/receipts/extract', resolve));
  await signIn(page, firm.clerk);
  await page.goto(`/receipt/${receipt.id}`);
  await press(page, /^Read it from the picture/);
  await see(page, 'Reading the receipt…');
  await press(page, /^File as an expense/);
  await expect(page.getByRole('checkbox', { name: /^Receipt/ })).toBeChecked();
  await (await asked).fulfill({ json: { merchant: 'Harbour Cafe', amount: 18.4, evidence: {} } });
  await expect(field(page, 'Amount')).toHaveValue('18.4');
});

import { describeTerms, toVendorBody, toVendorForm, vendorFormSchema } from '../vendorForm';

const typed = (fields: object) => ({ ...toVendorForm(undefined, 'USD'), name: 'Alder Supply', ...fields });
const bodyOf = (fields: object) => toVendorBody(vendorFormSchema.parse(typed(fields)));

test('empty bank fields leave the details on file alone', () => {
  expect(bodyOf({})).not.toHaveProperty('accountNumber');
  expect(bodyOf({ accountNumber: 'DE89370400440532013000' })).toMatchObject({ bankCode: null });
});

test('the email may be blank, but not wrong', () => {
  expect(bodyOf({ email: ' ' }).email).toBeNull();
  expect(vendorFormSchema.safeParse(typed({ email: 'alder' })).error?.issues[0]?.path).toEqual(['email']);
});

test('a discount needs its days', () => {
  const { error } = vendorFormSchema.safeParse(typed({ terms: { netDays: 30, discountPercent: 2 } }));
  expect(error?.issues[0]?.path).toEqual(['terms', 'discountDays']);
});

test('terms read as the trade says them', () => {
  expect(describeTerms({ netDays: 0 })).toBe('Due on receipt');
  expect(describeTerms({ netDays: 30, discountPercent: 2, discountDays: 10 })).toBe('Net 30, 2% off in 10 days');
});

import { DEFAULT_TERMS, vendorBody, type Terms, type Vendor, type VendorBody } from '@payables/domain';
import * as z from 'zod';

const { email, terms } = vendorBody.shape;

export const vendorFormSchema = vendorBody.extend({
  email: z
    .string()
    .transform((text): string | null | undefined => text.trim() || null)
    .pipe(email),
  terms: terms
    .unwrap()
    .unwrap()
    .refine(({ discountPercent, discountDays }) => !discountPercent || discountDays !== undefined, {
      path: ['discountDays'],
      message: 'Say how long the discount lasts.',
    }),
  active: z.boolean(),
});
export type VendorForm = z.input<typeof vendorFormSchema>;
export type CheckedVendorForm = z.output<typeof vendorFormSchema>;

/** The bank fields start empty, since the server never gives an account number back. */
export const toVendorForm = (vendor: Vendor | undefined, baseCurrency: string): VendorForm => ({
  name: vendor?.name ?? '',
  email: vendor?.email ?? '',
  currency: vendor?.currency ?? baseCurrency,
  town: vendor?.town ?? '',
  country: vendor?.country ?? undefined,
  terms: vendor?.terms ?? DEFAULT_TERMS,
  active: vendor?.active ?? true,
  bankCode: '',
  accountNumber: '',
});

/** Empty bank fields keep the details on file. */
export function toVendorBody({ bankCode, accountNumber, ...details }: CheckedVendorForm): VendorBody {
  const entered = !!(bankCode || accountNumber);
  return {
    ...details,
    town: details.town || null,
    ...(entered && { bankCode: bankCode || null, accountNumber: accountNumber || null }),
  };
}

export function describeTerms({ netDays, discountPercent, discountDays }: Terms): string {
  const due = netDays === 0 ? 'Due on receipt' : `Net ${netDays}`;
  return discountPercent ? `${due}, ${discountPercent}% off in ${discountDays ?? 0} days` : due;
}

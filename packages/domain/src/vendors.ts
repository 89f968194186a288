import * as z from 'zod';
import {
  countryCode,
  currencyCode,
  emailText,
  idText,
  importResultSchema,
  nameText,
  pageQuery,
  percentFigure,
  reasonText,
  shortText,
} from './fields.ts';

const days = z.int('Enter a number of days.').min(0).max(365, 'Use at most 365 days.');

export const termsSchema = z.object({
  netDays: days,
  discountPercent: percentFigure.optional(),
  discountDays: days.optional(),
});
export type Terms = z.infer<typeof termsSchema>;
export const DEFAULT_TERMS: Terms = { netDays: 30 };

export function spellTerms({ netDays, discountPercent, discountDays }: Terms) {
  const due = netDays === 0 ? 'Due on receipt' : `Net ${netDays} days`;
  return discountPercent && discountDays ? `${due}, or ${discountPercent}% off within ${discountDays} days` : due;
}

/** POST /vendors */
export const vendorBody = z.object({
  name: nameText,
  email: emailText.nullish(),
  currency: currencyCode,
  bankCode: shortText.nullish(),
  accountNumber: shortText.nullish(),
  town: shortText.nullish(),
  country: countryCode.nullish(),
  terms: termsSchema.nullish(),
});
export type VendorBody = z.infer<typeof vendorBody>;
/** PATCH /vendors/:id */
export const vendorPatch = vendorBody.extend({ active: z.boolean() }).partial();
/** POST /vendors/:id/bank-change/{confirm,decline}. With `requestedAt`, a change other than the one seen gets 409. */
export const bankConfirmBody = z.object({ note: reasonText, requestedAt: shortText.optional() });
/** GET /vendors, by name */
export const vendorQuery = pageQuery.extend({ q: shortText.optional() });

/** GET /vendors/twins. `except` is the vendor being edited. */
export const vendorTwinQuery = z.object({ name: shortText, email: shortText.optional(), except: idText.optional() });
export type VendorTwinQuery = z.infer<typeof vendorTwinQuery>;
export const vendorTwinsSchema = z.object({ items: z.array(z.object({ id: z.string(), name: z.string() })) });
export type VendorTwins = z.infer<typeof vendorTwinsSchema>;

export const MAX_IMPORTED_VENDORS = 5000;

/** POST /vendors/import and /preview, with the multipart `file`. */
export const vendorImportSchema = importResultSchema.extend({
  unusedColumns: z.array(z.string()),
  firstRows: z.array(vendorBody.extend({ email: z.string().nullish() })),
});
export type VendorImport = z.infer<typeof vendorImportSchema>;

export const vendorSchema = z.object({
  id: z.string(),
  companyId: z.string(),
  name: z.string(),
  email: z.string().nullable(),
  currency: z.string(),
  bankCode: z.string().nullable(),
  /** Masked. */
  accountNumber: z.string().nullable(),
  /** New details that wait for a second person. */
  bankChange: z
    .object({
      bankCode: z.string().nullable(),
      accountNumber: z.string(),
      requestedBy: z.string(),
      requestedAt: z.string(),
      canConfirm: z.boolean(),
    })
    .nullable(),
  town: z.string().nullable(),
  country: z.string().nullable(),
  terms: termsSchema,
  active: z.boolean(),
});
export type Vendor = z.infer<typeof vendorSchema>;

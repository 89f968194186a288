import { adjustment, isCreditCode, type StatedInvoice } from './stated-invoice.ts';
import { all, amountsIn, day, figure, first, text } from './xml.ts';

const CREDIT_NOTE = 'CreditNote|SelfBilledCreditNote';

const partyName = (party: unknown) =>
  text(
    party,
    'Party/PartyLegalEntity/RegistrationName',
    'Party/PartyName/Name',
    'Party/PartyTaxScheme/RegistrationName',
  );

/** OASIS UBL, which Peppol and one form of XRechnung use. */
export function readUbl(document: unknown): StatedInvoice | undefined {
  const root = first(document, `Invoice|SelfBilledInvoice|DebitNote|${CREDIT_NOTE}`);
  const sums = first(root, 'LegalMonetaryTotal|RequestedMonetaryTotal');
  if (!sums) return undefined;
  const currency = text(root, 'DocumentCurrencyCode') ?? text(sums, 'PayableAmount/@_currencyID');
  return {
    isCreditNote: Boolean(first(document, CREDIT_NOTE)) || isCreditCode(text(root, 'InvoiceTypeCode')),
    seller: partyName(first(root, 'AccountingSupplierParty')),
    buyer: partyName(first(root, 'AccountingCustomerParty')),
    number: text(root, 'ID'),
    issueDate: day(root, 'IssueDate'),
    dueDate: day(root, 'DueDate', 'PaymentMeans/PaymentDueDate', 'PaymentTerms/PaymentDueDate'),
    currency,
    poNumber: text(root, 'OrderReference/ID'),
    iban: text(root, 'PaymentMeans/PayeeFinancialAccount/ID'),
    taxTotals: amountsIn(currency, all(root, 'TaxTotal/TaxAmount')),
    net: figure(sums, 'TaxExclusiveAmount'),
    total: figure(sums, 'TaxInclusiveAmount', 'PayableAmount'),
    prepaid: figure(sums, 'PrepaidAmount'),
    amountDue: figure(sums, 'PayableAmount'),
    lines: all(root, 'InvoiceLine|CreditNoteLine|DebitNoteLine').map((line) => ({
      desc: text(line, 'Item/Name', 'Item/Description', 'Note'),
      qty: figure(line, 'InvoicedQuantity|CreditedQuantity|DebitedQuantity'),
      unitPrice: figure(line, 'Price/PriceAmount'),
      amount: figure(line, 'LineExtensionAmount'),
    })),
    adjustments: all(root, 'AllowanceCharge').map((item) =>
      adjustment(text(item, 'ChargeIndicator'), text(item, 'AllowanceChargeReason'), figure(item, 'Amount')),
    ),
  };
}

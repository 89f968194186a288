import { adjustment, isCreditCode, type StatedInvoice } from './stated-invoice.ts';
import { all, day, figure, first, sumIn, text } from './xml.ts';

const partyName = (party: unknown) => text(party, 'Party/PartyLegalEntity/RegistrationName', 'Party/PartyName/Name');

/** OASIS UBL, which Peppol and one form of XRechnung use. */
export function readUbl(document: unknown): StatedInvoice | undefined {
  const root = first(document, 'Invoice|CreditNote');
  if (!first(root, 'LegalMonetaryTotal')) return undefined;
  const currency = text(root, 'DocumentCurrencyCode', 'LegalMonetaryTotal/PayableAmount/@_currencyID');
  return {
    isCreditNote: Boolean(first(document, 'CreditNote')) || isCreditCode(text(root, 'InvoiceTypeCode')),
    seller: partyName(first(root, 'AccountingSupplierParty')),
    buyer: partyName(first(root, 'AccountingCustomerParty')),
    number: text(root, 'ID'),
    issueDate: day(root, 'IssueDate'),
    dueDate: day(root, 'DueDate', 'PaymentMeans/PaymentDueDate', 'PaymentTerms/PaymentDueDate'),
    currency,
    poNumber: text(root, 'OrderReference/ID'),
    iban: text(root, 'PaymentMeans/PayeeFinancialAccount/ID'),
    tax: sumIn(currency, all(root, 'TaxTotal/TaxAmount')),
    total: figure(root, 'LegalMonetaryTotal/TaxInclusiveAmount', 'LegalMonetaryTotal/PayableAmount'),
    amountDue: figure(root, 'LegalMonetaryTotal/PayableAmount'),
    lines: all(root, 'InvoiceLine|CreditNoteLine').map((line) => ({
      desc: text(line, 'Item/Name', 'Item/Description', 'Note'),
      qty: figure(line, 'InvoicedQuantity|CreditedQuantity'),
      unitPrice: figure(line, 'Price/PriceAmount'),
      amount: figure(line, 'LineExtensionAmount'),
    })),
    adjustments: all(root, 'AllowanceCharge').map((item) =>
      adjustment(text(item, 'ChargeIndicator'), text(item, 'AllowanceChargeReason'), figure(item, 'Amount')),
    ),
  };
}

// The places of a first reading that OCR should look at again: those of the fields that no arithmetic checks.
import { readInvoice, type InvoiceContext } from './invoice/index.ts';
import type { ScanOptions } from './ocr/scan-picture.ts';
import { readReceipt, type ReceiptContext } from './receipt/index.ts';

export const forInvoice = (context: InvoiceContext): ScanOptions => ({
  focus(page) {
    const { vendorName, number, issueDate, dueDate, poNumber } = readInvoice([page], context).evidence;
    return [vendorName, number, issueDate, dueDate, poNumber].flatMap((found) => found?.box ?? []);
  },
});

export const forReceipt = (context: ReceiptContext): ScanOptions => ({
  paper: 'tillRoll',
  focus(page) {
    const { merchant, date, amount } = readReceipt([page], context).evidence;
    return [merchant, date, amount?.sure ? undefined : amount].flatMap((found) => found?.box ?? []);
  },
});

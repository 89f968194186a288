import { amountFigure, dayText } from '@payables/domain';
import { electronicFormatIBAN, isValidIBAN } from 'ibantools';

/** What a payment QR code says. `total` is the amount to pay, which a deposit may have lowered. */
export interface PaymentCode {
  iban: string;
  vendorName?: string;
  currency?: string;
  total?: number;
  number?: string;
  issueDate?: string;
}

/** A Swiss QR-bill, with the invoice's number and date where it has Swico billing information. */
function parseSwiss(lines: string[]) {
  const billing = lines.find((line) => line.startsWith('//S1/')) ?? '';
  const [, number] = /^\/\/S1\/10\/((?:\\.|[^/\\])+)/.exec(billing) ?? [];
  const [, year, month, day] = /\/11\/(\d\d)(\d\d)(\d\d)(?:\/|$)/.exec(billing) ?? [];
  return {
    iban: lines[3],
    vendorName: lines[5],
    amount: lines[18],
    currency: lines[19],
    number: number?.replace(/\\(.)/g, '$1'),
    issueDate: dayText.safeParse(`20${year}-${month}-${day}`).data,
  };
}

/** An EPC code for a SEPA transfer, also called GiroCode. */
const parseEpc = (lines: string[]) => ({
  iban: lines[6],
  vendorName: lines[5],
  amount: lines[7]?.slice(3),
  currency: 'EUR',
});

export function parsePaymentCode(text: string): PaymentCode | undefined {
  const lines = text.split(/\r?\n/).map((line) => line.replaceAll('\0', '').trim());
  if (lines[0] !== 'SPC' && lines[0] !== 'BCD') return undefined;
  const { amount, ...stated } = lines[0] === 'SPC' ? parseSwiss(lines) : parseEpc(lines);
  const iban = electronicFormatIBAN(stated.iban) ?? '';
  return isValidIBAN(iban)
    ? { ...stated, iban, total: amountFigure.safeParse(Number(amount)).data || undefined }
    : undefined;
}

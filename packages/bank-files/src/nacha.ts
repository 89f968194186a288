// An ACH file of credits: records of 94 characters, in blocks of ten.
import { gatherBy } from '@payables/domain';
import { bankText, listNumbers, type CreditTransfer, type TransferFile } from './transfer-file.ts';

const CREDITS_ONLY = '220';
const CHECKING_CREDIT = '22';
const ADDENDA_WIDTH = 80;
const FILE_IDS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ0123456789';

const blank = (width: number) => ' '.repeat(width);
const text = (value: string, width: number) => bankText(value, width).toUpperCase().padEnd(width);
const shortDate = (date: string) => date.slice(2, 10).replaceAll('-', '');

function digits(value: number, width: number) {
  if (String(value).length > width) throw new RangeError(`${value} does not fit the ${width} digits of its ACH field.`);
  return String(value).padStart(width, '0');
}

/** The entry hash, the debits and the credits. */
function controlTotals(transfers: CreditTransfer[]) {
  const hash = transfers.reduce((sum, { payee }) => sum + Number(payee.bankCode?.slice(0, 8)), 0) % 1e10;
  return (
    digits(hash, 10) +
    digits(0, 12) +
    digits(
      transfers.reduce((sum, { amount }) => sum + amount, 0),
      12,
    )
  );
}

/** An addenda record takes X12 segments. Receivables systems post `RMR*IV` by themselves; a note holds more. */
function addendaText({ numbers, isStaff }: CreditTransfer) {
  const segments = numbers.map((number) => `RMR*IV*${bankText(number)}\\`).join('');
  const note = `NTE*PMT*${listNumbers(numbers, ADDENDA_WIDTH - 'NTE*PMT*\\'.length)}\\`;
  return (isStaff || segments.length > ADDENDA_WIDTH ? note : segments).toUpperCase().padEnd(ADDENDA_WIDTH);
}

function entryRecords(transfer: CreditTransfer) {
  const { payee, amount, reference, numbers } = transfer;
  const entry = [
    '6',
    CHECKING_CREDIT,
    payee.bankCode,
    payee.accountNumber.padEnd(17),
    digits(amount, 10),
    text(listNumbers(numbers, 15), 15),
    text(payee.name, 22),
    blank(2),
    '1',
    reference,
  ];
  return [entry.join(''), `705${addendaText(transfer)}0001${reference.slice(-7)}`];
}

export function writeNacha({ payer, transfers, createdAt, earlierToday }: TransferFile) {
  const routing = payer.bankCode ?? '';
  const companyId = text(payer.originatorId ?? '', 10);
  // As the file's origin it stands where a routing number would, so nine digits follow a space.
  const origin = companyId.trim().padStart(10);
  const time = createdAt.slice(11, 16).replace(':', '');
  const fileId = FILE_IDS[earlierToday % FILE_IDS.length];
  const header = `101 ${routing}${origin}${shortDate(createdAt)}${time}${fileId}094101${blank(23)}${text(payer.name, 23)}${blank(8)}`;

  const batches = [...gatherBy(transfers, ({ payDate, isStaff }) => `${payDate} ${isStaff}`).values()];
  const body = batches.flatMap((batch, index) => {
    const [{ payDate, isStaff }] = batch;
    const purpose = isStaff ? `PPD${text('EXPENSES', 10)}` : `CCD${text('VENDOR PAY', 10)}`;
    const batchId = routing.slice(0, 8) + digits(index + 1, 7);
    return [
      `5${CREDITS_ONLY}${text(payer.name, 16)}${blank(20)}${companyId}${purpose}${blank(6)}${shortDate(payDate)}${blank(3)}1${batchId}`,
      ...batch.flatMap(entryRecords),
      `8${CREDITS_ONLY}${digits(batch.length * 2, 6)}${controlTotals(batch)}${companyId}${blank(25)}${batchId}`,
    ];
  });

  const blocks = Math.ceil((body.length + 2) / 10);
  const control = `9${digits(batches.length, 6)}${digits(blocks, 6)}${digits(transfers.length * 2, 8)}${controlTotals(transfers)}${blank(39)}`;
  const filler = Array<string>(blocks * 10 - body.length - 2).fill('9'.repeat(94));
  return [header, ...body, control, ...filler].map((record) => `${record}\r\n`).join('');
}

// The simulation's own bank. It keeps the true ledger, and tells of it late, twice, out of order or never.
import type { Dice } from './dice.ts';
import type { PayingAccount, TradedCurrency } from './model.ts';

export interface Instruction {
  reference: string;
  account: PayingAccount;
  amount: number;
  /** Known where the instruction came in a file. */
  payeeAccount?: string;
}

export interface BankTransfer extends Instruction {
  state: 'received' | 'debited' | 'rejected' | 'returned';
}

export interface Notice {
  id: string;
  transfer: BankTransfer;
  outcome: 'paid' | 'failed';
}

export interface Bank {
  transfers: Map<string, BankTransfer>;
  /** On their way to the company. */
  notices: Notice[];
  issued: number;
}

export const openBank = (): Bank => ({ transfers: new Map(), notices: [], issued: 0 });

export const OWN_IBAN = 'DE89370400440532013000';
export const PAYEE_ROUTING = '021000021';

export function accountNumberFor(currency: TradedCurrency, serial: number) {
  const digits = String(55_500_000 + serial);
  if (currency === 'USD') return digits;
  const national = `3704004400${digits}`;
  return `DE${String(98n - (BigInt(`${national}131400`) % 97n)).padStart(2, '0')}${national}`;
}

function book(bank: Bank, dice: Dice, transfer: BankTransfer, state: BankTransfer['state']) {
  transfer.state = state;
  const notice = { id: `event-${++bank.issued}`, transfer, outcome: state === 'debited' ? 'paid' : 'failed' } as const;
  const copies = dice.chance(0.12) ? 0 : dice.chance(0.2) ? 2 : 1;
  for (let copy = 0; copy < copies; copy++) bank.notices.push(notice);
}

/** Carries out or rejects an instruction. Some money comes back at once, so that the two notices can cross. */
export function execute(bank: Bank, dice: Dice, transfer: BankTransfer) {
  book(bank, dice, transfer, dice.chance(0.1) ? 'rejected' : 'debited');
  if (transfer.state === 'debited' && dice.chance(0.1)) book(bank, dice, transfer, 'returned');
}

export function workAWhile(bank: Bank, dice: Dice) {
  const transfers = [...bank.transfers.values()];
  for (const transfer of transfers)
    if (transfer.state === 'received' && dice.chance(0.5)) execute(bank, dice, transfer);
  const old = dice.recent(transfers);
  if (old?.state === 'debited' && dice.chance(0.05)) book(bank, dice, old, 'returned');
}

export function readInstructions(account: PayingAccount, text: string): Instruction[] {
  if (account.rail === 'nacha') {
    return (text.match(/^6.{93}/gm) ?? []).map((entry) => ({
      account,
      payeeAccount: entry.slice(12, 29).trim(),
      amount: Number(entry.slice(29, 39)),
      reference: entry.slice(79),
    }));
  }
  return (text.match(/<CdtTrfTxInf>.*?<\/CdtTrfTxInf>/gs) ?? []).map((entry) => {
    const field = (tag: string) => new RegExp(`<${tag}[^>]*>([^<]*)`).exec(entry)?.[1] ?? '';
    const amount = Number(field('InstdAmt').replace('.', ''));
    return { account, amount, payeeAccount: field('IBAN'), reference: field('EndToEndId') };
  });
}

export function achReturn({ reference, amount, payeeAccount = '' }: BankTransfer) {
  const entry = `621${PAYEE_ROUTING}${payeeAccount.padEnd(17)}${String(amount).padStart(10, '0')}`;
  const records = ['101 011000015 021000021', '5220', entry, `799R02${reference}`, '8220', '9000001'];
  return records.map((record) => record.padEnd(94)).join('\r\n');
}

export const statusReport = ({ transfer, outcome }: Notice) =>
  `<Document><CstmrPmtStsRpt><OrgnlPmtInfAndSts><TxInfAndSts><OrgnlEndToEndId>${transfer.reference}</OrgnlEndToEndId>
  <TxSts>${outcome === 'paid' ? 'ACSC' : 'RJCT'}</TxSts></TxInfAndSts></OrgnlPmtInfAndSts></CstmrPmtStsRpt></Document>`;

export const statement = ({ transfer, outcome }: Notice) =>
  `<Document><BkToCstmrStmt><Stmt><Acct><Id><IBAN>${OWN_IBAN}</IBAN></Id></Acct><Ntry>
  <Amt Ccy="EUR">${(transfer.amount / 100).toFixed(2)}</Amt><CdtDbtInd>${outcome === 'paid' ? 'DBIT' : 'CRDT'}</CdtDbtInd>
  <Sts><Cd>BOOK</Cd></Sts><NtryDtls><TxDtls><Refs><EndToEndId>${transfer.reference}</EndToEndId></Refs></TxDtls></NtryDtls>
  </Ntry></Stmt></BkToCstmrStmt></Document>`;

// ISO 20022 customer credit transfer initiation, pain.001.001.09.
import { gatherBy, minorDigits, type MinorUnits, sumMoney, toAmount } from '@payables/domain';
import { XMLBuilder } from 'fast-xml-parser';
import { isSEPACountry } from 'ibantools';
import { bankText, listNumbers, type Party, type CreditTransfer, type TransferFile } from './transfer-file.ts';

const builder = new XMLBuilder({ ignoreAttributes: false, format: true });

const party = ({ name, town, country }: Party) => ({
  Nm: bankText(name, 70),
  ...(town && country && { PstlAdr: { TwnNm: bankText(town, 35), Ctry: country } }),
});
const account = ({ accountNumber }: Party) => ({ Id: { IBAN: accountNumber } });
const agent = ({ bankCode }: Party) => ({
  FinInstnId: bankCode ? { BICFI: bankCode } : { Othr: { Id: 'NOTPROVIDED' } },
});

const isInSepa = (iban: string) => isSEPACountry(iban.slice(0, 2));

/** How the bank's reports name a batch. Euros that leave SEPA go in a batch of their own, on other terms. */
export const batchIdOf = (messageId: string, currency: string, payDate: string, payeeIban: string) =>
  `${messageId}-${payDate}${currency === 'EUR' && !isInSepa(payeeIban) ? '-X' : ''}`;

export function writePain001({ messageId, createdAt, currency, payer, transfers }: TransferFile) {
  const figure = (money: MinorUnits) => toAmount(money, currency).toFixed(minorDigits(currency));
  const totals = (batch: CreditTransfer[]) => ({
    NbOfTxs: batch.length,
    CtrlSum: figure(sumMoney(batch.map(({ amount }) => amount))),
  });
  const isSepa = ({ payee }: CreditTransfer) =>
    currency === 'EUR' && isInSepa(payer.accountNumber) && isInSepa(payee.accountNumber);

  const batches = gatherBy(transfers, ({ payDate, payee }) =>
    batchIdOf(messageId, currency, payDate, payee.accountNumber),
  );
  const PmtInf = [...batches].map(([PmtInfId, batch]) => ({
    PmtInfId,
    PmtMtd: 'TRF',
    // Booked one by one, so that a statement names each payment.
    BtchBookg: false,
    ...totals(batch),
    ...(isSepa(batch[0]) && { PmtTpInf: { SvcLvl: { Cd: 'SEPA' } } }),
    ReqdExctnDt: { Dt: batch[0].payDate },
    Dbtr: party(payer),
    DbtrAcct: account(payer),
    DbtrAgt: agent(payer),
    ChrgBr: isSepa(batch[0]) ? 'SLEV' : 'SHAR',
    CdtTrfTxInf: batch.map(({ reference, amount, payee, numbers }) => ({
      PmtId: { EndToEndId: reference },
      Amt: { InstdAmt: { '@_Ccy': currency, '#text': figure(amount) } },
      ...(payee.bankCode && { CdtrAgt: agent(payee) }),
      Cdtr: party(payee),
      CdtrAcct: account(payee),
      RmtInf: { Ustrd: listNumbers(numbers, 140) },
    })),
  }));

  const GrpHdr = {
    MsgId: messageId,
    CreDtTm: createdAt,
    ...totals(transfers),
    InitgPty: { Nm: bankText(payer.name, 70) },
  };
  return builder.build({
    '?xml': { '@_version': '1.0', '@_encoding': 'UTF-8' },
    Document: { '@_xmlns': 'urn:iso:std:iso:20022:tech:xsd:pain.001.001.09', CstmrCdtTrfInitn: { GrpHdr, PmtInf } },
  }) as string;
}

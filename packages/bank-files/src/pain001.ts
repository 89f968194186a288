// ISO 20022 customer credit transfer initiation, pain.001.001.09.
import { minorDigits, type Money, sumMoney, toAmount } from '@payables/domain';
import { XMLBuilder } from 'fast-xml-parser';
import { bankText, batchBy, type Party, type Transfer, type TransferFile } from './transfer-file.ts';

const builder = new XMLBuilder({ ignoreAttributes: false, format: true });

const party = ({ name, town, country }: Party) => ({
  Nm: bankText(name, 70),
  ...(town && country && { PstlAdr: { TwnNm: bankText(town, 35), Ctry: country } }),
});
const account = ({ accountNumber }: Party) => ({ Id: { IBAN: accountNumber } });
const agent = ({ bankCode }: Party) => ({
  FinInstnId: bankCode ? { BICFI: bankCode } : { Othr: { Id: 'NOTPROVIDED' } },
});

/** A batch's id is the message id and the pay date, which is how a status report names it. */
export function writePain001({ messageId, createdAt, currency, payer, transfers }: TransferFile) {
  const figure = (money: Money) => toAmount(money, currency).toFixed(minorDigits(currency));
  const totals = (batch: Transfer[]) => ({
    NbOfTxs: batch.length,
    CtrlSum: figure(sumMoney(batch.map(({ amount }) => amount))),
  });
  const isSepa = currency === 'EUR';

  const PmtInf = batchBy(transfers, ({ payDate }) => payDate).map((batch) => ({
    PmtInfId: `${messageId}-${batch[0].payDate}`,
    PmtMtd: 'TRF',
    // Booked one by one, so that a statement names each payment.
    BtchBookg: false,
    ...totals(batch),
    ...(isSepa && { PmtTpInf: { SvcLvl: { Cd: 'SEPA' } } }),
    ReqdExctnDt: { Dt: batch[0].payDate },
    Dbtr: party(payer),
    DbtrAcct: account(payer),
    DbtrAgt: agent(payer),
    ChrgBr: isSepa ? 'SLEV' : 'SHAR',
    CdtTrfTxInf: batch.map(({ reference, amount, payee, remittance }) => ({
      PmtId: { EndToEndId: reference },
      Amt: { InstdAmt: { '@_Ccy': currency, '#text': figure(amount) } },
      ...(payee.bankCode && { CdtrAgt: agent(payee) }),
      Cdtr: party(payee),
      CdtrAcct: account(payee),
      RmtInf: { Ustrd: bankText(remittance, 140) },
    })),
  }));

  const GrpHdr = {
    MsgId: messageId,
    CreDtTm: `${createdAt.slice(0, 19)}Z`,
    ...totals(transfers),
    InitgPty: { Nm: bankText(payer.name, 70) },
  };
  return builder.build({
    '?xml': { '@_version': '1.0', '@_encoding': 'UTF-8' },
    Document: { '@_xmlns': 'urn:iso:std:iso:20022:tech:xsd:pain.001.001.09', CstmrCdtTrfInitn: { GrpHdr, PmtInf } },
  }) as string;
}

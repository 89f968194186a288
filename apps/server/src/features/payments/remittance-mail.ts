import { type Remittance, spellMoney } from '@payables/domain';
import type { PaymentRow } from '#platform/database/tables/index';
import { mailAbout, queueMail } from '#platform/mail/queue';
import type { CompanyScope } from '#platform/scope';
import type { CompanyTx } from '#platform/write';
import { loadPayee } from './payees.ts';

const refType = 'remittance';

export const adviceNumber = ({ id }: PaymentRow) => `RA-${id.slice(-8).toUpperCase()}`;
export const adviceFileName = (payment: PaymentRow) => `remittance-${adviceNumber(payment)}.pdf`;

async function addressFor(scope: CompanyScope, { payeeType, payeeId }: PaymentRow) {
  return scope.services.settings.smtpUrl ? (await loadPayee(scope, payeeType, payeeId)).email : null;
}

export const readRemittance = async (scope: CompanyScope, payment: PaymentRow): Promise<Remittance> => ({
  fileName: adviceFileName(payment),
  emailTo: await addressFor(scope, payment),
  mail: (await mailAbout(scope, refType, [payment.id])).get(payment.id) ?? null,
});

/** Answers the address, or null where there is none or no mail server. */
export async function mailRemittance(tx: CompanyTx, payment: PaymentRow) {
  const to = await addressFor(tx, payment);
  if (!to) return null;
  const amount = spellMoney(payment.amount, payment.currency);
  const deed = payment.status === 'paid' ? 'has paid' : 'is sending';
  await queueMail(tx, {
    to,
    refType,
    refId: payment.id,
    enclosure: refType,
    replyTo: (await tx.people()).get(payment.createdBy)?.email,
    subject: `Remittance advice from ${tx.company.name}: ${amount}`,
    text: `${tx.company.name} ${deed} ${amount} to ${payment.payeeName}.\n\nThe attached remittance advice lists what it covers.\n`,
  });
  return to;
}

// Each company's address is the operator's own with a tag: payables+<tag>@example.com.
import type { IntakeAddress } from '@payables/domain';
import { audit } from '#platform/audit';
import { broken } from '#platform/errors';
import { newId } from '#platform/ids';
import type { CompanyScope } from '#platform/scope';
import { sha256 } from '#platform/secrets';
import type { Services } from '#platform/services';
import type { Tx } from '#platform/write';

/** 80 bits, in letters and digits that survive a change of case. */
const TAG_LENGTH = 20;
const TAG = new RegExp(`\\+([0-9a-f]{${TAG_LENGTH}})@`, 'g');

const tagOf = ({ secrets }: Pick<Services, 'secrets'>, companyId: string, replacementId?: string | null) =>
  sha256(secrets.sign(`intake ${companyId} ${replacementId ?? ''}`)).slice(0, TAG_LENGTH);

export const tagsIn = (headers: string) => new Set(Array.from(headers.toLowerCase().matchAll(TAG), ([, tag]) => tag));

export async function companiesByTag(services: Services) {
  const companies = await services.db
    .selectFrom('companies')
    .leftJoin('intakeAddresses', 'intakeAddresses.companyId', 'companies.id')
    .select(({ fn }) => ['companies.id', fn.max('intakeAddresses.id').as('replacementId')])
    .groupBy('companies.id')
    .execute();
  return new Map<string | undefined, string>(
    companies.map(({ id, replacementId }) => [tagOf(services, id, replacementId), id]),
  );
}

export async function readAddress({ db, company, services }: CompanyScope): Promise<IntakeAddress> {
  const { imap } = services.settings;
  if (!imap) return { address: null };
  const latest = await db.selectFrom('intakeAddresses').select('id').orderBy('id', 'desc').limit(1).executeTakeFirst();
  return { address: imap.address.replace('@', `+${tagOf(services, company.id, latest?.id)}@`) };
}

export async function replaceAddress(tx: Tx) {
  if (!tx.services.settings.imap) throw broken('no_mailbox', 'This server reads no mailbox.');
  await tx.db.insertInto('intakeAddresses').values({ id: newId(), createdAt: tx.now }).execute();
  const summary = 'Replaced the address that invoices are mailed to';
  await audit(tx, { refType: 'company', refId: tx.company.id, action: 'company.intake_address_replaced', summary });
  return readAddress(tx);
}

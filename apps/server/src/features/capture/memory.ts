import { addDays } from '@payables/domain';
import type { DocumentReading, Mention } from '@payables/reader';
import { fromJson, toJson } from '#platform/database/json';
import type { KeptReading, Lessons } from '#platform/database/tables/index';
import type { CompanyScope } from '#platform/scope';
import { sha256 } from '#platform/secrets';
import { LEARNT_FIELDS, MENTION_TYPES } from './anchors.ts';
import { skeleton } from './likeness.ts';

/** How long a reading waits for its invoice to be submitted. */
const KEPT_DAYS = 60;
const PRINT_LENGTH = 16;

/** Equal for values that differ only in how a person types them. */
export const printOf = ({ services }: CompanyScope, type: Mention['type'], value: string | number) =>
  services.secrets.sign(type === 'reference' ? skeleton(String(value)) : String(value)).slice(0, PRINT_LENGTH);

/** What stands for the seller on a document: its account where one is printed, and its name as that was read. */
export function aliasOf(scope: CompanyScope, { vendorName, iban }: DocumentReading) {
  const printed = `${vendorName ?? ''}${iban ?? ''}`;
  return printed ? printOf(scope, 'reference', printed) : undefined;
}

export async function findAliased({ db }: CompanyScope, alias?: string) {
  const row =
    alias && (await db.selectFrom('vendorAliases').select('vendorId').where('id', '=', alias).executeTakeFirst());
  return row ? row.vendorId : undefined;
}

export async function loadLessons({ db }: CompanyScope, vendorId?: string): Promise<Lessons> {
  const row =
    vendorId && (await db.selectFrom('vendorLessons').select('lessons').where('id', '=', vendorId).executeTakeFirst());
  return row ? fromJson(row.lessons) : { anchors: {}, wordings: [] };
}

/** Keeps what a file gave, to hold against the invoice that is submitted for it. No record changes, so no lock is taken. */
export async function keepReading(scope: CompanyScope, bytes: Uint8Array, read: DocumentReading, vendorId?: string) {
  const { db, now, today } = scope;
  const values = LEARNT_FIELDS.flatMap((field) => {
    const value = read[field];
    return value === undefined ? [] : [[field, printOf(scope, MENTION_TYPES[field], value)]];
  });
  const reading: KeptReading = {
    values: Object.fromEntries(values),
    mentions: (read.mentions ?? []).map((mention) => ({
      ...mention,
      value: printOf(scope, mention.type, mention.value),
      monthFirst: mention.monthFirst && printOf(scope, 'date', mention.monthFirst),
    })),
    alias: aliasOf(scope, read),
    vendorId,
    currency: read.currency,
    lines: read.lines ?? [],
  };
  const id = sha256(bytes);
  await db.deleteFrom('readings').where('readAt', '<', addDays(today, -KEPT_DAYS)).execute();
  await db.deleteFrom('readings').where('id', '=', id).execute();
  await db
    .insertInto('readings')
    .values({ id, reading: toJson(reading), readAt: now })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

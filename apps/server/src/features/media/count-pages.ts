import { Unreadable } from '@payables/reader';
import { LRUCache } from 'lru-cache';
import type { MediaRow } from '#platform/database/tables/index';
import type { CompanyScope } from '#platform/scope';

const counted = new LRUCache<string, number>({ max: 5000 });

/** Null for a file that cannot be opened. Drawing its first page tells why. */
export async function countPages({ services, company }: CompanyScope, { sha256, mediaType }: MediaRow) {
  if (mediaType.startsWith('image/')) return 1;
  try {
    const count =
      counted.get(sha256) ?? (await services.reader.countPages(await services.files.get(company.id, sha256)));
    counted.set(sha256, count);
    return count;
  } catch (error) {
    if (error instanceof Unreadable) return null;
    throw error;
  }
}

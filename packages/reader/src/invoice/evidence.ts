import { shareOf, type Sheet } from './layout.ts';
import type { FieldEvidence, Finding } from './types.ts';

export const evidenceOf = (sheet: Sheet, { sure, place }: Omit<Finding<unknown>, 'value'>): FieldEvidence =>
  place ? { sure, page: place.page + 1, box: shareOf(sheet, place) } : { sure };

import type { StatementChoices } from '@payables/domain';
import { textOf } from '../table.ts';
import { choosing } from './choices.ts';
import { readCsv } from './csv.ts';
import { readOfx } from './ofx.ts';
import { requireRows } from './statement.ts';

/** `dateOrder` and `decimalMark` count only where the file cannot tell. `spending` overrides what its rows suggest. */
export function readStatement(bytes: Uint8Array, answers: StatementChoices = {}) {
  const text = textOf(bytes);
  const { assumed, choose } = choosing(answers);
  const read = /<OFX[\s>]/i.test(text) ? readOfx : readCsv;
  return { ...requireRows(read(text, choose)), assumed };
}

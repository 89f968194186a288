import type { StatementChoices } from '@payables/domain';
import { textOf } from '../table.ts';
import { readCsv } from './csv.ts';
import { readOfx } from './ofx.ts';

/** `dateOrder` and `decimalMark` count only where the file cannot tell. `spending` overrides what its rows suggest. */
export function readStatement(bytes: Uint8Array, choices: StatementChoices = {}) {
  const text = textOf(bytes);
  return text.includes('<OFX>') ? readOfx(text) : readCsv(text, choices);
}

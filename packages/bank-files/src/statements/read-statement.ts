import type { StatementChoices } from '@payables/domain';
import { readCsv } from './csv.ts';
import { readOfx } from './ofx.ts';
import { UnreadableStatement } from './statement.ts';

/** `dateOrder` and `decimalMark` count only where the file cannot tell. `spending` overrides what its rows suggest. */
export function readStatement(bytes: Uint8Array, choices: StatementChoices = {}) {
  const text = new TextDecoder().decode(bytes);
  if (text.includes('\0'))
    throw new UnreadableStatement('This file is not UTF-8 text. Save it as "CSV UTF-8" and try again.');
  return text.includes('<OFX>') ? readOfx(text) : readCsv(text, choices);
}

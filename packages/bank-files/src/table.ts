// A file of rows and columns, as spreadsheets and banks save them.
import type { StatementChoices } from '@payables/domain';
import { detect } from 'chardet';
import { parse } from 'csv-parse/sync';
import iconv from 'iconv-lite';

/** `choice` names the answer that would make the file readable. */
export class UnreadableFile extends Error {
  constructor(
    message: string,
    readonly choice?: keyof StatementChoices,
  ) {
    super(message);
  }
}

const NOT_TEXT = 'This is not a text file. Save it as CSV and try again.';

export function textOf(bytes: Uint8Array) {
  const encoding = detect(bytes) ?? '';
  if (!iconv.encodingExists(encoding)) throw new UnreadableFile(NOT_TEXT);
  const text = iconv.decode(Buffer.from(bytes), encoding);
  if (text.includes('\0')) throw new UnreadableFile(NOT_TEXT);
  return text;
}

function split(text: string, delimiter: string, to?: number) {
  const options = {
    delimiter,
    to,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
  };
  return parse(text, options).map((cells) => cells.map((cell) => cell.trim()));
}

/** Splits on the separator under which the first rows make most sense, as `sense` counts it. */
export function readTable(text: string, sense: (rows: string[][]) => number) {
  const senseWith = (delimiter: string) => {
    try {
      return sense(split(text, delimiter, 60));
    } catch {
      return 0;
    }
  };
  const [delimiter = ','] = [';', '\t', '|', ','].sort((a, b) => senseWith(b) - senseWith(a));
  try {
    return split(text, delimiter);
  } catch {
    throw new UnreadableFile('A quotation mark in this file is never closed. Export it again.');
  }
}

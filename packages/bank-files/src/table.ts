// A file of rows and columns, as spreadsheets and banks save them.
import type { StatementChoices } from '@payables/domain';
import { detect } from 'chardet';
import { CsvError, parse } from 'csv-parse/sync';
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
const SAMPLE_BYTES = 1024 * 1024;
/** Titles and headings are looked for this far down. */
export const TOP_ROWS = 60;

export function textOf(bytes: Uint8Array) {
  const encoding = detect(bytes.subarray(0, SAMPLE_BYTES)) ?? '';
  if (!iconv.encodingExists(encoding)) throw new UnreadableFile(NOT_TEXT);
  const text = iconv.decode(Buffer.from(bytes), encoding);
  if (text.includes('\0')) throw new UnreadableFile(NOT_TEXT);
  return text;
}

export interface TableRow {
  /** As a spreadsheet numbers it. */
  row: number;
  cells: string[];
}

/** Drops the marks that keep a spreadsheet from reformatting a cell: `="0012"` and `'0012`. */
const bare = (cell: string) => cell.trim().replace(/^="(.*)"$|^'(?=[-+\d])/, '$1');

/** Stops at a quotation mark that is never closed, which is the one fault that these options leave. */
function split(text: string, delimiter: string, mostRows: number) {
  const rows: TableRow[] = [];
  try {
    parse(text, {
      delimiter,
      to: mostRows,
      record_delimiter: ['\r\n', '\n', '\r'],
      skip_empty_lines: true,
      ltrim: true,
      relax_column_count: true,
      relax_quotes: true,
      on_record: (cells, at) => void rows.push({ row: at.records + at.empty_lines, cells: cells.map(bare) }),
    });
    return { rows };
  } catch (cause) {
    if (!(cause instanceof CsvError)) throw cause;
    return { rows, brokenAt: Number(cause.records) + Number(cause.empty_lines) + 1 };
  }
}

interface Reading {
  /** How much sense the top rows make. The separator with the most wins. */
  sense: (rows: TableRow[]) => number;
  /** Below the titles and headings. A longer file is refused with `tooLong`, and is not read to its end. */
  mostRows: number;
  tooLong: string;
}

/** The rows that hold anything. */
export function readTable(text: string, { sense, mostRows, tooLong }: Reading) {
  const top = text.slice(0, SAMPLE_BYTES);
  const [best] = [';', '\t', '|', ',']
    .map((delimiter) => ({ delimiter, sense: sense(split(top, delimiter, TOP_ROWS).rows) }))
    .sort((a, b) => b.sense - a.sense);
  const { rows, brokenAt } = split(text, best?.delimiter ?? ',', mostRows + TOP_ROWS);
  if (brokenAt) throw new UnreadableFile(`A quotation mark in row ${brokenAt} is never closed. Export the file again.`);
  if (rows.length >= mostRows + TOP_ROWS) throw new UnreadableFile(tooLong);
  return rows.filter(({ cells }) => cells.some(Boolean));
}

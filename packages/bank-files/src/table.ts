// A file of rows and columns, as spreadsheets and banks save them.
import type { StatementChoices } from '@payables/domain';
import { analyse } from 'chardet';
import iconv from 'iconv-lite';
import Papa from 'papaparse';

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
const SAMPLE_BYTES = 16 * 1024;
/** chardet scores valid UTF-8 with few accents this low, so that a Latin code page may rank above it. */
const VALID_UTF8 = 80;
const MOST_COLUMNS = 500;
/** Titles and headings are looked for this far down. */
export const TOP_ROWS = 60;

export function textOf(bytes: Uint8Array) {
  // Detection takes most of a second for each megabyte, and learns nothing from the ASCII before the first accent.
  const first = Math.max(
    bytes.findIndex((byte) => byte > 0x7f),
    0,
  );
  const from = first - (first % SAMPLE_BYTES);
  const guesses = analyse(bytes.subarray(from, from + 2 * SAMPLE_BYTES));
  const encoding =
    (guesses.find(({ name, confidence }) => name === 'UTF-8' && confidence >= VALID_UTF8) ?? guesses[0])?.name ?? '';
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

const SEPARATORS = [';', '\t', '|', ','];

function split(text: string, delimiter: string, mostRows: number) {
  const rows: TableRow[] = [];
  let row = 0;
  let brokenAt: number | undefined;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    step({ data, errors }, parser) {
      row++;
      if (data.length > MOST_COLUMNS) throw new UnreadableFile(`This file has over ${MOST_COLUMNS} columns.`);
      // A stray quotation mark is harmless, unless it draws the next rows into its cell.
      if (errors.some(({ code }) => code === 'MissingQuotes' || data.join('').includes('\n'))) brokenAt = row;
      const cells = data.map(bare);
      if (cells.some(Boolean)) rows.push({ row, cells });
      if (brokenAt || rows.length >= mostRows) parser.abort();
    },
  });
  return { rows, brokenAt };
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
  // The parser takes one kind of line end, and sees a quotation mark only straight after a separator.
  const lines = text.replace(/\r\n?/g, '\n').replace(/(?<=[,;|]) +"/g, '"');
  const top = lines.slice(0, 4 * SAMPLE_BYTES);
  const [best] = SEPARATORS.map((delimiter) => ({
    delimiter,
    sense: sense(split(top, delimiter, TOP_ROWS).rows),
  })).sort((a, b) => b.sense - a.sense);
  const { rows, brokenAt } = split(lines, best?.sense ? best.delimiter : ',', mostRows + TOP_ROWS);
  if (brokenAt)
    throw new UnreadableFile(`A quotation mark in row ${brokenAt} is not closed properly. Export the file again.`);
  if (rows.length >= mostRows + TOP_ROWS) throw new UnreadableFile(tooLong);
  return rows;
}

import { pipeline, Readable } from 'node:stream';
import type { ExportFilter, ListPage, PageQuery } from '@payables/domain';
import { stringify } from 'csv-stringify';

export type Cell = string | number | null | undefined;
export type Rows = AsyncIterable<Cell[]>;

const ROWS_AT_ONCE = 100;

/** Leading zeros, long runs of digits, exponents and the likes of 3-12, which a spreadsheet would rewrite. */
const LOOKS_LIKE_A_VALUE =
  /^(0\d+|\d{12,}|\d+e\d+|\d+([-/.,:]\d+)+|\d+[-/ ]?(jan|feb|ma[ry]|apr|ju[nl]|aug|sep|oct|nov|dec)|(jan|feb|ma[ry]|apr|ju[nl]|aug|sep|oct|nov|dec)[-/ ]?\d+)$/i;

/** Text that a user typed, such as an invoice number. The apostrophe keeps it text, as it does before a formula. */
export const typed = (text: string | null | undefined) => (text && LOOKS_LIKE_A_VALUE.test(text) ? `'${text}` : text);

/** Every item of a list, holding one page in memory and letting other requests in between pages. */
export async function* eachOf<Item>(readPage: (page: PageQuery) => Promise<ListPage<Item>>) {
  let cursor: string | undefined;
  do {
    const page = await readPage({ limit: ROWS_AT_ONCE, cursor });
    yield* page.items;
    cursor = page.nextCursor ?? undefined;
    await new Promise(setImmediate);
  } while (cursor);
}

export function toCsv(rows: Rows, decimal: ExportFilter['decimal']) {
  const [delimiter, mark] = decimal === 'comma' ? [';', ','] : [',', '.'];
  const csv = stringify({
    delimiter,
    // Without the mark, Excel reads the file in the machine's legacy encoding.
    bom: true,
    record_delimiter: 'windows',
    // A spreadsheet may split on another separator than ours, and would then start a cell in the middle of a text.
    quoted_match: /[,;\t\r\n]/,
    escape_formulas: true,
    cast: { number: (value) => ({ value: String(value).replace('.', mark), quoted_match: [] }) },
  });
  // A failure destroys `csv`, which breaks the download off rather than let half a file pass for a whole one.
  return pipeline(Readable.from(rows), csv, () => {});
}

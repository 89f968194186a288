import { foldText, MAX_IMPORTED_VENDORS } from '@payables/domain';
import { readTable, type TableRow, textOf, TOP_ROWS, UnreadableFile } from './table.ts';

/** Headings, folded to letters. Within a column's list, the earlier heading wins: a company's name before its contact's. */
const HEADINGS = {
  name: `vendorname suppliername companyname vendor supplier company displayname name contactname payee
    lieferant firma kreditor fournisseur raisonsociale nom proveedor nombre leverancier naam fornitore ragionesociale nome`,
  email: 'email emailaddress mainemail mail vendoremail supplieremail contactemail emailadresse courriel correo',
  currency: 'currency currencycode wahrung devise moneda valuta',
  town: 'town city billingcity pocity ort stadt ville ciudad plaats citta',
  country: 'country countrycode billingcountry pocountry land pays pais paese',
  terms: 'terms paymentterms netdays daystopay days termsdays zahlungsziel',
};
type Column = keyof typeof HEADINGS;
export type VendorCells = Partial<Record<Column, string>>;

function placesIn(header: string[]) {
  const folded = header.map((cell) => foldText(cell).replace(/[^a-z]/g, ''));
  return Object.entries(HEADINGS).flatMap(([column, headings]) => {
    const heading = headings.split(/\s+/).find((known) => folded.includes(known));
    return heading ? [{ column: column as Column, place: folded.indexOf(heading) }] : [];
  });
}

const headingsIn = ({ cells }: TableRow) => {
  const places = placesIn(cells);
  return places.some(({ column }) => column === 'name') ? places.length : 0;
};
const mostHeadings = (rows: TableRow[]) => Math.max(0, ...rows.slice(0, TOP_ROWS).map(headingsIn));

const TOO_LONG = 'This file has over 5,000 vendors. Split it in two.';

/** The rows under the headings, as text. Whether each makes a vendor is for the caller to say. */
export function readVendorList(bytes: Uint8Array) {
  const table = readTable(textOf(bytes), { sense: mostHeadings, mostRows: MAX_IMPORTED_VENDORS, tooLong: TOO_LONG });
  const most = mostHeadings(table);
  if (most === 0) throw new UnreadableFile('No column is headed "Name" or "Vendor". Add a row of headings.');
  const headerAt = table.findIndex((row) => headingsIn(row) === most);
  const header = table[headerAt]?.cells ?? [];
  const places = placesIn(header);
  const body = table.slice(headerAt + 1).filter(({ cells }) => cells.join() !== header.join());
  if (body.length > MAX_IMPORTED_VENDORS) throw new UnreadableFile(TOO_LONG);
  return {
    unusedColumns: header.filter((heading, at) => heading && !places.some(({ place }) => place === at)),
    rows: body.map(({ cells, row }) => ({
      row,
      /** An unquoted separator inside a name would move every later cell. */
      overruns: cells.slice(header.length).some(Boolean),
      cells: Object.fromEntries(places.map(({ column, place }) => [column, cells[place] ?? ''])) as VendorCells,
    })),
  };
}

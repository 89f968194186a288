/** A business document, such as a purchase order or a remittance advice. Every string is drawn as plain text. */
export interface BusinessDocument {
  /** The company that issues it. */
  issuer: string;
  /** Its name in English, such as "Purchase order". */
  title: string;
  /** Its number. */
  reference: string;
  /** A line in red under the heading, such as "Draft: not an order". */
  caution?: string;
  /** Up to three, side by side. */
  parties: Block[];
  /** Up to four, side by side. */
  facts: Entry[];
  /** Widths are in points, of 499 in all. The one column without a width takes the rest, and may run over pages. */
  columns: Column[];
  rows: string[][];
  /** The last is the grand total. */
  totals: Entry[];
  notes?: Block[];
  /** The issuer's country, which decides the paper size. */
  country?: string;
}

export interface Block {
  label: string;
  text: string;
}

export interface Entry {
  label: string;
  value: string;
}

export interface Column {
  label: string;
  width?: number;
  align?: 'right';
}

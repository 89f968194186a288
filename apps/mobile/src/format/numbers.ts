// Numbers as people type them.

type Mark = '.' | ',';

export const decimalMark: Mark = (0.5).toLocaleString().includes(',') ? ',' : '.';

/** With the locale's decimal mark and no grouping, so that `parseTypedNumber` reads it back exactly. */
export const formatNumber = (value: number, mark = decimalMark) => String(value).replace('.', mark);

const GROUPED: Record<Mark, RegExp> = {
  // Also in lakhs: 1,23,456.
  '.': /^-?[1-9]\d{0,2}(,\d{3})+(\.\d*)?$|^-?[1-9]\d?(,\d{2})+,\d{3}(\.\d*)?$/,
  ',': /^-?[1-9]\d{0,2}(\.\d{3})+(,\d*)?$/,
};

/**
 * Reads a typed number with a decimal point or comma. Blank is undefined; nonsense is NaN. "1,250" could be either,
 * and is read as the locale writes it.
 */
export function parseTypedNumber(text: string, mark = decimalMark): number | undefined {
  const bare = text.replace(/[\s'’]/g, '');
  if (bare === '') return undefined;
  const ungrouped = (decimal: Mark) => Number(bare.replace(decimal === '.' ? /,/g : /\./g, '').replace(',', '.'));
  if (GROUPED[mark].test(bare)) return ungrouped(mark);
  if (/^-?\d*[.,]?\d*$/.test(bare)) return Number(bare.replace(',', '.'));
  const foreign = mark === '.' ? ',' : '.';
  return GROUPED[foreign].test(bare) ? ungrouped(foreign) : NaN;
}

import { fileURLToPath } from 'node:url';

export type Sheet = PDFKit.PDFDocument;

export const INK = { text: '#1A1A1E', grey: '#636368', rule: '#DDDDE4', band: '#F5F5FA', mint: '#7DD3A8' };
export const MARGIN = 48;
/** Leaves room above a continued page for the table's header. */
const TOP = 76;
const BOTTOM = 64;
const LETTER_COUNTRIES = ['US', 'CA', 'MX', 'PH', 'CL', 'CO'];

// The app's typefaces lack much of Latin Extended, Vietnamese above all, so typed text is set in Noto Sans.
const FONTS = {
  serif: '@expo-google-fonts/dm-serif-display/400Regular/DMSerifDisplay_400Regular.ttf',
  plain: '@expo-google-fonts/noto-sans/400Regular/NotoSans_400Regular.ttf',
  strong: '@expo-google-fonts/noto-sans/600SemiBold/NotoSans_600SemiBold.ttf',
};

const STYLES = {
  title: ['serif', 26, INK.text],
  name: ['strong', 15, INK.text],
  total: ['strong', 12, INK.text],
  strong: ['strong', 10, INK.text],
  caution: ['strong', 10, '#BE2B2B'],
  body: ['plain', 10, INK.text],
  label: ['plain', 8.5, INK.grey],
} as const;
export type Style = keyof typeof STYLES;

export async function openSheet(info: PDFKit.DocumentInfo, country = '') {
  const { default: PDFDocument } = await import('pdfkit');
  const sheet = new PDFDocument({
    size: LETTER_COUNTRIES.includes(country) ? 'LETTER' : 'A4',
    margins: { top: TOP, bottom: BOTTOM, left: MARGIN, right: MARGIN },
    bufferPages: true,
    displayTitle: true,
    lang: 'en',
    info,
  });
  for (const [name, file] of Object.entries(FONTS)) sheet.registerFont(name, fileURLToPath(import.meta.resolve(file)));
  return sheet;
}

export const contentWidth = (sheet: Sheet) => sheet.page.width - 2 * MARGIN;

function styled(sheet: Sheet, style: Style) {
  const [font, size, colour] = STYLES[style];
  return sheet.font(font).fontSize(size).fillColor(colour);
}

/** Control and direction characters have no glyph, and could reorder what the reader sees. */
const printable = (text: string) =>
  text
    .normalize('NFC')
    .replaceAll('\t', ' ')
    .replace(/(?!\n)[\p{Cc}\p{Cf}]/gu, '');

export interface PrintArea {
  x: number;
  width: number;
  align?: 'right';
  /** Cuts the text short instead of running on to another page. */
  height?: number;
}

export const measure = (sheet: Sheet, style: Style, text: string, width: number) =>
  styled(sheet, style).heightOfString(printable(text), { width });

export const lineWidth = (sheet: Sheet, style: Style, text: string) =>
  styled(sheet, style).widthOfString(printable(text));

/** Draws text from `y` down, and answers where it ends. */
export const put = (sheet: Sheet, style: Style, text: string, y: number, { x, ...box }: PrintArea) =>
  styled(sheet, style).text(printable(text), x, y, { ...box, ellipsis: box.height !== undefined }).y;

export const rule = (sheet: Sheet, y: number, from = MARGIN, colour = INK.rule) =>
  sheet
    .moveTo(from, y)
    .lineTo(MARGIN + contentWidth(sheet), y)
    .lineWidth(0.5)
    .stroke(colour);

/** `y`, or the top of a new page where `height` no longer fits. */
export const roomFor = (sheet: Sheet, y: number, height: number) =>
  y + height <= sheet.page.maxY() ? y : sheet.addPage().y;

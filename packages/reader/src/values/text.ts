const PLAIN: Record<string, string> = {
  '’': "'",
  '‘': "'",
  '´': "'",
  '–': '-',
  '—': '-',
  '−': '-',
  '‑': '-',
  º: '°',
  ß: 's',
  '\u00a0': ' ',
  '\u202f': ' ',
};

/** Lower case without accents, which OCR drops anyway. Keeps the length, so that offsets still fit the original. */
export function fold(text: string): string {
  return text
    .replace(/[^ -~]/g, (letter) => PLAIN[letter] ?? letter.normalize('NFKD').charAt(0))
    .replace(/[A-Z]/g, (letter) => letter.toLowerCase());
}

/** Letters and digits only, for comparing text whose spaces and punctuation cannot be trusted. */
export const squash = (text: string): string => fold(text).replace(/[^a-z0-9]/g, '');

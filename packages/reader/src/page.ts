/** A rectangle in the units of its page, measured from the top left corner. */
export interface Outline {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface Word {
  text: string;
  box: Outline;
  /** From 0 to 1: how certain OCR was of the word's weakest letter or digit. Absent for a text layer. */
  clarity?: number;
}

/** One upright, deskewed page: words of a printed line share their `y`. */
export interface WordPage {
  width: number;
  height: number;
  words: Word[];
  source: 'text' | 'ocr';
}

/** A rectangle in the units of its page, measured from the top left corner. */
export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface Word {
  text: string;
  box: Box;
}

/** One upright, deskewed page: words of a printed line share their `y`. */
export interface Page {
  width: number;
  height: number;
  words: Word[];
  source: 'text' | 'ocr';
}

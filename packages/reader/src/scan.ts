import type { Outline, WordPage } from './page.ts';

/** A page that was read, with the way back from its words to the picture that people see. */
export interface Scan {
  page: WordPage;
  /** The quarter turns clockwise that stand the picture upright. */
  quarters?: number;
  /** Where a box of `page` lies on the picture, as shares of the picture's width and height. */
  locate(box: Outline): Outline;
}

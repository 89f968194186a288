import type { Box, Page } from './page.ts';

/** A page that was read, with the way back from its words to the picture that people see. */
export interface Scan {
  page: Page;
  /** Where a box of `page` lies on the picture, as shares of the picture's width and height. */
  locate(box: Box): Box;
}

import type { WordPage } from '../../page.ts';

const [WIDTH, HEIGHT, MARGIN] = [600, 840, 40];
const LINE = 15;

/** Text at a position: its left edge, or its right edge where `x` is negative. */
export type Run = [x: number, text: string, size?: number];

/** Sets lines of text on pages, as the PDF reader or OCR would report them. */
export class Printer {
  readonly pages: WordPage[] = [];
  private y = HEIGHT;

  /** `slope` is what is left of a photo's tilt after straightening. */
  constructor(
    private readonly source: WordPage['source'] = 'text',
    private readonly slope = 0,
  ) {}

  line(...runs: Run[]): this {
    if (this.y > HEIGHT - MARGIN) {
      this.pages.push({ width: WIDTH, height: HEIGHT, words: [], source: this.source });
      this.y = MARGIN;
    }
    for (const [edge, printed, size = 10] of runs) {
      const text = this.source === 'ocr' ? printed.normalize('NFD').replace(/\p{M}/gu, '') : printed;
      const letter = size / 2;
      const start = edge < 0 ? -edge - text.length * letter : edge;
      for (const word of text.matchAll(/\S+/g)) {
        const x = start + word.index * letter;
        this.pages.at(-1)?.words.push({
          text: word[0],
          box: { x, y: this.y + x * this.slope, width: word[0].length * letter, height: size },
        });
      }
    }
    this.y += LINE;
    return this;
  }

  gap(): this {
    this.y += 2 * LINE;
    return this;
  }
}

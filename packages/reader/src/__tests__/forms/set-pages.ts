import type { WordPage } from '../../page.ts';

type Blanks = Record<string, string>;

const [MARGIN, LINE, SIZE, LARGE, COLUMN] = [30, 14, 9, 14, 5.6];
const ITEMS_A_PAGE = 32;
const FIGURE =
  /^\W*(?:[A-Z]{3} )?\{(?:[qpa]|l[tg]|disc|sub|ship|off|net|tax\d?|total|paid|rest|owed|carry|tip|tipped|cash|change)\}/;

/** Sets a form's lines as words with boxes. Figures keep their right edge, and all else its left. */
export function setPages(body: string, blanks: Blanks, items: Blanks[], isTill: boolean): WordPage[] {
  const pages: WordPage[] = [];
  let y = 0;
  const turnPage = () => {
    pages.push({ width: isTill ? 270 : 600, height: isTill ? 500 : 840, words: [], source: 'text' });
    y = MARGIN;
  };

  function print(line: string, item?: Blanks) {
    let free = 0;
    for (const { 0: cell, index } of line.replace(/^[*+<>](?![* ]\*|\*| Tip)/, ' ').matchAll(/\S+(?: \S+)*/g)) {
      const text = cell.replace('^', '').replace(/\{(\w+)\}/g, (_, name: string) => item?.[name] ?? blanks[name] ?? '');
      const height = cell.startsWith('^') ? LARGE : SIZE;
      const letter = isTill ? COLUMN : height / 2;
      const wanted =
        MARGIN + (FIGURE.test(cell) ? (index + cell.length) * COLUMN - text.length * letter : index * COLUMN);
      const start = Math.max(wanted, free);
      for (const word of text.matchAll(/\S+/g)) {
        const box = { x: start + word.index * letter, y: y - height / 2, width: word[0].length * letter, height };
        pages.at(-1)?.words.push({ text: word[0], box });
      }
      free = start + text.length * letter + height * 1.2;
    }
    y += LINE;
  }

  const lines = body.split('\n');
  const marked = (mark: RegExp) => lines.filter((line) => mark.test(line));
  const [itemLine, underItem] = [/^\*(?!\*)/, /^\+.*\{(?!tip)/];
  turnPage();
  for (const line of lines) {
    if (line.startsWith('>') || underItem.test(line)) continue;
    if (!itemLine.test(line)) print(line);
    else
      for (const [index, item] of items.entries()) {
        for (const part of [line, ...marked(underItem)]) print(part, item);
        if ((index + 1) % ITEMS_A_PAGE > 0 || index === items.length - 1) continue;
        for (const foot of marked(/^>/)) print(foot, item);
        turnPage();
        for (const head of marked(/^[<>]/)) print(head, item);
      }
  }
  return pages;
}

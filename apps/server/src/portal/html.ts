/** Markup that is safe to send. Everything else that goes into a page is escaped. */
export class Markup {
  constructor(readonly source: string) {}
}

export type Part = Markup | Part[] | string | number | false | null | undefined;

function spell(part: Part): string {
  if (part instanceof Markup) return part.source;
  if (Array.isArray(part)) return part.map(spell).join('');
  return part === false ? '' : String(part ?? '').replace(/[&<>"']/g, (sign) => `&#${sign.charCodeAt(0)};`);
}

/** The template's own indentation is dropped, since it would be a third of the page. */
export const html = (fixed: TemplateStringsArray, ...parts: Part[]) =>
  new Markup(fixed.map((piece, index) => piece.replace(/\s*\n\s*/g, ' ') + spell(parts[index])).join(''));

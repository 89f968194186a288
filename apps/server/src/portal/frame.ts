import { html, Markup } from './html.ts';
import { STYLE } from './style.ts';
import type { Visit } from './visit.ts';

// Kept out of the template, because the content security policy names these exact bytes by their hash.
const styleSheet = new Markup(`<style>${STYLE}</style>`);

export const frame = (title: string, content: Markup) =>
  html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        ${styleSheet}
      </head>
      <body>
        <main>${content}</main>
      </body>
    </html>`;

export const whomToAsk = ({ contact, buyer }: Visit) =>
  contact
    ? html`${contact.name} at ${buyer.name} (<a href="mailto:${contact.email}">${contact.email}</a>)`
    : html`your contact at ${buyer.name}`;

const notice = (title: string, advice: Markup) =>
  frame(
    title,
    html`<h1>${title}</h1>
      <section><p>${advice}</p></section>`,
  );

export const unknownPage = () =>
  notice('This link does not work', html`Check that you copied the whole link, or ask its sender for a new one.`);

export const endedPage = (visit: Visit) =>
  notice('This link has ended', html`It has expired or was withdrawn. Ask ${whomToAsk(visit)} for a new one.`);

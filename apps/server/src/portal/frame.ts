import { html, Markup, type Part } from './html.ts';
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

export const masthead = ({ buyer }: Visit) =>
  html`<p class="buyer"><span aria-hidden="true">${[...buyer.name][0]}</span>${buyer.name}</p>`;

export const whomToAsk = ({ contact, buyer }: Visit) =>
  contact
    ? html`${contact.name} at ${buyer.name} (<a href="mailto:${contact.email}">${contact.email}</a>)`
    : html`your contact at ${buyer.name}`;

export const plainPage = (title: string, advice: Part, visit?: Visit) =>
  frame(
    title,
    html`${visit && masthead(visit)}
      <h1>${title}</h1>
      <section><p>${advice}</p></section>`,
  );

export const unknownPage = () =>
  plainPage('This link does not work', 'Check that you copied the whole link, or ask its sender for a new one.');

export const endedPage = (visit: Visit) =>
  visit.order.status === 'cancelled'
    ? plainPage(
        'This order was cancelled',
        html`Deliver nothing on it. This link has ended, so for questions ask ${whomToAsk(visit)}.`,
        visit,
      )
    : plainPage(
        'This link has ended',
        html`It has expired, or was replaced or withdrawn. Look for a newer email, or ask ${whomToAsk(visit)}.`,
        visit,
      );

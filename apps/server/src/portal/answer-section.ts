import { spellDay } from '@payables/domain';
import { fromJson } from '#platform/database/json';
import { html } from './html.ts';
import { clipped, commentField, dayOf, field, notice, refusalOf, type Refused } from './parts.ts';
import type { Visit } from './visit.ts';

const QUOTED = 500;

function proposalNotice({ link, buyer, order }: Visit) {
  if (!link.proposal || !order.awaitedBy) return null;
  const { state, date } = fromJson(link.proposal);
  const [proposed, agreed] = [spellDay(date), spellDay(order.deliveryDate)];
  if (state === 'accepted') return notice('good', 'New date accepted', `Deliver by ${proposed}.`);
  if (state === 'refused') return notice('bad', 'New date not accepted', `${buyer.name} needs this by ${agreed}.`);
  return notice('info', `You proposed ${proposed}`, `Until ${buyer.name} accepts it, ${agreed} stands.`);
}

/** What the vendor has answered so far. */
export function answerNotices(visit: Visit) {
  const { link } = visit;
  const accepted = link.acknowledgement && fromJson(link.acknowledgement);
  const declined = link.decline && fromJson(link.decline);
  return [
    accepted && notice('good', 'Acknowledged', `By ${accepted.name} on ${dayOf(visit, accepted.at)}.`),
    declined && notice('bad', `Declined on ${dayOf(visit, declined.at)}`, clipped(declined.comment, QUOTED)),
    proposalNotice(visit),
  ];
}

const acknowledging = ({ order }: Visit, path: string, refused?: Refused) =>
  html`<h2>${order.revision > 1 ? 'Confirm this revision' : 'Confirm this order'}</h2>
    <form method="post" action="${path}/acknowledge">
      ${field('Your name', 'name', html`autocomplete="name" maxlength="200" required`, refused)}
      <button>Acknowledge order</button>
    </form>`;

const proposing = ({ today }: Visit, path: string, refused?: Refused) =>
  html`<details ${refused && 'open'}>
    <summary>Propose another delivery date</summary>
    <form method="post" action="${path}/propose">
      ${field('Delivery date', 'date', html`type="date" min="${today}" required`, refused)}
      ${commentField('Comment (optional)', null, refused)}
      <button class="plain">Propose date</button>
    </form>
  </details>`;

const declining = ({ buyer }: Visit, path: string, refused?: Refused) =>
  html`<details ${refused && 'open'}>
    <summary>Can’t supply this order?</summary>
    <form method="post" action="${path}/decline">
      ${commentField(`Tell ${buyer.name} why`, 'required', refused)}
      <button class="plain bad">Decline order</button>
    </form>
  </details>`;

export function answerForms(visit: Visit, path: string, refused?: Refused) {
  const { awaitsAnswer, order, link } = visit;
  if (!awaitsAnswer && !order.awaitedBy) return null;
  return html`<section class="screen" id="answer">
    ${awaitsAnswer && acknowledging(visit, path, refusalOf('acknowledge', refused))}
    <div>
      ${order.awaitedBy && proposing(visit, path, refusalOf('propose', refused))}
      ${awaitsAnswer && !link.decline && declining(visit, path, refusalOf('decline', refused))}
    </div>
  </section>`;
}

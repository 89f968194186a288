// The vendor's pages. The link is the only credential, and opening it changes nothing.
import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { acknowledgeForm, declineForm } from '@payables/domain';
import type { FastifyInstance, FastifyReply } from 'fastify';
import { signedLinkId } from '#features/purchase-orders';
import { openScope } from '#platform/scope';
import type { Services } from '#platform/services';
import { writeUnattended } from '#platform/write';
import { acknowledge, decline } from './answer-order.ts';
import { endedPage, unknownPage } from './frame.ts';
import type { Markup } from './html.ts';
import { orderPage } from './order-page.ts';
import { FONT_FILES, STYLE } from './style.ts';
import { readVisit } from './visit.ts';

const styleHash = createHash('sha256').update(STYLE).digest('base64');
const HEADERS = {
  'content-security-policy': `default-src 'none'; style-src 'sha256-${styleHash}'; font-src 'self'; form-action 'self'; base-uri 'none'; frame-ancestors 'none'`,
  'cache-control': 'no-store',
  'referrer-policy': 'no-referrer',
  'x-robots-tag': 'noindex',
};
const FORM_BYTES = 64 * 1024;
const ANSWERS = [
  { action: 'acknowledge', field: 'name', rule: acknowledgeForm.shape.name, record: acknowledge },
  { action: 'decline', field: 'comment', rule: declineForm.shape.comment, record: decline },
] as const;

type ByToken = { Params: { token: string }; Body: unknown };

const pathOf = (token: string) => `/portal/${token}`;
const show = (reply: FastifyReply, status: number, page: Markup) =>
  reply.code(status).type('text/html; charset=utf-8').send(page.source);

async function findLink(services: Services, token: string) {
  const linkId = signedLinkId(services, token);
  if (!linkId) return undefined;
  const company = await services.db
    .selectFrom('portalLinks')
    .innerJoin('companies', 'companies.id', 'portalLinks.companyId')
    .selectAll('companies')
    .where('portalLinks.id', '=', linkId)
    .executeTakeFirst();
  return company && { linkId, company };
}

function serveAnswers(portal: FastifyInstance, services: Services) {
  for (const { action, field, rule, record } of ANSWERS) {
    portal.post<ByToken>(`/:token/${action}`, async ({ params: { token }, body }, reply) => {
      const found = await findLink(services, token);
      if (!found) return show(reply, 404, unknownPage());
      const typed = (body instanceof URLSearchParams && body.get(field)) || '';
      const entry = rule.safeParse(typed);
      const visit = await writeUnattended(services, found.company.id, async (tx) => {
        const current = await readVisit(tx, found.linkId);
        if (current.isLive && current.awaitsAnswer && entry.success) await record(tx, current, entry.data);
        return current;
      });
      if (!visit.isLive) return show(reply, 410, endedPage(visit));
      if (entry.success) return reply.redirect(pathOf(token), 303);
      const message = entry.error.issues.map((issue) => issue.message).join(' ');
      return show(reply, 422, orderPage(visit, pathOf(token), { field, typed, message }));
    });
  }
}

export const portalPages = (services: Services) => async (portal: FastifyInstance) => {
  portal.addHook('onRequest', async (_request, reply) => void reply.headers(HEADERS));
  portal.addContentTypeParser(
    'application/x-www-form-urlencoded',
    { parseAs: 'string', bodyLimit: FORM_BYTES },
    (_request, body: string, done) => done(null, new URLSearchParams(body)),
  );

  for (const [name, file] of Object.entries(FONT_FILES)) {
    portal.get(`/fonts/${name}`, async (_request, reply) => {
      const bytes = await readFile(new URL(import.meta.resolve(file)));
      return reply.type('font/ttf').header('cache-control', 'public, max-age=604800').send(bytes);
    });
  }
  portal.get<ByToken>('/:token', async ({ params: { token } }, reply) => {
    const found = await findLink(services, token);
    if (!found) return show(reply, 404, unknownPage());
    const visit = await readVisit(openScope(services, services.db, found.company, null), found.linkId);
    return visit.isLive ? show(reply, 200, orderPage(visit, pathOf(token))) : show(reply, 410, endedPage(visit));
  });
  serveAnswers(portal, services);
  portal.all('/*', async (_request, reply) => show(reply, 404, unknownPage()));
};

// The vendor's pages. The link is the only credential, and opening it changes no status.
import { readFile } from 'node:fs/promises';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { readUpload, storeBytes } from '#features/media';
import { linkedPdf, signedLinkId } from '#features/purchase-orders';
import { Refusal } from '#platform/errors';
import { uploadedBytes } from '#platform/http/upload';
import { type CompanyScope, openScope } from '#platform/scope';
import type { Services } from '#platform/services';
import { type CompanyTx, writeUnattended } from '#platform/write';
import { acknowledge, decline, propose } from './answer-order.ts';
import type { Typed } from './form.ts';
import { endedPage, plainPage, unknownPage, whomToAsk } from './frame.ts';
import { guardPortal, show } from './guards.ts';
import { html } from './html.ts';
import { invoicePage } from './invoice-page.ts';
import { extensionOf, orderPage } from './order-page.ts';
import { FONT_FILES } from './style.ts';
import { requireRoom, takeFile, takeQuantities } from './take-invoice.ts';
import { noteOpening, readVisit, type Visit } from './visit.ts';

type ByToken = { Params: { token: string; id?: string }; Querystring: { part?: string; invoiced?: string } };

interface Call {
  request: FastifyRequest<ByToken>;
  reply: FastifyReply;
  scope: CompanyScope;
  visit: Visit;
  /** Of the order's page. */
  path: string;
}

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

/** Lets only a link that works through to `answer`. */
const linked =
  (services: Services, answer: (call: Call) => unknown) => async (request: Call['request'], reply: FastifyReply) => {
    const { token } = request.params;
    const found = await findLink(services, token);
    if (!found) return show(reply, 404, unknownPage());
    const scope = openScope(services, services.db, found.company, null);
    const visit = await readVisit(scope, found.linkId);
    if (!visit.isLive) return show(reply, 410, endedPage(visit));
    return answer({ request, reply, scope, visit, path: `/portal/${token}` });
  };

const sendFile = (reply: FastifyReply, filename: string, mediaType: string, bytes: Uint8Array) =>
  reply.type(mediaType).header('content-disposition', `attachment; filename="${filename}"`).send(bytes);

function servePages(portal: FastifyInstance, services: Services) {
  const get = (tail: string, answer: (call: Call) => unknown) =>
    portal.get<ByToken>(`/:token${tail}`, linked(services, answer));

  get('', async ({ request: { method, query }, reply, scope, visit, path }) => {
    if (method === 'GET' && !visit.link.openedAt)
      await writeUnattended(services, scope.company.id, (tx) => noteOpening(tx, visit));
    return show(reply, 200, orderPage(visit, path, { part: Number(query.part ?? 1), justInvoiced: !!query.invoiced }));
  });
  get('/invoice', ({ reply, visit, path }) => show(reply, 200, invoicePage(visit, path)));
  get('/pdf', async ({ reply, scope, visit }) => {
    const { filename, content } = await linkedPdf(scope, visit.link.id);
    return sendFile(reply, filename, 'application/pdf', content);
  });
  get('/files/:id', async ({ request, reply, scope, visit }) => {
    const file = visit.files.find(({ id }) => id === request.params.id);
    if (!file) return show(reply, 404, plainPage('This file is not shared', html`Ask ${whomToAsk(visit)}.`, visit));
    const { bytes, mediaType } = await readUpload(scope, file.fileKey);
    const filename = `${visit.order.number}-attachment-${visit.files.indexOf(file) + 1}.${extensionOf(mediaType)}`;
    return sendFile(reply, filename, mediaType, bytes);
  });
}

type Work = (tx: CompanyTx, visit: Visit, typed: Typed) => Promise<void>;

/** Each form does its slow work first, and answers with what is left to do under the company's lock. */
const FORMS: Record<string, (call: Call) => Work | Promise<Work>> = {
  acknowledge: () => acknowledge,
  decline: () => decline,
  propose: () => propose,
  invoice: () => takeQuantities,
  async 'invoice-file'({ request, scope, visit }) {
    const bytes = await uploadedBytes(request);
    requireRoom(visit, 'file');
    const file = await storeBytes(scope, bytes);
    return (tx, current) => takeFile(tx, current, file);
  },
};

function serveForms(portal: FastifyInstance, services: Services) {
  for (const [action, prepare] of Object.entries(FORMS)) {
    const isInvoice = action.startsWith('invoice');
    const answer = async (call: Call) => {
      const { request, reply, scope, visit, path } = call;
      const typed = request.body instanceof URLSearchParams ? Object.fromEntries(request.body) : {};
      try {
        const work = await prepare(call);
        const isLive = await writeUnattended(services, scope.company.id, async (tx) => {
          const current = await readVisit(tx, visit.link.id);
          if (current.isLive) await work(tx, current, typed);
          return current.isLive;
        });
        return isLive
          ? reply.redirect(isInvoice ? `${path}?invoiced=1` : path, 303)
          : show(reply, 410, endedPage(visit));
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        const refused = { action, typed, reasons: error.reasons };
        const page = isInvoice ? invoicePage(visit, path, refused) : orderPage(visit, path, { refused });
        return show(reply, error.status, page);
      }
    };
    portal.post<ByToken>(`/:token/${action}`, linked(services, answer));
  }
}

/** Left out of the OpenAPI document. */
const UNLISTED = { schema: { hide: true } };

export const portalPages = (services: Services) => async (portal: FastifyInstance) => {
  await guardPortal(portal, services);
  for (const [name, file] of Object.entries(FONT_FILES)) {
    portal.get(`/fonts/${name}`, UNLISTED, async (_request, reply) => {
      const bytes = await readFile(new URL(import.meta.resolve(file)));
      return reply.type('font/ttf').header('cache-control', 'public, max-age=604800').send(bytes);
    });
  }
  servePages(portal, services);
  serveForms(portal, services);
  portal.all('/*', UNLISTED, async (_request, reply) => show(reply, 404, unknownPage()));
};

// What holds for every answer of the portal, whichever route gives it.
import { createHash } from 'node:crypto';
import rateLimit from '@fastify/rate-limit';
import type { FastifyError, FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { signedLinkId } from '#features/purchase-orders';
import { sharedCounting } from '#platform/http/shared-rate-store';
import type { Services } from '#platform/services';
import { plainPage } from './frame.ts';
import type { Markup } from './html.ts';
import { STYLE } from './style.ts';

const styleHash = createHash('sha256').update(STYLE).digest('base64');
const HEADERS = {
  'content-security-policy': `default-src 'none'; style-src 'sha256-${styleHash}'; font-src 'self'; form-action 'self'; base-uri 'none'; frame-ancestors 'none'`,
  'cache-control': 'no-store',
  'referrer-policy': 'no-referrer',
  'x-robots-tag': 'noindex',
};
const FORM_BYTES = 64 * 1024;
const PAGES_A_MINUTE = 600;
const COSTLY_A_MINUTE = 30;

export const show = (reply: FastifyReply, status: number, page: Markup) =>
  reply.code(status).type('text/html; charset=utf-8').send(page.source);

const isCostly = ({ method, routeOptions }: FastifyRequest) =>
  method === 'POST' || /\/(pdf|files)\b/.test(routeOptions.url ?? '');

function explain(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  const { statusCode = 500 } = error;
  if (statusCode === 429) return show(reply, 429, plainPage('Too many requests', 'Wait a minute, then try again.'));
  if (statusCode < 500)
    return show(reply, statusCode, plainPage('That could not be sent', 'Go back and check the form.'));
  request.log.error({ stack: error.stack, route: request.routeOptions.url }, 'request failed');
  return show(reply, 500, plainPage('Something went wrong', 'Go back and try again in a moment.'));
}

export async function guardPortal(portal: FastifyInstance, services: Services) {
  portal.addHook('onRequest', async (_request, reply) => void reply.headers(HEADERS));
  portal.setErrorHandler(explain);
  portal.addContentTypeParser(
    'application/x-www-form-urlencoded',
    { parseAs: 'string', bodyLimit: FORM_BYTES },
    (_request, body: string, done) => done(null, new URLSearchParams(body)),
  );
  await portal.register(rateLimit, {
    ...sharedCounting(services, 'portal'),
    timeWindow: 60_000,
    max: (request) => (isCostly(request) ? COSTLY_A_MINUTE : PAGES_A_MINUTE),
    // By link, since behind a proxy all vendors share one address. Whoever has no true link is counted by address.
    keyGenerator(request) {
      const { token = '' } = request.params as { token?: string };
      return `${isCostly(request)} ${signedLinkId(services, token) ?? request.ip}`;
    },
  });
}

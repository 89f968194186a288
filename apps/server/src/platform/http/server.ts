import { existsSync } from 'node:fs';
import helmet from '@fastify/helmet';
import multipart from '@fastify/multipart';
import rateLimit from '@fastify/rate-limit';
import staticFiles from '@fastify/static';
import swagger from '@fastify/swagger';
import Fastify, { type FastifyInstance, type FastifyRequest } from 'fastify';
import { jsonSchemaTransform, validatorCompiler } from 'fastify-type-provider-zod';
import { notFound } from '../errors.ts';
import type { Services } from '../services.ts';
import { answerError } from './answer-error.ts';
import { answerWriter } from './answer-writer.ts';
import type { Route } from './route.ts';
import { sharedCounting } from './shared-rate-store.ts';

/** An upload past the limit is still read this far, so that the client sees its 413. */
const DRAINED_UPLOAD_BYTES = 25 * 1024 * 1024;
/** Time enough for 10 MB at 150 kbit/s. */
const SLOWEST_REQUEST_MS = 10 * 60_000;

/** A portal link is a credential, so its path is cut short too. */
const pathOf = ({ url }: { url: string }) => url.replace(/\?.*|(?<=\/portal\/).*/is, '');

export async function createServer(services: Services, routes: Route[], webFolder?: string) {
  const { logLevel, isDemo, trustProxy, requestsAMinute } = services.settings;
  const app = Fastify({
    trustProxy,
    bodyLimit: 4 * 1024 * 1024,
    requestTimeout: SLOWEST_REQUEST_MS,
    frameworkErrors: (_error, request, reply) => answerError(notFound('address'), request, reply),
    // No query, header or body is logged, since links and tokens travel there.
    logger: { level: logLevel, serializers: { req: (request) => ({ method: request.method, url: pathOf(request) }) } },
  });
  app.setValidatorCompiler(validatorCompiler).setSerializerCompiler(answerWriter).setErrorHandler(answerError);
  // While the server stops, a connection that is kept alive after its last answer would hold it up for over a minute.
  app.addHook('onResponse', async () => {
    if (!app.server.listening) app.server.closeIdleConnections();
  });

  // An action has no body, yet many clients label every POST as JSON.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, body: string, done) =>
    parseJson(request, body || '{}', done),
  );

  await app.register(helmet, {
    contentSecurityPolicy: {
      directives: {
        imgSrc: ["'self'", 'data:', 'blob:'],
        mediaSrc: ["'self'", 'blob:'],
        connectSrc: ["'self'", 'data:', 'blob:'],
        fontSrc: ["'self'"],
        styleSrc: ["'self'", "'unsafe-inline'"],
        upgradeInsecureRequests: null,
      },
    },
  });
  if (!isDemo)
    await app.register(rateLimit, {
      max: requestsAMinute,
      timeWindow: 60_000,
      ...sharedCounting(services, 'requests'),
    });
  await app.register(multipart, { limits: { fileSize: DRAINED_UPLOAD_BYTES, files: 1, parts: 10 } });
  await app.register(swagger, {
    transform: jsonSchemaTransform,
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Payables API', version: '1' },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
  });
  await app.register(async (api) => serveApi(api, services, routes), { prefix: '/api' });

  const hasWebApp = webFolder !== undefined && existsSync(webFolder);
  if (hasWebApp) await app.register(staticFiles, { root: webFolder, preCompressed: true });
  app.setNotFoundHandler((request, reply) => {
    if (hasWebApp && isScreen(request)) return reply.sendFile('index.html');
    throw notFound('address');
  });
  return app;
}

const isScreen = (request: FastifyRequest) => request.method === 'GET' && !/^\/(api|_expo|assets)\//.test(request.url);

function serveApi(api: FastifyInstance, services: Services, routes: Route[]) {
  api.addHook('onRequest', async (_request, reply) => void reply.header('cache-control', 'no-store'));
  api.get('/health', async () => {
    await services.db.selectFrom('installation').select('id').execute();
    return { status: 'ready' };
  });
  api.get('/openapi.json', async () => api.swagger());
  for (const route of routes) route(api, services);
}

// The kinds of route. Each declares who may call it and its schemas, which also make the OpenAPI document.
import type { Readable } from 'node:stream';
import { errorSchema, idText, type Permission } from '@payables/domain';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import * as z from 'zod';
import type { Database } from '../database/open.ts';
import { broken, notFound } from '../errors.ts';
import { type Member, readScope, type Scope } from '../scope.ts';
import type { Services } from '../services.ts';
import { type Attempt, earlierAnswer, once, type Tx, write } from '../write.ts';
import { authenticate, authorize, type Caller, stillSignedIn } from './authenticate.ts';

export type Route = (app: FastifyInstance, services: Services) => void;

type ParamNames<Path> = Path extends `${string}:${infer Name}/${infer Rest}`
  ? Name | ParamNames<Rest>
  : Path extends `${string}:${infer Name}`
    ? Name
    : never;

interface Shape<Path extends string, Query, Body, Answer> {
  method?: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: Path;
  summary: string;
  query?: z.ZodType<Query>;
  body?: z.ZodType<Body>;
  response?: z.ZodType<Answer>;
  /** Answers 201. */
  creates?: boolean;
}

interface Input<Path, Query, Body> {
  params: Record<ParamNames<Path>, string>;
  query: Query;
  body: Body;
  request: FastifyRequest;
}

type Answering<Answer> = Promise<NoInfer<Answer>>;

function define<Path extends string, Query, Body, Answer, Who>(
  shape: Shape<Path, Query, Body, Answer>,
  admit: ((services: Services, request: FastifyRequest) => Promise<Who>) | null,
  answer: (services: Services, who: Who, input: Input<Path, Query, Body>, reply: FastifyReply) => Promise<unknown>,
): Route {
  const { method = 'POST', path, summary, query, body, response, creates } = shape;
  const status = creates ? 201 : 200;
  const schema = {
    summary,
    tags: path.split('/').slice(1, 2),
    ...(admit && { security: [{ bearer: [] }] }),
    ...(query && { querystring: query }),
    ...(body && { body }),
    response: { ...(response && { [status]: response }), '4xx': errorSchema },
  };
  const admitted = new WeakMap<FastifyRequest, Who>();
  return (app, services) =>
    app.route({
      method,
      url: path,
      schema,
      // Before the body is read, so that a stranger costs nothing and learns nothing.
      async onRequest(request) {
        if (admit) admitted.set(request, await admit(services, request));
        if (!Object.values(request.params as object).every((param) => idText.safeParse(param).success))
          throw notFound('record');
      },
      handler(request, reply) {
        const input = { params: request.params, query: request.query, body: request.body, request } as Input<
          Path,
          Query,
          Body
        >;
        return answer(services, admitted.get(request) as Who, input, reply.code(status));
      },
    });
}

const memberWith = (permission: Permission) => async (services: Services, request: FastifyRequest) =>
  authorize(await authenticate(services, request), permission);

const afterBody = ({ db }: Services, caller: Caller, { method }: FastifyRequest) =>
  method === 'GET' ? caller : stillSignedIn(db, caller);

const scopeOf = (services: Services, user: Member): Promise<Scope> => readScope(services, user.companyId, user);

function attemptOf({ secrets }: Services, userId: string, request: FastifyRequest, content: unknown): Attempt | null {
  const key = request.headers['idempotency-key'];
  if (!['POST', 'PATCH'].includes(request.method) || typeof key !== 'string' || !key) return null;
  if (key.length > 200) throw broken('invalid', 'An Idempotency-Key has at most 200 characters.');
  // The PIN is no part of what is asked for, and is never stored in any form.
  return {
    userId,
    key,
    fingerprint: secrets.sign(JSON.stringify([request.url, { ...(content ?? {}), pin: undefined }])),
  };
}

/** Reads one company's data and changes nothing. GET unless it says otherwise. */
export const query = <Path extends string, Query, Body, Answer>(
  route: Shape<Path, Query, Body, Answer> & {
    access: Permission;
    run(scope: Scope, input: Input<Path, Query, Body>): Answering<Answer>;
  },
) =>
  define({ method: 'GET', ...route }, memberWith(route.access), async (services, admitted, input) => {
    const user = authorize(await afterBody(services, admitted, input.request), route.access);
    return route.run(await scopeOf(services, user), input);
  });

type StoredFile = { bytes: Uint8Array | Readable; mediaType: string };

/** Sends a file in a way that no browser will run as a page. */
const sendFile = (reply: FastifyReply, { bytes, mediaType }: StoredFile) =>
  reply
    .type(mediaType)
    .headers({ 'content-disposition': 'attachment', 'content-security-policy': "sandbox; default-src 'none'" })
    .send(bytes);

/** Answers with a file of one company. */
export const download = <Path extends string, Query>(
  route: Shape<Path, Query, unknown, unknown> & {
    access: Permission;
    run(scope: Scope, input: Input<Path, Query, unknown>): Promise<StoredFile>;
  },
) =>
  define({ method: 'GET', ...route }, memberWith(route.access), async (services, user, input, reply) =>
    sendFile(reply, await route.run(await scopeOf(services, user), input)),
  );

/** Answers with a file for anyone who is signed in, so `run` must check that the caller may have it. */
export const personalDownload = <Path extends string, Query>(
  route: Shape<Path, Query, unknown, unknown> & {
    run(services: Services, caller: Caller, input: Input<Path, Query, unknown>): Promise<StoredFile>;
  },
) =>
  define({ method: 'GET', ...route }, authenticate, async (services, caller, input, reply) =>
    sendFile(reply, await route.run(services, caller, input)),
  );

/** Throws to refuse a command. It has writes of its own, so that a wrong PIN is counted though the command is refused. */
export type Guard<Body> = (
  scope: Scope,
  body: Body,
  write: <Result>(work: (tx: Tx) => Promise<Result>) => Promise<Result>,
) => Promise<void>;

/**
 * Changes one company's data, through the write path. POST unless it says otherwise. Slow work, such as storing a
 * file, goes in `prepare`, which runs before the company is locked; what it returns counts as part of the request.
 */
export const command = <Path extends string, Query, Body, Answer, Prepared = undefined>(
  route: Shape<Path, Query, Body, Answer> & {
    access: Permission;
    guard?: Guard<NoInfer<Body>>;
    prepare?(scope: Scope, input: Input<Path, Query, Body>): Promise<Prepared>;
    run(tx: Tx, input: Input<Path, Query, Body>, prepared: Prepared): Answering<Answer>;
  },
) =>
  define(route, memberWith(route.access), async (services, user, input) => {
    const prepared = (route.prepare && (await route.prepare(await scopeOf(services, user), input))) as Prepared;
    const attempt = attemptOf(services, user.id, input.request, prepared ?? input.body);
    if (route.guard && !(attempt && (await earlierAnswer(services.db, attempt)))) {
      await route.guard(await scopeOf(services, user), input.body, (work) =>
        write(services, user, route.access, null, work),
      );
    }
    return write(services, user, route.access, attempt, (tx) => route.run(tx, input, prepared));
  });

/** For anyone who is signed in, with a company or not. `transact` locks the caller's row and honours an Idempotency-Key. */
export const personal = <Path extends string, Query, Body, Answer>(
  route: Shape<Path, Query, Body, Answer> & {
    run(
      context: {
        services: Services;
        caller: Caller;
        transact<Result>(work: (trx: Database) => Promise<Result>): Promise<Result>;
      },
      input: Input<Path, Query, Body>,
    ): Answering<Answer>;
  },
) =>
  define(route, authenticate, async (services, admitted, input) => {
    const caller = await afterBody(services, admitted, input.request);
    const transact = <Result>(work: (trx: Database) => Promise<Result>) =>
      services.db.transaction().execute(async (trx) => {
        await trx
          .updateTable('users')
          .set((row) => ({ name: row.ref('name') }))
          .where('id', '=', caller.id)
          .execute();
        return once(services, trx, attemptOf(services, caller.id, input.request, input.body), () => work(trx));
      });
    return route.run({ services, caller, transact }, input);
  });

/** For callers who are not signed in. */
export const open = <Path extends string, Query, Body, Answer>(
  route: Shape<Path, Query, Body, Answer> & {
    run(services: Services, input: Input<Path, Query, Body>): Answering<Answer>;
  },
) => define(route, null, (services, _nobody, input) => route.run(services, input));

/** The answer of a route that has nothing to say. */
export const nothing = z.object({});

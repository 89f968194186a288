import type { Reason } from '@payables/domain';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';
import { Refusal } from '../errors.ts';
import { explainOutage } from './outages.ts';

const MAX_REASONS = 50;
const UNFORESEEN = new Refusal(500, [
  { code: 'server_error', message: 'Something went wrong on the server. Try again.' },
]);

function explain(error: FastifyError | Refusal): Refusal | null {
  if (error instanceof Refusal) return error;
  if (hasZodFastifySchemaValidationErrors(error)) {
    const reasons = error.validation.slice(0, MAX_REASONS).map(({ instancePath, message }): Reason => ({
      code: 'invalid',
      message: message ?? 'Check this value.',
      field: instancePath.slice(1).replaceAll('/', '.') || undefined,
    }));
    return new Refusal(422, reasons);
  }
  const { statusCode = 500, message } = error as FastifyError;
  if (statusCode === 413) return new Refusal(413, [{ code: 'too_large', message: 'This request is too large.' }]);
  if (statusCode === 429) return new Refusal(429, [{ code: 'too_fast', message }]);
  return statusCode < 500 ? new Refusal(422, [{ code: 'invalid', message }]) : null;
}

const refuse = (reply: FastifyReply, { status, message, reasons }: Refusal) =>
  reply.code(status).send({ message, reasons });

export function answerError(error: FastifyError | Refusal, request: FastifyRequest, reply: FastifyReply) {
  const refusal = explain(error);
  if (refusal) return refuse(reply, refusal);
  // Only the stack: a database error's other fields can quote the row.
  request.log.error({ stack: error.stack, route: request.routeOptions.url }, 'request failed');
  return refuse(reply, explainOutage(error) ?? UNFORESEEN);
}

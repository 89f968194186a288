import type { Reason } from '@payables/domain';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';
import { Refusal } from '../errors.ts';

const MAX_REASONS = 50;

function explain(error: FastifyError): Refusal | null {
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

export function answerError(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  const refusal = explain(error);
  if (refusal) return reply.code(refusal.status).send({ message: refusal.message, reasons: refusal.reasons });
  // Only the stack: a database error's other fields can quote the row.
  request.log.error({ stack: error.stack, route: request.routeOptions.url }, 'request failed');
  const message = 'Something went wrong on the server. Try again.';
  return reply.code(500).send({ message, reasons: [{ code: 'server_error', message }] });
}

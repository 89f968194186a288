import type { FastifySerializerCompiler } from 'fastify';
import { ResponseSerializationError } from 'fastify-type-provider-zod';
import * as z from 'zod';

/**
 * Checks an answer against its schema, which also drops every field that the schema does not name. The provider's own
 * serializer encodes, which zod cannot compile.
 */
export const answerWriter: FastifySerializerCompiler<z.ZodType> = ({ schema, method, url }) => {
  let compiled: z.ZodType | undefined;
  return (answer) => {
    const { data, error } = (compiled ??= z.compile(schema)).safeParse(answer);
    if (error) throw new ResponseSerializationError(method, url, { cause: error });
    return JSON.stringify(data);
  };
};

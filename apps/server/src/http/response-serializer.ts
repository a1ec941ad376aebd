import type { FastifySerializerCompiler } from 'fastify';
import { z } from 'zod';

/**
 * Validates a response and drops the fields that its schema lacks. The type provider's own serializer does so
 * with `z.encode`, which `z.compile` does not speed up.
 */
export const compileResponseSerializer: FastifySerializerCompiler<z.ZodType> = ({ schema }) => {
  // Compiling on first use keeps a few hundred schemas out of the start-up time.
  let compiledSchema: z.ZodType | undefined;
  return (response) => {
    compiledSchema ??= z.compile(schema);
    return JSON.stringify(compiledSchema.parse(response));
  };
};

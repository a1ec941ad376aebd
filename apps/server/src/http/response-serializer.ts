import type { FastifySerializerCompiler } from 'fastify';
import { z } from 'zod';

/**
 * Validates a response and drops the fields that its schema lacks. The type provider's own serializer does so
 * with `z.encode`, which `z.compile` does not speed up.
 */
export const compileResponseSerializer: FastifySerializerCompiler<z.ZodType> = ({ schema }) => {
  // Compiled on first use, because compiling a few hundred schemas would delay start-up.
  let compiledSchema: z.ZodType | undefined;
  return (response) => {
    compiledSchema ??= z.compile(schema);
    return JSON.stringify(compiledSchema.parse(response));
  };
};

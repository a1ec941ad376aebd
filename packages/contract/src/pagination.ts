import { z } from 'zod';
import { limits } from './limits.ts';

export const pageQuerySchema = z.object({
  limit: z.coerce.number<number>().int().min(1).max(limits.maxPageSize).default(limits.defaultPageSize),
  cursor: z.string().optional(),
});

export type PageQuery = z.output<typeof pageQuerySchema>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<Item>(itemSchema: z.ZodType<Item>): z.ZodType<Page<Item>> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

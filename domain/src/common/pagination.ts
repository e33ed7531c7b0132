import { z } from 'zod';
import { createTextSchema } from './schemas';

export const DEFAULT_PAGE_SIZE = 30;

export interface Page<Item> {
  items: Item[];
  /** The `cursor` query parameter of the following page, or null on the last page. */
  next: string | null;
}

export const pageQuerySchema = z.object({ cursor: z.string().max(1000).optional() });
export type PageQuery = z.infer<typeof pageQuerySchema>;

export const searchQuerySchema = pageQuerySchema.extend({
  query: createTextSchema(0, 200).optional(),
});
export type SearchQuery = z.infer<typeof searchQuerySchema>;

export function createPageSchema<Item>(itemSchema: z.ZodType<Item>): z.ZodType<Page<Item>> {
  return z.object({ items: z.array(itemSchema), next: z.string().nullable() });
}

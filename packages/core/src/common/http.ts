import { z } from 'zod';

export const errorBodySchema = z.object({
    reason: z.string(),
    message: z.string(),
});
export type ErrorBody = z.infer<typeof errorBodySchema>;

export interface Page<Item> {
    items: Item[];
    nextCursor: string | null;
}

export function pageSchema<Item extends z.ZodType>(
    item: Item,
): z.ZodObject<{
    items: z.ZodArray<Item>;
    nextCursor: z.ZodNullable<z.ZodString>;
}> {
    return z.object({
        items: z.array(item),
        nextCursor: z.string().nullable(),
    });
}

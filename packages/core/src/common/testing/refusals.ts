import type { z } from 'zod';

/** What a schema says against a value, each as `field: reason`. */
export const refusalsOf = (schema: z.ZodType, value: unknown) =>
    schema
        .safeParse(value)
        .error?.issues.map(({ path, message }) => `${path}: ${message}`) ?? [];

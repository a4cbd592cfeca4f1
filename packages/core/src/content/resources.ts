import type { z } from 'zod';
import { articleInputSchema, managedArticleSchema } from './articles';
import { partnerServiceSchema } from './partners';
import { conditionSchema, managedMedicineSchema } from './schemas';

export type ContentResource =
    'articles' | 'partner-services' | 'medicines' | 'conditions';

interface ResourceDefinition {
    row: z.ZodObject;
    /** What an editor sends to add a row, and to change one. */
    input: z.ZodObject;
    edit: z.ZodObject;
    deletable: boolean;
}

const partner = partnerServiceSchema.omit({ id: true, sample: true });
const medicine = managedMedicineSchema.omit({ id: true });
const condition = conditionSchema.omit({ id: true });

/** What the content team maintains. Its forms and its routes both follow this. */
export const CONTENT_RESOURCES: Record<ContentResource, ResourceDefinition> = {
    articles: {
        row: managedArticleSchema,
        input: articleInputSchema,
        edit: articleInputSchema.extend({
            revision: managedArticleSchema.shape.revision,
        }),
        deletable: true,
    },
    'partner-services': {
        row: partnerServiceSchema,
        input: partner,
        edit: partner,
        deletable: true,
    },
    medicines: {
        row: managedMedicineSchema,
        input: medicine,
        edit: medicine,
        deletable: false,
    },
    conditions: {
        row: conditionSchema,
        input: condition,
        edit: condition,
        deletable: false,
    },
};

import { z } from 'zod';
import { articleInputSchema, managedArticleSchema } from './articles';
import { partnerServiceSchema } from './partners';
import { conditionSchema, medicineSchema } from './schemas';

export type ContentResource =
    'articles' | 'partner-services' | 'medicines' | 'conditions';

interface ResourceDefinition {
    row: z.ZodObject;
    /** What an editor sends to add a row, and to change one. */
    input: z.ZodObject;
    edit: z.ZodObject;
    /** Two rows that agree in all of these are the same thing twice. */
    identity: string[];
    deletable: boolean;
}

const { revision } = managedArticleSchema.shape;

/** An edit that names its revision is refused if a colleague has saved since. */
function schemasOf(
    saved: z.ZodObject,
    input: z.ZodObject,
): Pick<ResourceDefinition, 'row' | 'input' | 'edit'> {
    return {
        row: saved.extend({ revision }),
        input,
        edit: input.extend({ revision: revision.optional() }),
    };
}

// The app lists active ones only.
const medicine = medicineSchema.extend({ active: z.boolean() });
const condition = conditionSchema.extend({ active: z.boolean().optional() });

/** What the content team maintains. Its forms and its routes both follow this. */
export const CONTENT_RESOURCES: Record<ContentResource, ResourceDefinition> = {
    articles: {
        row: managedArticleSchema,
        input: articleInputSchema,
        edit: articleInputSchema.extend({ revision }),
        identity: ['locale', 'title', 'body'],
        deletable: true,
    },
    'partner-services': {
        ...schemasOf(
            partnerServiceSchema,
            partnerServiceSchema.omit({ id: true, sample: true }),
        ),
        identity: ['category', 'title', 'titleZh', 'url'],
        deletable: true,
    },
    medicines: {
        ...schemasOf(medicine, medicine.omit({ id: true })),
        identity: ['name', 'nameZh'],
        deletable: false,
    },
    conditions: {
        ...schemasOf(condition, condition.omit({ id: true })),
        identity: ['name', 'nameZh'],
        deletable: false,
    },
};

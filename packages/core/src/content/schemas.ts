import { z } from 'zod';
import { idSchema, instantSchema, nameSchema, rowFields } from '../common';

export const conditionSchema = z.object({
    id: idSchema,
    name: nameSchema,
    nameZh: nameSchema,
});
export type Condition = z.infer<typeof conditionSchema>;

export const medicineSchema = conditionSchema.extend({
    sponsorProduct: z.boolean(),
    /** Ids of the conditions that it is prescribed for. */
    conditionTags: z.array(idSchema),
});
export type Medicine = z.infer<typeof medicineSchema>;

/** The names of what one person has chosen, retired entries included. */
export const choicesSchema = z.object({
    medicines: z.array(conditionSchema),
    conditions: z.array(conditionSchema),
});
export type Choices = z.infer<typeof choicesSchema>;

/** Its id is the article's, so two devices mean the same bookmark. */
export const bookmarkSchema = z.object({
    ...rowFields,
    articleId: idSchema,
    createdAt: instantSchema,
});

/** The operator's settings, from `GET /config`. */
export const operatorConfigSchema = z.object({
    hotlineNumber: z.string(),
    messagingUrl: z.string().nullable(),
    privacyPolicyUrl: z.string().nullable(),
    privacyPolicyVersion: z.string(),
    /** The values above are labelled samples that reach nobody. */
    sample: z.boolean(),
    /** False where `GET /weather` has no source, so the app hides the card. */
    hasWeather: z.boolean(),
    /** Set where the operator has an Android app that opens this server's links. */
    androidAppId: z.string().optional(),
});
export type OperatorConfig = z.infer<typeof operatorConfigSchema>;

import { z } from 'zod';
import { idSchema, nameSchema, textSchema } from '../common';

export const PARTNER_CATEGORIES = [
    'food',
    'medical',
    'living',
    'transport',
] as const;
export type PartnerCategory = (typeof PARTNER_CATEGORIES)[number];

// No user name: `https://clinic.example@other.example` opens the second host.
const HTTPS_PAGE = /^https:\/\/[^\s/\\?#@]+([/?#]\S*)?$/i;

/** The only kind of link that content may open. */
export function isHttpsPage(url: string): boolean {
    return HTTPS_PAGE.test(url);
}

const summary = textSchema(300).min(1, 'required');

/** `title` and `summary` are the English ones. */
export const partnerServiceSchema = z.object({
    id: idSchema,
    category: z.enum(PARTNER_CATEGORIES, 'required'),
    title: nameSchema,
    titleZh: nameSchema,
    summary,
    summaryZh: summary,
    url: textSchema(2000).refine(isHttpsPage, 'https_only'),
    active: z.boolean().default(false),
    sample: z.boolean(),
});
export type PartnerService = z.infer<typeof partnerServiceSchema>;

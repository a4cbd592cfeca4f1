import { PARTNER_CATEGORY_NAMES } from '@medication-reminder/core';

export const partners = {
    title: 'Partner services',
    pitch: 'Food, medical care, living and transport',
    outside:
        "Each opens the partner's own website. Your records are not sent to them.",
    categories: PARTNER_CATEGORY_NAMES.en,
    sample: 'Sample, not a real service',
    empty: 'No partner services yet',
    emptyHelp: 'Please look again another day.',
    notOpened: 'This page could not be opened.',
};

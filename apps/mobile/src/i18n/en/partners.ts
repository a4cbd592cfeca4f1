export const partners = {
    title: 'Partner services',
    pitch: 'Food, medical care, living and transport',
    outside:
        "Each opens the partner's own website. Your records are not sent to them.",
    categories: {
        food: 'Food',
        medical: 'Medical care',
        living: 'Living',
        transport: 'Transport',
    },
    sample: 'Sample, not a real service',
    empty: 'No partner services yet',
    emptyHelp: 'Please look again another day.',
    notOpened: 'This page could not be opened.',
};

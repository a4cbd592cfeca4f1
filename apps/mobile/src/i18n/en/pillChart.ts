export const pillChart = {
    open: 'Print a pill chart',
    title: 'A pill chart for the wall',
    help: 'One A4 page of what to take when, in Chinese beside:',
    language: 'The language beside Chinese',
    languages: { en: 'English', id: 'Indonesian', vi: 'Vietnamese' },
    unreviewed:
        'An AI model wrote the translations. Names and notes are printed as typed. Go through the chart with the carer, and check it against the bags.',
    print: 'Print',
    sharePdf: 'Share a PDF',
    fileName: 'pill-chart-{{date}}',
};

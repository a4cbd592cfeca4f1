/** What can stand beside the chart's Chinese, each in its own words. */
export const CHART_LANGUAGES = {
    en: 'English',
    id: 'Bahasa Indonesia',
    vi: 'Tiếng Việt',
} as const;
export type ChartLanguage = keyof typeof CHART_LANGUAGES;

export type Tone =
    | 'primary'
    | 'secondary'
    | 'success'
    | 'warning'
    | 'danger'
    | 'info'
    | 'neutral';

const light = {
    page: '#F8FAFC',
    card: '#FFFFFF',
    text: '#111827',
    textSecondary: '#4B5563',
    hint: '#6B7280',
    border: '#E5E7EB',
    inputBorder: '#868E9B',
    controlBorder: '#C5CDD8',
    divider: '#F3F4F6',
    /** A panel inside a card. */
    inset: '#F8FAFC',
    /** The chosen segment, raised from its track. */
    thumb: '#FFFFFF',
    track: '#E9EDF2',
    scrim: 'rgba(15, 23, 42, 0.5)',
    /** Text and icons on a solid tone. */
    onSolid: '#FFFFFF',
    primary: '#0F6E56',
    primaryTint: '#E9F7F2',
    primaryEdge: '#B5E3D3',
    secondary: '#2563EB',
    secondaryTint: '#EFF6FF',
    secondaryEdge: '#BFDBFE',
    success: '#15803D',
    successTint: '#F0FDF4',
    successEdge: '#BBEBCC',
    warning: '#B45309',
    warningTint: '#FFFBEB',
    warningEdge: '#F8DC94',
    danger: '#B91C1C',
    dangerTint: '#FFF1F1',
    dangerEdge: '#FBC4C4',
    info: '#0369A1',
    infoTint: '#F0F9FF',
    infoEdge: '#BAE0F7',
    neutral: '#4B5563',
    neutralTint: '#F3F4F6',
    neutralEdge: '#E0E3E8',
    // The hero is the same deep teal in both schemes.
    brand: '#0F6E56',
    brandEnd: '#157A6E',
    onBrand: '#FFFFFF',
    brandAccent: '#C2F7FD',
    // No stronger, or white text on them would lose its contrast.
    brandGlow: 'rgba(45, 212, 191, 0.11)',
    brandSky: 'rgba(14, 165, 233, 0.14)',
    brandVeil: 'rgba(255, 255, 255, 0.2)',
    brandShade: 'rgba(0, 0, 0, 0.22)',
};

export type Colors = typeof light;
export type ColorName = keyof Colors;

const dark: Colors = {
    ...light,
    page: '#0B1220',
    card: '#151E2E',
    text: '#F3F4F6',
    textSecondary: '#C3CAD5',
    hint: '#9CA6B5',
    border: '#2A3548',
    inputBorder: '#748096',
    controlBorder: '#46546C',
    divider: '#1F2A3C',
    inset: '#1A2537',
    thumb: '#2F3D54',
    track: '#151E2E',
    scrim: 'rgba(0, 0, 0, 0.7)',
    onSolid: '#07140F',
    primary: '#4FD1A9',
    primaryTint: '#12332D',
    primaryEdge: '#1E5448',
    secondary: '#8AB4FF',
    secondaryTint: '#17284A',
    secondaryEdge: '#284273',
    success: '#6EDB96',
    successTint: '#13301F',
    successEdge: '#215034',
    warning: '#FBBF54',
    warningTint: '#362910',
    warningEdge: '#5C451A',
    danger: '#FF9B9B',
    dangerTint: '#3C1B1F',
    dangerEdge: '#6B3036',
    info: '#6CC6F5',
    infoTint: '#102C3F',
    infoEdge: '#1C4865',
    neutral: '#C3CAD5',
    neutralTint: '#1F2A3C',
    neutralEdge: '#2F3D54',
};

export const palettes = { light, dark };

/** A medicine's own colours, which are the same in both schemes and on paper. */
export const pillColors = {
    white: '#FFFFFF',
    yellow: '#FDE047',
    orange: '#FB923C',
    pink: '#F9A8D4',
    red: '#DC2626',
    brown: '#92592B',
    green: '#4ADE80',
    blue: '#60A5FA',
    purple: '#A78BFA',
    grey: '#9CA3AF',
} as const;
export const PILL_OUTLINE = '#475569';

export const space = {
    xxs: 2,
    xs: 4,
    sm: 8,
    md: 12,
    lg: 16,
    xl: 20,
    xxl: 24,
} as const;
export type Space = keyof typeof space;

export const radius = {
    small: 8,
    row: 12,
    tile: 13,
    button: 14,
    card: 16,
    group: 20,
    sheet: 24,
    pill: 999,
} as const;

export const size = {
    target: 48,
    control: 52,
    tile: 44,
    largeTile: 72,
    icon: 22,
    smallIcon: 16,
    largeIcon: 32,
    tick: 28,
    bar: 8,
    line: 2.5,
    border: 1.5,
    hairline: 1,
    /** On a wide screen the app stays a column of this width. */
    column: 480,
} as const;

export const shadow = {
    card: '0 2px 8px rgba(30, 41, 59, 0.06)',
    thumb: '0 1px 4px rgba(30, 41, 59, 0.2)',
    glow: '0 4px 14px rgba(15, 110, 86, 0.28)',
    raised: '0 6px 24px rgba(15, 23, 42, 0.22)',
} as const;

export const typeScale = {
    title: { size: 28, line: 36, weight: '900' },
    number: { size: 28, line: 34, weight: '900' },
    figure: { size: 22, line: 30, weight: '900' },
    headline: { size: 22, line: 30, weight: '900' },
    panelTitle: { size: 18, line: 26, weight: '900' },
    barTitle: { size: 18, line: 26, weight: '700' },
    section: { size: 17, line: 24, weight: '700' },
    rowTitle: { size: 16, line: 23, weight: '700' },
    body: { size: 16, line: 24, weight: '400' },
    label: { size: 14, line: 20, weight: '700' },
    detail: { size: 14, line: 21, weight: '400' },
    caption: { size: 13, line: 18, weight: '700' },
} as const;
export type TextVariant = keyof typeof typeScale;

export const interFamily = {
    '400': 'Inter_400Regular',
    '700': 'Inter_700Bold',
    '900': 'Inter_900Black',
} as const;

export const LARGE_TEXT_SCALE = 1.25;
export const MAX_TEXT_SCALE = 2;
/** A screen is cramped when its width, divided by the text's scale, is less. */
export const CRAMPED_WIDTH = 230;

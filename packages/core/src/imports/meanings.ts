import {
    VITALS,
    type DayPeriod,
    type GlucoseContext,
    type MainMeal,
    type VitalType,
} from '../vitals';

// What the words of a header, or of a cell that labels its row, mean.

/** `value` is a number whose kind the header does not name. */
export type Role =
    | VitalType
    | 'systolic'
    | 'diastolic'
    | 'value'
    | 'date'
    | 'time'
    | 'zone'
    | 'kind'
    | 'unit'
    | 'occasion'
    | 'note'
    | 'source'
    | 'control'
    | 'id'
    | 'instant'
    | 'series'
    | 'unused';

export interface Occasion {
    period?: DayPeriod;
    context?: GlucoseContext;
    meal?: MainMeal;
}

export interface Meaning extends Occasion {
    role?: Role;
    /** As written, such as `lbs`. */
    unit?: string;
    /** 1 for the first of a sitting. */
    numbered?: number;
    sensor?: boolean;
}

export const AVERAGE =
    /平均|均值|合計|總計|最高|最低|\b(average|avg|mean|total|max|min)(imum)?\b(?<!\/min)/;

/** The first that matches wins, so the narrower come first. */
const ROLES: [Role, RegExp][] = [
    [
        'unused',
        /脈壓|pulse ?pressure|不規則|不整|irregular|目標|target|goal|變化|增減|change|diff|脂|\bfat\b|\bbmi\b|muscle|肌|bone|骨|a1c|糖化|insulin|胰島素|ketone|血酮|variab|duration|description|record ?type|記錄類型|birth|生日|出生/,
    ],
    ['id', /^(record id|紀錄編號)$/],
    ['instant', /^(exact time|精確時間) ?\(utc\)$/],
    ['series', /^(sensor series|連續感測)$/],
    ['zone', /時區|time ?zone|^tz$/],
    ['note', /備註|註記|附註|^筆記|\b(note|comment|remark|memo)s?\b/],
    ['value', /^(數值|value)/],
    ['systolic', /收縮|高壓(?!.*低壓)|\b(sys|sbp)/],
    ['diastolic', /舒張|低壓|\b(dia(stolic)?|dbp)\b/],
    ['bp', /血壓|blood ?pressure|\bbp\b/],
    ['spo2', /血氧|spo2|\bo2\b|oxygen|saturation/],
    ['hr', /脈搏|心跳|心率|心律|\b(pul(se)?|heart ?(rate|beat)|hr|bpm)\b/],
    ['glucose', /血糖|葡萄糖|glucose|sugar|\b(bg|glu)\b|mg\/dl|mmol/],
    ['weight', /體重|weight|\b(kgs?|lbs?)\b/],
    [
        'occasion',
        /時段|時機|餐別|time of day|\b(tags?|context|period|timing)\b|^meal$/,
    ],
    ['date', /日期|時間戳|\b(date|datetime|timestamp)\b|^(day|日)$/],
    ['time', /時間|時刻|\btime\b|measured ?(at|on)/],
    ['kind', /^(項目|類型|種類|vital|type|measurement)$/],
    ['unit', /^(單位|units?)$/],
    ['source', /^(來源|source)$/],
    ['control', /品管|control (test|solution)/],
    ['value', /^(結果|量測值|測量值|result|reading)/],
];

const MEALS: [MainMeal, DayPeriod, RegExp][] = [
    ['breakfast', 'morning', /早[餐飯]|breakfast/],
    ['lunch', 'afternoon', /[午中][餐飯]|lunch/],
    ['dinner', 'evening', /晚[餐飯]|dinner|supper/],
];

const PERIODS: [DayPeriod, RegExp][] = [
    ['morning', /早|上午|晨|起床|空腹|\b(morning|am|fasting)\b/],
    ['evening', /晚|夜|睡前|\b(evening|night|pm|bed ?time)\b/],
    ['afternoon', /午|\b(after)?noon\b/],
];

const CONTEXTS: [GlucoseContext, RegExp][] = [
    ['fasting', /空腹|fasting/],
    ['bedtime', /睡前|bed ?time|before (bed|sleep)/],
    [
        'postMeal',
        /[餐飯]後|\b(after|post)[ -]?(the |a )?(meal|breakfast|lunch|dinner|supper)|\bpc\b/,
    ],
    [
        'beforeMeal',
        /[餐飯]前|\b(before|pre)[ -]?(the |a )?(meal|breakfast|lunch|dinner|supper)|\bac\b/,
    ],
];

const UNIT = /mg\/?dl|mmol(\/l)?|\b(kgs?|lbs?|st|kpa)\b|公斤|磅|台?斤/;
const NUMBERED = [
    /[1一] ?[遍次回]|\b(1st|first)\b|# ?1|^1$/,
    /[2二] ?[遍次回]|\b(2nd|second)\b|# ?2|^2$/,
    /[3三] ?[遍次回]|\b(3rd|third)\b|# ?3|^3$/,
];
const SENSOR = /historic|歷史|sensor|感測/;
const LONGEST_LABEL = 100;

export function plainWords(text: string): string {
    return text
        .normalize('NFKC')
        .replace(/([a-z])([A-Z][a-z])/g, '$1 $2')
        .toLowerCase()
        .replace(/[\s_]+/g, ' ')
        .replace(/(?<=[一-鿿]) (?=[一-鿿])/g, '')
        .trim();
}

function firstOf<Found>(
    table: [Found, RegExp][],
    words: string,
): Found | undefined {
    return table.find(([, pattern]) => pattern.test(words))?.[0];
}

/** Without the fields that the text leaves open, so that meanings can be laid over each other. */
export function given<Fields extends object>(fields: Fields): Fields {
    return Object.fromEntries(
        Object.entries(fields).filter(([, value]) => value),
    ) as Fields;
}

export function occasionOf(text: string): Occasion {
    const words = plainWords(text);
    const [meal, period] =
        MEALS.find(([, , pattern]) => pattern.test(words)) ?? [];
    return given({
        meal,
        period: period ?? firstOf(PERIODS, words),
        context: firstOf(CONTEXTS, words),
    });
}

/** Null for text that says nothing about readings. */
export function meaningOf(text: string): Meaning | null {
    if (text.length > LONGEST_LABEL) return null;
    const words = plainWords(text);
    const role = AVERAGE.test(words) ? 'unused' : firstOf(ROLES, words);
    const isPair =
        /(收縮|高壓|sys).*\/.*(舒張|低壓|dia)/.test(words) && role !== 'unused';
    const meaning = given<Meaning>({
        role: isPair ? 'bp' : role,
        ...occasionOf(text),
        unit: UNIT.exec(words)?.[0],
        numbered: NUMBERED.findIndex((pattern) => pattern.test(words)) + 1,
        sensor: SENSOR.test(words),
    });
    return Object.keys(meaning).length > 0 ? meaning : null;
}

/** The vital that a role measures, if it names one. */
export function vitalOf(role: Role | undefined): VitalType | undefined {
    if (role === 'systolic' || role === 'diastolic') return 'bp';
    return role && role in VITALS ? (role as VitalType) : undefined;
}

/** As in a row of units below the header. */
export function isOnlyUnit(text: string): boolean {
    const words = plainWords(text).replace(/[()[\]]/g, '');
    return (
        UNIT.exec(words)?.[0] === words ||
        Object.values(VITALS).some(({ spellings }) => spellings.includes(words))
    );
}

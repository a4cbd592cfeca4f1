import { i18n } from '@/i18n';
import { listText } from '@/i18n/lists';
import { reasonText } from '@/i18n/reasons';
import {
    contextOf,
    contextsOf,
    formatVital,
    LIMITS_OF_FIELD,
    mealColumnOf,
    mealOf,
    measuresOf,
    VITALS,
    type GlucoseContext,
    type MealColumn,
    type ReadingMark,
    type SensorSpread,
    type SummaryGroup,
    type SummaryGroupName,
    type TargetLimits,
    type VitalField,
    type VitalReading,
    type VitalsSummary,
    type VitalType,
    type VitalValues,
} from '@medication-reminder/core';

export function vitalName(type: VitalType): string {
    return i18n.t(`vitals.types.${type}.name`);
}

export function fieldName(type: VitalType, field: VitalField): string {
    return VITALS[type].v2 ? i18n.t(`vitals.pair.${field}`) : vitalName(type);
}

export function groupName(group: SummaryGroupName): string {
    return i18n.t(`vitals.groups.${group}`);
}

export function columnName(column: MealColumn): string {
    return i18n.t(`vitals.grid.columns.${column}`);
}

/** "Fasting" or "After lunch". Null for a vital without contexts. */
export function contextText(reading: VitalReading): string | null {
    const context = contextOf(reading);
    return mealOf(reading)
        ? columnName(mealColumnOf(reading))
        : context && groupName(context);
}

/** `62–240` */
export function spreadText(
    type: VitalType,
    { lowest, highest }: SensorSpread,
): string {
    return [
        ...new Set([lowest, highest].map((end) => formatVital(type, end))),
    ].join('–');
}

export function sensorsText(
    type: VitalType,
    sensors: SensorSpread,
    wording: 'brief' | 'leftOut',
): string {
    return i18n.t(`vitals.sensors.${wording}`, {
        readings: readingsText(sensors.count),
        spread: spreadText(type, sensors),
    });
}

/** Names one line of a chart, or one row of limits. */
export function seriesName(
    type: VitalType,
    field: VitalField,
    context: GlucoseContext | null,
): string {
    return context ? groupName(context) : fieldName(type, field);
}

export function readingsText(count: number): string {
    return i18n.t('vitals.readings', { count });
}

export function withUnit(type: VitalType, text: string | number): string {
    const { unit } = VITALS[type];
    return unit === '%' ? `${text}%` : `${text} ${unit}`;
}

/** `120/80 mmHg` */
export function valueText(type: VitalType, values: VitalValues): string {
    return withUnit(type, formatVital(type, values));
}

export function markText({ kind, side }: ReadingMark): string {
    return kind === 'danger'
        ? i18n.t(`vitals.marks.danger.${side}`)
        : i18n.t(`vitals.marks.outside.${side}`);
}

/** The cause of a refusal, with the range that the field allows. */
export function refusalText(
    type: VitalType,
    field: VitalField,
    reason: string,
): string {
    const { min, max } = VITALS[type][field] ?? VITALS[type].v1;
    return reasonText(`${reason}:${withUnit(type, `${min}–${max}`)}`, 'vitals');
}

export function groupText(type: VitalType, group: SummaryGroup): string {
    return i18n.t('vitals.summary.spoken', {
        name: groupName(group.name),
        readings: readingsText(group.count),
        mean: valueText(type, group.mean),
        lowest: formatVital(type, group.lowest),
        highest: formatVital(type, group.highest),
    });
}

export function changeText(
    type: VitalType,
    { from, to, by }: NonNullable<VitalsSummary['change']>,
): { title: string; detail: string } {
    const signed = by > 0 ? `+${by}` : String(by).replace('-', '−');
    return {
        title: i18n.t('vitals.summary.change', { by: withUnit(type, signed) }),
        detail: i18n.t('vitals.summary.changeDetail', { from, to }),
    };
}

function limitsText(type: VitalType, low: string, high: string): string {
    const under = VITALS[type].targetExcludesHigh;
    if (!high) return low && i18n.t('vitals.target.atLeast', { low });
    if (!low)
        return i18n.t(`vitals.target.${under ? 'below' : 'atMost'}`, { high });
    return i18n.t(`vitals.target.${under ? 'fromToUnder' : 'between'}`, {
        low,
        high,
    });
}

function targetText(type: VitalType, limits: TargetLimits): string {
    const fields = measuresOf(type).map(([field]) => field);
    const [lows = [], highs = []] = (['low', 'high'] as const).map((side) =>
        fields.map((field) =>
            String(limits[LIMITS_OF_FIELD[field][side]] ?? ''),
        ),
    );
    // "under 130/80" reads best, but only when both numbers have the limit.
    if (
        [lows, highs].every(
            (side) => side.every(Boolean) || !side.some(Boolean),
        )
    )
        return limitsText(
            type,
            lows.filter(Boolean).join('/'),
            highs.filter(Boolean).join('/'),
        );
    return listText(
        fields.map((field, index) => {
            const text = limitsText(
                type,
                lows[index] ?? '',
                highs[index] ?? '',
            );
            return text && `${fieldName(type, field)} ${text}`;
        }),
    );
}

/** The targets of every context of a type. Empty when there is none. */
export function targetsText(
    type: VitalType,
    limitsOf: (context: GlucoseContext | null) => TargetLimits | null,
): string {
    return listText(
        contextsOf(type).map((context) => {
            const limits = limitsOf(context);
            const name = context ? `${groupName(context)} ` : '';
            return limits && name + targetText(type, limits);
        }),
    );
}

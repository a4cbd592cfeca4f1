import {
    isCompleteNumber,
    readTypedVital,
    vitalReadingSchema,
    VITALS,
    type DayPeriod,
    type GlucoseContext,
    type VitalField,
    type VitalReading,
    type VitalType,
} from '../vitals';
import { copiedIds, untimedInstant } from './copied';

/** One line of a paper log. */
export interface PaperLine {
    date: string;
    period: DayPeriod;
    round: number;
}

export interface PaperBox {
    name: VitalField | 'companion';
    type: VitalType;
    field: VitalField;
}

export type TypedLine = Partial<Record<PaperBox['name'], string>>;

export function boxesOf(type: VitalType, withCompanion: boolean): PaperBox[] {
    const { v2, companion } = VITALS[type];
    const boxes: PaperBox[] = [{ name: 'v1', type, field: 'v1' }];
    if (v2) boxes.push({ name: 'v2', type, field: 'v2' });
    if (companion && withCompanion)
        boxes.push({ name: 'companion', type: companion, field: 'v1' });
    return boxes;
}

/** With digits alone: a full number moves on, and a first 0 leaves the box, or a whole line, empty. */
export function afterTyping(
    { name, type, field }: PaperBox,
    text: string,
): { text: string; moves: 'box' | 'line' | null } {
    if (/^[0０]$/.test(text))
        return { text: '', moves: name === 'v1' ? 'line' : 'box' };
    return { text, moves: isCompleteNumber(type, field, text) ? 'box' : null };
}

export interface PaperProblem {
    box: PaperBox;
    reason: string;
}

interface Circumstances {
    boxes: PaperBox[];
    glucoseContext: GlucoseContext | null;
    timeZone: string;
    now: Date;
}

/** The readings of the lines that are filled in, and the first fault of each line that has one. */
export function readPaperLines(
    lines: readonly (PaperLine & { typed: TypedLine })[],
    { boxes, glucoseContext, ...place }: Circumstances,
): { readings: VitalReading[]; problems: (PaperProblem | undefined)[] } {
    const idOf = copiedIds();
    const readings: VitalReading[] = [];
    const problems = lines.map(
        ({ typed, ...line }): PaperProblem | undefined => {
            const filled = boxes.filter(({ name }) => typed[name]?.trim());
            const takenAt = untimedInstant(
                { ...line, context: glucoseContext },
                place,
            ).toISOString();
            for (const type of new Set(filled.map((box) => box.type))) {
                const own = boxes.filter((box) => box.type === type);
                const [first = '', second] = own.map(({ name }) => typed[name]);
                const {
                    v1,
                    v2,
                    problems: [problem],
                } = readTypedVital(type, { v1: first, v2: second });
                if (problem)
                    return {
                        box:
                            own.find(({ field }) => field === problem.field) ??
                            own[0]!,
                        reason: problem.reason,
                    };
                const measured = { type, v1: v1!, v2, takenAt };
                const row = {
                    ...measured,
                    id: idOf(measured),
                    updatedAt: place.now.toISOString(),
                    timeZone: place.timeZone,
                };
                readings.push(
                    vitalReadingSchema.parse({
                        ...row,
                        glucoseContext,
                        source: 'import',
                    }),
                );
            }
            return undefined;
        },
    );
    return { readings, problems };
}

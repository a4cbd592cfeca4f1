import { confirmLeaving, useLeaveGuard } from '@/components/form';
import { showError, showToast } from '@/components/ui';
import { i18n } from '@/i18n';
import {
    boxesOf,
    readPaperLines,
    shiftDate,
    VITALS,
    type DayPeriod,
    type GlucoseContext,
    type PaperBox,
    type PaperLine,
    type PaperProblem,
    type TypedLine,
    type VitalType,
} from '@medication-reminder/core';
import { useCallback, useState } from 'react';
import { useToday } from '../clock/ownerClock';
import { serverNow, useRecordOwner } from '../records';
import { saveAndTell } from '../records/saveAndTell';
import { addition, removal, withoutHeld } from './storeReadings';

const WEEK = 7;

/** How her paper is laid out. */
export interface PaperLayout {
    type: VitalType;
    context: GlucoseContext;
    withPulse: boolean;
    twice: boolean;
    weeksBack: number;
}

export interface ShownLine extends PaperLine {
    key: string;
    typed: TypedLine;
    problem?: PaperProblem;
}

interface PaperWeek {
    layout: PaperLayout;
    change: (changes: Partial<PaperLayout>) => void;
    boxes: PaperBox[];
    lines: ShownLine[];
    dirty: boolean;
    enter: (key: string, box: PaperBox, text: string) => void;
    /** Gives the first line that has a fault, if it could not save. */
    save: () => Promise<ShownLine | undefined>;
}

function periodsOf({ type, context }: PaperLayout): DayPeriod[] {
    if (!VITALS[type].contexts) return ['morning', 'evening'];
    if (context === 'fasting') return ['morning'];
    return context === 'bedtime'
        ? ['evening']
        : ['morning', 'afternoon', 'evening'];
}

const NOTHING_TYPED: TypedLine = {};

export function usePaperWeek(firstType: VitalType): PaperWeek {
    const today = useToday();
    const { timeZone } = useRecordOwner();
    const [layout, setLayout] = useState<PaperLayout>({
        type: firstType,
        context: 'fasting',
        withPulse: true,
        twice: false,
        weeksBack: 0,
    });
    const [typed, setTyped] = useState<Record<string, TypedLine>>({});
    const [problems, setProblems] = useState<
        Record<string, PaperProblem | undefined>
    >({});
    const dirty = Object.values(typed).some((line) =>
        Object.values(line).some(Boolean),
    );
    useLeaveGuard(dirty);

    const { type, context, withPulse, twice, weeksBack } = layout;
    const boxes = boxesOf(type, withPulse);
    const rounds = twice && VITALS[type].homeWeek ? [0, 1] : [0];
    const dates = Array.from({ length: WEEK }, (_, day) =>
        shiftDate(today, day + 1 - WEEK * (weeksBack + 1)),
    );
    const lines = dates.flatMap((date) =>
        periodsOf(layout).flatMap((period) =>
            rounds.map((round): ShownLine => {
                const key = `${date} ${period} ${round}`;
                return {
                    key,
                    date,
                    period,
                    round,
                    typed: typed[key] ?? NOTHING_TYPED,
                    problem: problems[key],
                };
            }),
        ),
    );

    const enter = useCallback(
        (key: string, { name }: PaperBox, text: string) => {
            setTyped((before) => ({
                ...before,
                [key]: { ...before[key], [name]: text },
            }));
            setProblems((before) => ({ ...before, [key]: undefined }));
        },
        [],
    );

    async function save(): Promise<ShownLine | undefined> {
        const glucoseContext = VITALS[type].contexts ? context : null;
        const read = readPaperLines(lines, {
            boxes,
            glucoseContext,
            timeZone,
            now: serverNow(),
        });
        const checked = lines.map((line, index) => ({
            ...line,
            problem: read.problems[index],
        }));
        setProblems(
            Object.fromEntries(
                checked.map(({ key, problem }) => [key, problem]),
            ),
        );
        const faulty = checked.find(({ problem }) => problem);
        if (faulty) return faulty;
        const fresh = await withoutHeld(read.readings).catch((error: unknown) =>
            showError(error, 'imports'),
        );
        if (fresh?.length === 0) showToast(i18n.t('imports.nothingNew'));
        const message = i18n.t('imports.saved', { count: fresh?.length });
        if (
            fresh &&
            (fresh.length === 0 ||
                (await saveAndTell(fresh.map(addition), message, () =>
                    fresh.map(removal),
                )))
        )
            setTyped({});
        return undefined;
    }

    // Another layout could hide what she typed, or give it another meaning.
    async function change(changes: Partial<PaperLayout>): Promise<void> {
        const onlyAdds = changes.twice || changes.withPulse;
        if (dirty && !onlyAdds && !(await confirmLeaving())) return;
        if (!onlyAdds) setTyped({});
        setProblems({});
        setLayout({ ...layout, ...changes });
    }

    return { layout, change, boxes, lines, dirty, enter, save };
}

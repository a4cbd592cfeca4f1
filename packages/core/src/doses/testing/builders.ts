import { visitSchema, type Visit } from '../../visits';
import {
    listDoses,
    type Dose,
    type DoseMark,
    type RecordedDose,
} from '../listDoses';
import { asNeededDose, recordDose } from '../marking';
import { assemblePlans, revisePlan } from '../revisions';
import { medPlanSchema, type MedPlan } from '../schemas';
import { staySchema, type Stay } from '../stays';

/** `taipei('03-10 08:00')`, in 2027. The 10th of March is a Wednesday. */
export const taipei = (wallClock: string) =>
    new Date(`2027-${wallClock.replace(' ', 'T')}+08:00`);

/** The reverse of `taipei`. */
export const inTaipei = (at: string | number | Date) =>
    new Date(new Date(at).getTime() + 8 * 3_600_000)
        .toISOString()
        .slice(5, 16)
        .replace('T', ' ');

export const timesOf = (doses: readonly Dose[]) =>
    doses.map(({ scheduledAt }) => inTaipei(scheduledAt));

let count = 0;
export const nextId = () =>
    `00000000-0000-4000-8000-${String(++count).padStart(12, '0')}`;

/** Daily at 08:00 from the 1st of March, unless `fields` say otherwise. */
export function aPlan(fields: Partial<MedPlan> = {}): MedPlan {
    const createdAt = fields.createdAt ?? taipei('03-01 00:00').toISOString();
    return medPlanSchema.parse({
        id: nextId(),
        customName: 'Sample',
        doseText: '1 tablet',
        times: ['08:00'],
        startDate: '2027-03-01',
        timeZone: 'Asia/Taipei',
        createdAt,
        updatedAt: createdAt,
        ...fields,
    });
}

export function aVisit(at: Date, fields: Partial<Visit> = {}): Visit {
    return visitSchema.parse({
        id: nextId(),
        hospital: 'Sample Hospital',
        at: at.toISOString(),
        leadMinutes: 60,
        updatedAt: taipei('03-01 00:00').toISOString(),
        ...fields,
    });
}

/** Without `to`, it still lasts. */
export function aStay(from: string, to?: string): Stay {
    return staySchema.parse({
        id: nextId(),
        from: taipei(from).toISOString(),
        to: to && taipei(to).toISOString(),
        updatedAt: taipei(from).toISOString(),
    });
}

export function dosesOf(
    plans: MedPlan[],
    from: string,
    to: string,
    now = from,
    recorded: RecordedDose[] = [],
) {
    return listDoses(plans, recorded, {
        from: taipei(from),
        to: taipei(to),
        now: taipei(now),
    });
}

export function doseAt(plan: MedPlan, due: string): Dose {
    const from = taipei(due);
    const [dose] = listDoses([plan], [], {
        from,
        to: new Date(+from + 1),
        now: from,
    });
    if (!dose) throw new Error(`No dose at ${due}`);
    return dose;
}

export const marked = (
    plan: MedPlan,
    due: string,
    status: DoseMark = 'taken',
    actedAt = due,
) => recordDose(doseAt(plan, due), status, taipei(actedAt));

export const recordAsNeeded = (plan: MedPlan, id: string, at: Date) =>
    recordDose(asNeededDose(plan, id, at), 'taken', at);

/** The plan after its dose of `from` was moved. */
export function withMove(plan: MedPlan, from: string, to: string): MedPlan {
    const { revisions } = revisePlan(plan, {}, taipei(from));
    const move = {
        from: taipei(from).toISOString(),
        to: taipei(to).toISOString(),
    };
    return assemblePlans([
        ...revisions.slice(0, -1),
        { ...revisions.at(-1)!, move },
    ])[0]!;
}

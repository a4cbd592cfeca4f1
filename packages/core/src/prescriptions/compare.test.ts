import { describe, expect, test } from 'vitest';
import {
    changedFields,
    finalDate,
    medPlanSchema,
    revisePlan,
    type MedPlan,
} from '../doses';
import { aPlan } from '../doses/testing/builders';
import { sampleCase } from '../doses/testing/sampleCase';
import {
    newPlanFields,
    renewalChanges,
    reverseChanges,
    type Lasting,
} from './apply';
import { comparePrescription, verdictOn } from './compare';
import { draftsOf, NOW } from './testing/drafting';
import { usedIn } from './usedIn';

const { plans: hers } = sampleCase();
const all = Object.values(hers);
const MONTH: Lasting = { days: 28, whole: true };
const NORVASC = 'BC21571100;1;QD;PO;28';

const compare = (lines: string[], plans = all) =>
    comparePrescription(draftsOf(lines, plans), plans, NOW);
const scannedPlan = (line: string, lasting: Lasting = null) =>
    aPlan({
        createdAt: NOW.toISOString(),
        ...newPlanFields(draftsOf([line])[0], '1 顆', lasting),
    });

function changesTo(plan: MedPlan, line: string, lasting: Lasting = MONTH) {
    const [{ draft, otherBrand }] = compare([line], [plan]).pairings;
    return renewalChanges({
        draft,
        plan,
        renames: otherBrand,
        doseText: `${draft.fields.amount} 顆`,
        lasting,
        today: '2027-01-11',
    });
}

test.each([
    ['same', 'amlodipine', NORVASC],
    ['same', 'metformin', 'BC071521G0;1;BID;PC;56'],
    ['same', 'alendronate', 'BC23167100;1;QW;PO;4'],
    ['changed', 'amlodipine', 'BC21571100;2;QD;PO;56'],
    ['changed', 'amlodipine', 'BC21571100;1;BID;PO;56'],
    ['changed', 'amlodipine', 'BC21571100;1;HS;PO;28'],
    ['changed', 'amlodipine', 'BC21571100;1;QD;AC;28'],
    ['changed', 'amlodipine', 'BC00002100;1;QD;PO;28'],
    ['changed', 'warfarin', 'AC55271100;1;QD;PO;28'],
    ['unclear', 'warfarin', 'AC55271100;1;ASORDER;PO;21'],
    ['unclear', 'nitroglycerin', 'BC20802100;1;PRN;SL;25'],
    ['new', 'none', 'BC22886100;1;HS;PO;28'],
])('is %s beside her typed plan of %s: %s', (verdict, name, line) => {
    const [{ draft, plan }] = compare([line]).pairings;
    expect([verdictOn(draft, plan), plan]).toEqual([
        verdict,
        hers[name] ?? null,
    ]);
});

test('lists what is no longer on it, but for paused and removed plans', () => {
    const plans = [
        hers.amlodipine,
        hers.metformin,
        aPlan({ active: false }),
        aPlan({ removed: true }),
    ];
    expect(compare([NORVASC], plans).unlisted).toEqual([hers.metformin]);
});

test('points out another brand of the same ingredient', () => {
    for (const plan of [hers.amlodipine, scannedPlan(NORVASC)]) {
        expect(
            compare(['AC00001100;1;QD;PO;28'], [plan]).pairings,
        ).toMatchObject([{ plan, otherBrand: true }]);
        expect(compare([NORVASC], [plan]).pairings).toMatchObject([
            { plan, otherBrand: false },
        ]);
    }
});

test('points out a combination that holds what she already takes, and replaces nothing', () => {
    expect(compare(['BC26467100;1;QD;PO;28']).pairings).toMatchObject([
        { plan: null, overlaps: [hers.amlodipine] },
    ]);
    const combination = scannedPlan('BC26467100;1;QD;PO;28');
    expect(compare([NORVASC], [combination]).pairings).toMatchObject([
        { plan: null, overlaps: [combination] },
    ]);
});

test('a name inside a longer one is another medicine', () => {
    const plan = aPlan({ customName: '可得安穩' });
    expect(
        compare(['BC23373100;1;QD;PO;28'], [plan]).pairings[0].plan,
    ).toBeNull();
});

test('knows a product in another pack, which the table lacks', () => {
    const plan = scannedPlan(NORVASC);
    expect(compare(['BC215711G0;1;QD;PO;28'], [plan]).pairings).toMatchObject([
        { plan, otherBrand: false, draft: { fields: { customName: '脈優' } } },
    ]);
});

test('one medicine on two lines finds each of its plans', () => {
    const lines = ['BC21571100;1;QAM;PO;28', 'BC21571100;2;HS;PO;56'];
    const plans = lines.map((line) => scannedPlan(line));
    expect(
        compare(lines.reverse(), plans).pairings.map(({ plan }) => plan),
    ).toEqual(plans.reverse());
});

describe('renewing', () => {
    test('the same medicine keeps her times, and gives a plan without an end none', () => {
        const plan = { ...hers.amlodipine, times: ['21:30'] };
        expect(Object.keys(changesTo(plan, NORVASC))).toEqual(['drug']);
    });

    test('lengthens a plan that would end, or lifts its end for a refillable prescription', () => {
        const plan = scannedPlan(NORVASC, MONTH);
        const endAfter = (lasting: Lasting) =>
            finalDate(revisePlan(plan, changesTo(plan, NORVASC, lasting), NOW));
        expect([finalDate(plan), endAfter(MONTH), endAfter(null)]).toEqual([
            '2027-02-08',
            '2027-03-08',
            null,
        ]);
    });

    test('an unclear line moves no dose', () => {
        expect(
            Object.keys(
                changesTo(hers.amlodipine, 'BC21571100;2;ASORDER;PO;21'),
            ),
        ).toEqual(['drug']);
    });

    test.each([
        [
            'amlodipine',
            'BC21571100;2;BID;PO;112',
            {
                amount: 2,
                times: ['08:00', '19:00'],
                customName: '脈優 Amlodipine',
            },
        ],
        [
            'amlodipine',
            'AC00001100;1;QD;PO;28',
            { customName: '他牌', look: null },
        ],
        [
            'warfarin',
            'AC55271100;1;QN;PO;28',
            { course: null, amount: 1, times: ['19:00'] },
        ],
    ])(
        '%s as %s makes a valid plan, and can be taken back',
        (name, line, fields) => {
            const changes = changesTo(hers[name], line);
            const revised = medPlanSchema.parse(
                revisePlan(hers[name], changes, NOW),
            );
            expect(revised).toMatchObject(fields);
            const undone = revisePlan(
                revised,
                reverseChanges(hers[name], changes),
                NOW,
            );
            expect(changedFields(undone, hers[name])).toEqual({});
        },
    );
});

test('a typed prescription proposes what each plan uses', () => {
    expect(
        [hers.metformin, hers.warfarin, hers.nitroglycerin].map((plan) =>
            usedIn(plan, 28, NOW),
        ),
    ).toEqual([56, 21, null]);
});

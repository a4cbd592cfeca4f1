import type { MedPlan } from '../../doses';
import { taipei } from '../../doses/testing/builders';
import { sampleDrugs, type Drug } from '../../drugs';
import { draftOf, type Draft } from '../drafts';
import { readPrescription, type ScannedPrescription } from '../read';
import { usualTimes } from '../usualTimes';
import { paperText } from './papers';

export const NOW = taipei('01-11 15:00');

/** Made up: amlodipine under another name, and Norvasc at twice the strength. */
const MADE_UP: Drug[] = [
    {
        ...sampleDrugs()[0],
        code: 'AC00001100',
        name: 'OTHERPINE TABLETS',
        nameZh: '他牌錠',
    },
    {
        ...sampleDrugs()[0],
        code: 'BC00002100',
        ingredients: 'AMLODIPINE (BESYLATE) 10 MG',
    },
];

export function scanned(
    ...paper: Parameters<typeof paperText>
): ScannedPrescription {
    const reading = readPrescription([paperText(...paper)]);
    if (!reading.ok) throw new Error(reading.reason);
    return reading;
}

/** As drafted on 11 January at 15:00, for a patient with these plans. */
export function draftsOf(
    lines: string[],
    plans: MedPlan[] = [],
    days = 28,
): Draft[] {
    const drugs = [...sampleDrugs(), ...MADE_UP];
    const usual = usualTimes(plans, NOW);
    const now = { date: '2027-01-11', time: '15:00' };
    return scanned(lines).items.map((item) =>
        draftOf(
            item,
            drugs.find(({ code }) => code === item.code),
            { days, usual, now },
        ),
    );
}

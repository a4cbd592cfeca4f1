// Made-up prescriptions, as the text of their codes.

export const PERSON = {
    name: '許功蓋',
    id: 'A123456789',
    born: '0420101',
    diagnoses: 'I10#E119',
};

interface Header {
    refillable?: boolean;
    date?: string;
    days?: number | string;
    note?: string;
}

export const drugLines = (drugs: string[]) =>
    drugs.map((drug) => `${drug};`).join('');

/** Each drug is `code;dose;frequency;route;total`. The date is 11 January 2027. */
export function paperText(
    drugs: string[],
    { refillable = false, date = '1160111', days = 28, note = '' }: Header = {},
): string {
    const { name, id, born, diagnoses } = PERSON;
    return `0000000000;${refillable ? 2 : 1};04;${name};${id};${born};AB;${date};0018;${days};B24;${diagnoses};0000000000;${note};${drugLines(drugs)}`;
}

export const SIX_DRUGS = [
    'BC21571100;1;QD;PC;28',
    'BC071521G0;1.00;BIDPC;PO;56',
    'BC23373100;1;QAM;PO;28',
    'BC22886100;1;HS;PO;28',
    'BC226101G0;.5;QD;PO;14',
    'BC23167100;1;QW(2);AC;4',
];

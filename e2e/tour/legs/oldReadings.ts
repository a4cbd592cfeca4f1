import { chooseFile } from '../../support/imports';
import type { Words } from '../../support/tour';
import { front, press, type Step } from '../steps';
import type { Leg } from '../stops';

const SHEET =
    '日期,血壓,血糖\n3月1日,128/82,110\n3月2日,80/120,\n平均,128/82,110';

export const bringSheet =
    ({ imports }: Words): Step =>
    (page) =>
        chooseFile(
            front(page).getByRole('button', { name: imports.file.title }),
            '我的紀錄.csv',
            SHEET,
        );

export function oldReadings(words: Words): Leg {
    const { imports } = words;
    return {
        visitor: 'patient',
        stops: [
            {
                route: 'vitals/import',
                views: {
                    '': {},
                    question: {
                        by: [bringSheet(words)],
                        shows: imports.questionHelp,
                    },
                    preview: {
                        by: [press('{{date}}2027{{date}}')],
                        shows: imports.errors.average,
                    },
                    saved: {
                        by: [press(imports.add_other)],
                        shows: imports.saved_other,
                    },
                },
            },
            { route: 'vitals/paper' },
        ],
    };
}

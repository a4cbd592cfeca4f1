import { paperText } from '../../../packages/core/src/prescriptions/testing/papers';
import type { Words } from '../../support/tour';
import { dismiss, open, paste, press, tick, type Step } from '../steps';
import type { Leg } from '../stops';

/** Its last pick-up is open on the day of the tour. */
export const PAPER = paperText(
    ['BC21571100;1;QD;PC;28', 'BC07107421;X1;HS;OU;1'],
    {
        refillable: true,
        date: '1160115',
    },
);

export function prescriptions(words: Words): Leg {
    const { scan, pickUps, common } = words;
    const saved: Step = (page) =>
        page.getByRole('button', { name: common.undo }).waitFor();
    return {
        visitor: 'new patient',
        stops: [
            {
                route: 'medications/scan',
                views: {
                    '': {},
                    refused: {
                        by: [press(scan.paste.open), ...paste(words, '{}')],
                        opens: 'PasteSheet',
                        shows: scan.problems.electronic.title,
                    },
                    another: {
                        by: paste(words, PAPER),
                        shows: scan.another.question,
                    },
                    old: {
                        by: [press(scan.another.no)],
                        opens: 'askWhenCollected',
                    },
                    drafts: {
                        by: [press(scan.old.earlier)],
                        shows: scan.blanks.fill,
                    },
                    draft: {
                        by: [press(scan.blanks.fill)],
                        opens: 'LineSheet',
                    },
                    printed: {
                        by: [
                            dismiss,
                            (page) =>
                                page
                                    .getByRole('button', { name: scan.skip })
                                    .last()
                                    .click(),
                            press(pickUps.form.printed),
                        ],
                        shows: pickUps.form.last,
                    },
                },
            },
            {
                route: 'medications',
                before: [press(scan.review.confirm), saved],
                views: {
                    open: { shows: pickUps.last },
                    book: {
                        by: [press(pickUps.collected)],
                        opens: 'useCollect',
                    },
                },
            },
            {
                route: 'medications/refillable',
                views: {
                    typed: { by: [tick('')], shows: pickUps.form.total },
                    remove: {
                        by: [
                            press(common.save),
                            saved,
                            (page) => page.goto('/app/medications'),
                            open(pickUps.states.ahead),
                            press(pickUps.form.remove),
                        ],
                        opens: 'useRefillEditor',
                    },
                },
            },
        ],
    };
}

import type { Words } from '../../support/tour';
import { choose, dismiss, open, press, tick, type } from '../steps';
import { type Leg } from '../stops';

export function planShapes({
    common,
    dosing,
    medications,
    planEditor,
    planList,
}: Words): Leg {
    const { editor, repeat } = medications;
    const askWay = press('{{way}}…', 'radio');
    const way = (name: string) => press(`${name}{{example}}`, 'radio');
    return {
        visitor: 'patient',
        stops: [
            {
                route: 'medications',
                views: {
                    details: {
                        by: [open('{{name}}Warfarin')],
                        opens: 'PlanSheet',
                    },
                    'pill box': {
                        by: [dismiss, choose(medications.views.week)],
                        shows: planList.week.notInBox,
                    },
                },
            },
            {
                route: 'medications/plan',
                views: {
                    ways: { by: [dismiss, askWay], opens: 'ChoiceSheet' },
                    taper: {
                        by: [
                            way(repeat.taper),
                            tick(editor.presets.breakfast),
                            type(planEditor.amount, '2'),
                            press(common.save),
                        ],
                        shows: medications.errors.unit_required,
                    },
                    ...Object.fromEntries(
                        (
                            ['hourly', 'alternate', 'cycle', 'monthly'] as const
                        ).map((pattern) => [
                            pattern,
                            { by: [askWay, way(repeat[pattern])] },
                        ]),
                    ),
                    'by weekday, and the look': {
                        by: [
                            askWay,
                            way(repeat.byWeekday),
                            open(planEditor.about.title),
                            press(dosing.colors.pink, 'radio'),
                        ],
                        shows: dosing.shapes.hexagon,
                    },
                },
            },
        ],
    };
}

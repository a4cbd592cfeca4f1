import type { BrowserContextOptions } from '@playwright/test';
import type { Visitor, Words } from '../support/tour';
import { forgetRecords, network, type Step } from './steps';

interface View {
    /** The way here from the view before. */
    by?: Step[];
    /** Words that prove it was reached. */
    shows?: string;
    /** The source file of the sheet or dialog, named once for each that it holds. */
    opens?: string;
}

interface Stop {
    /** As the navigator writes it. `:name` is filled in from the visitor's records. */
    route: string;
    before?: Step[];
    /** Each is checked in turn. Left out, the screen as it opens. */
    views?: Record<string, View>;
}

/** One device's walk. */
export interface Leg {
    visitor: Visitor;
    /** Left out, it is 18:40 on 10 March, and the server holds its samples. */
    now?: Date;
    device?: BrowserContextOptions;
    meetsRefusals?: boolean;
    stops: Stop[];
}

export const at = (...routes: string[]): Stop[] =>
    routes.map((route) => ({ route }));

/** On a device that holds nothing: the wait, then the server's failure. */
export const unansweredIn =
    ({ common }: Words) =>
    (
        route: string,
        by: Step[] = [],
        failure = common.loadFailed,
        view = '',
    ): Stop => ({
        route,
        before: [network('hangs')],
        views: {
            [`${view} loading`]: { by, shows: common.loading },
            [`${view} failed`]: { by: [network('fails')], shows: failure },
        },
    });

export const newDevice = (first: Stop): Stop => ({
    ...first,
    before: [forgetRecords, ...first.before],
});

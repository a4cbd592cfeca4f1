import { courses } from './courses';
import { doses } from './doses';
import { dosing } from './dosing';
import { edits } from './edits';
import { home } from './home';
import { measuring } from './measuring';
import { medications } from './medications';
import { pickUps } from './pickUps';
import { planList } from './planList';
import { reminders } from './reminders';
import { scan } from './scan';
import { stays } from './stays';
import { sync } from './sync';
import { visits } from './visits';
import { vitals } from './vitals';

/** What Home's checklist and the reminders need beyond the first areas. */
export const texts = {
    courses,
    doses,
    dosing,
    edits,
    home,
    measuring,
    medications,
    pickUps,
    planList,
    reminders,
    scan,
    stays,
    sync,
    visits,
    vitals,
};

// Imported from here, its script leaves these out.
export const fetchAll = (): Promise<object> => import('.');

import type { Words } from '../support/tour';
import { atTheDose } from './legs/atTheDose';
import { dosesAndPlans } from './legs/dosesAndPlans';
import { lostConnection } from './legs/lostConnection';
import { measuring } from './legs/measuring';
import { newcomer } from './legs/newcomer';
import { newPatient } from './legs/newPatient';
import { oldReadings } from './legs/oldReadings';
import { oneTablet } from './legs/oneTablet';
import { patient } from './legs/patient';
import { planShapes } from './legs/planShapes';
import { prescriptions } from './legs/prescriptions';
import { readingsAndTheAccount } from './legs/readingsAndTheAccount';
import { relative } from './legs/relative';
import { remindersAbroad } from './legs/remindersAbroad';
import { silentServer } from './legs/silentServer';
import { atTheClinic, herDaughter, lateMorning } from './legs/tenMedicines';
import { visitor } from './legs/visitor';
import type { Leg } from './stops';

/** Every screen, sheet, dialog and state that a browser can reach. */
export function itinerary(words: Words): Record<string, Leg> {
    return {
        'a visitor': visitor(words),
        'a newcomer': newcomer(words),
        'a new patient': newPatient(words),
        'a patient': patient(words),
        'one tablet': oneTablet(words),
        'ten medicines': lateMorning(words),
        'her week': atTheClinic(words),
        'her daughter': herDaughter(words),
        'the moment of a dose': atTheDose(words),
        'doses and plans': dosesAndPlans(words),
        'the shapes of plans': planShapes(words),
        prescriptions: prescriptions(words),
        'readings and the account': readingsAndTheAccount(words),
        measuring: measuring(words),
        'reminders abroad': remindersAbroad(words),
        'old readings': oldReadings(words),
        'a relative': relative(words),
        'a silent server': silentServer(words),
        'a lost connection': lostConnection(words),
    };
}

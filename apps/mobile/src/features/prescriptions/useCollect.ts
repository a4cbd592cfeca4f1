import { confirm } from '@/components/ui';
import { i18n } from '@/i18n';
import { formatDate } from '@/i18n/dates';
import {
    coveredUntil,
    withCollected,
    type PickUp,
} from '@medication-reminder/core';
import { useNavigation } from '@react-navigation/native';
import { useToday } from '../clock/ownerClock';
import { supplyEdit } from '../medications';
import { useVisits } from '../visits/useVisits';
import { useStock } from './useStock';

/** Gives what "Collected" does: it restocks every medicine of the pick-up. */
export function useCollect(): (pickUp: PickUp) => Promise<void> {
    const today = useToday();
    const navigation = useNavigation();
    const { restocked, save } = useStock();
    const { upcoming } = useVisits();
    return async (pickUp) => {
        const row = withCollected(pickUp, today);
        const supplies = pickUp.items.flatMap(({ plan, total }) =>
            total ? supplyEdit(plan.id, restocked(plan.id, total)) : [],
        );
        const saved = await save(
            [{ table: 'prescriptions', row }, ...supplies],
            i18n.t('pickUps.restocked', { count: supplies.length }),
        );
        const books =
            saved &&
            pickUp.number === pickUp.of &&
            upcoming.length === 0 &&
            (await confirm({
                icon: 'calendar',
                title: i18n.t('pickUps.book.title'),
                message: i18n.t('pickUps.book.message', {
                    day: formatDate(coveredUntil(row)),
                }),
                confirmLabel: i18n.t('pickUps.book.add'),
                cancelLabel: i18n.t('pickUps.book.later'),
            }));
        if (books) navigation.navigate('VisitForm');
    };
}

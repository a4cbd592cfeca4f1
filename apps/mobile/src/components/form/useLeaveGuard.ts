import { i18n } from '@/i18n';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { confirm } from '../ui';

export function confirmLeaving(): Promise<boolean> {
    return confirm({
        title: i18n.t('common.unsaved.title'),
        message: i18n.t('common.unsaved.message'),
        confirmLabel: i18n.t('common.unsaved.leave'),
        cancelLabel: i18n.t('common.unsaved.stay'),
        destructive: true,
    });
}

/**
 * Asks before a form with unsaved text is left. Returns the way to go back
 * without being asked, for after a save.
 */
export function useLeaveGuard(dirty: boolean): () => void {
    const navigation = useNavigation();
    const saved = useRef(false);

    usePreventRemove(dirty, async ({ data }) => {
        if (saved.current || (await confirmLeaving()))
            navigation.dispatch(data.action);
    });

    return () => {
        saved.current = true;
        navigation.goBack();
    };
}

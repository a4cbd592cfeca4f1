import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { confirm } from '../ui';

/**
 * Asks before a form with unsaved text is left. Returns the way to go back
 * without being asked, for after a save.
 */
export function useLeaveGuard(dirty: boolean): () => void {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const saved = useRef(false);

    usePreventRemove(dirty, async ({ data }) => {
        const leave =
            saved.current ||
            (await confirm({
                title: t('common.unsaved.title'),
                message: t('common.unsaved.message'),
                confirmLabel: t('common.unsaved.leave'),
                cancelLabel: t('common.unsaved.stay'),
                destructive: true,
            }));
        if (leave) navigation.dispatch(data.action);
    });

    return () => {
        saved.current = true;
        navigation.goBack();
    };
}

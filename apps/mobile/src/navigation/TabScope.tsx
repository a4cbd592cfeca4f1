import { HiddenTabContext } from '@/lib/hiddenTab';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useCallback, type PropsWithChildren, type ReactNode } from 'react';

export function TabScope({ children }: PropsWithChildren): ReactNode {
    const navigation = useNavigation();
    const { key } = useRoute();
    const isHidden = useCallback(() => {
        const tabs = navigation.getState();
        return tabs?.routes[tabs.index]?.key !== key;
    }, [navigation, key]);
    return <HiddenTabContext value={isHidden}>{children}</HiddenTabContext>;
}

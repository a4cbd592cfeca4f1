import { WhenLoaded } from '@/components/state';
import { Screen } from '@/components/ui';
import { useEffect, type ComponentType, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { create } from 'zustand';

type LaterScreens = typeof import('./laterScreens');

// Not a query, since emptying the cache would close an open form.
const useLaterScreens = create<{ screens?: LaterScreens; failed: boolean }>(
    () => ({ failed: false }),
);

export function fetchLaterScreens(): void {
    useLaterScreens.setState({ failed: false });
    import('./laterScreens').then(
        (screens) => useLaterScreens.setState({ screens }),
        () => useLaterScreens.setState({ failed: true }),
    );
}

function Waiting(): ReactNode {
    const { t } = useTranslation();
    const failed = useLaterScreens((state) => state.failed);
    useEffect(fetchLaterScreens, []);
    return (
        <Screen title={t('common.appName')}>
            <WhenLoaded
                status={failed ? 'unavailable' : 'loading'}
                retry={fetchLaterScreens}
            />
        </Screen>
    );
}

export function later(name: keyof LaterScreens): ComponentType {
    return function LaterScreen(props) {
        const screens = useLaterScreens((state) => state.screens);
        const Loaded = screens?.[name] as ComponentType | undefined;
        return Loaded ? <Loaded {...props} /> : <Waiting />;
    };
}

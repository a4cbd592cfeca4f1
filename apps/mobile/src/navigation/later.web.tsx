import { WhenLoaded } from '@/components/state';
import { Screen } from '@/components/ui';
import { useFetchedScreen, useScripts } from '@/stores/scripts';
import { useEffect, type ComponentType, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

function Waiting({ name }: { name: string }): ReactNode {
    const { t } = useTranslation();
    const { failed, fetch } = useScripts();
    useEffect(() => fetch(name), [fetch, name]);
    return (
        <Screen title={t('common.appName')}>
            <WhenLoaded
                status={failed ? 'unavailable' : 'loading'}
                retry={() => fetch(name)}
            />
        </Screen>
    );
}

export function later(
    name: string,
    StandIn: ComponentType<{ name: string }> = Waiting,
): ComponentType {
    return function LaterScreen(props) {
        const Loaded = useFetchedScreen(name);
        return Loaded ? <Loaded {...props} /> : <StandIn name={name} />;
    };
}

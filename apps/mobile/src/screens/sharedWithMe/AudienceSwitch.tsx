import { Segments } from '@/components/ui';
import { useViewsAnybody } from '@/features/sharedByMe/queries';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

const AUDIENCES = ['Home', 'Family'] as const;

export function AudienceTabs({
    current,
}: {
    current: (typeof AUDIENCES)[number];
}): ReactNode {
    const { t } = useTranslation();
    const navigation = useNavigation();
    return (
        <Segments
            look={current === 'Home' ? 'onBrand' : 'track'}
            label={t('family.audience.label')}
            options={AUDIENCES.map((value) => ({
                value,
                label: t(`family.audience.${value}`),
            }))}
            value={current}
            onChange={(screen) => navigation.navigate('Tabs', { screen })}
        />
    );
}

/** On Home, for a patient who also looks after somebody. */
export function AudienceSwitch(): ReactNode {
    return useViewsAnybody() && <AudienceTabs current="Home" />;
}

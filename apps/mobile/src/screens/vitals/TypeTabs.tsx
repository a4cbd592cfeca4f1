import { Segments } from '@/components/ui';
import { space } from '@/styles/tokens';
import { VITAL_TYPES, type VitalType } from '@medication-reminder/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

interface Props {
    value: VitalType;
    onChange: (type: VitalType) => void;
    deferred?: boolean;
}

export function TypeTabs(props: Props): ReactNode {
    const { t } = useTranslation();
    return (
        <View style={styles.reach}>
            <Segments
                look="underline"
                label={t('vitals.kind')}
                options={VITAL_TYPES.map((type) => ({
                    value: type,
                    label: t(`vitals.types.${type}.short`),
                }))}
                {...props}
            />
        </View>
    );
}

// Reaches into the gutter, so that five tabs fit the narrowest phone.
const styles = StyleSheet.create({ reach: { marginHorizontal: -space.md } });

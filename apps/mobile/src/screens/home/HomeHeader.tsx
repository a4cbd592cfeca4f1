import {
    Avatar,
    Button,
    IconButton,
    Inline,
    Stack,
    Text,
} from '@/components/ui';
import { useProfile } from '@/features/account/useProfile';
import { deviceTimeZone } from '@/lib/timeZone';
import { useNow } from '@/lib/useNow';
import { useIsCramped, useTextScale } from '@/styles/theme';
import { size, space } from '@/styles/tokens';
import { periodOf, toWallClock } from '@medication-reminder/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AsNeededButton } from '../medications/doses/AsNeededDoses';

export function HomeHeader(): ReactNode {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const name = useProfile()?.displayName ?? '';
    const { time } = toWallClock(useNow(), deviceTimeZone());
    const scale = useTextScale();
    // The header does not scroll, so large text must not make it tall.
    const cramped = useIsCramped();
    const flexBasis = size.target * (cramped ? 1.5 : 2.5) * scale;
    const share = {
        label: t('home.share'),
        onPress: () => navigation.navigate('Sharing'),
    };
    return (
        <Inline wrap gap="sm" style={styles.header}>
            <Inline gap="sm" style={[styles.person, { flexBasis }]}>
                <Avatar name={name} />
                <Stack fill style={styles.words}>
                    <Text role="heading" variant="detail">
                        {t(`home.greeting.${periodOf(time)}`)}
                    </Text>
                    {!cramped && (
                        <Text variant="rowTitle" numberOfLines={1}>
                            {name}
                        </Text>
                    )}
                </Stack>
            </Inline>
            <AsNeededButton />
            {scale > 1 ? (
                <IconButton icon="people" color="primary" {...share} />
            ) : (
                <Button compact variant="tinted" {...share} />
            )}
        </Inline>
    );
}

const styles = StyleSheet.create({
    header: { paddingHorizontal: space.lg, paddingVertical: space.xs },
    // If it could also shrink, a phone would never wrap the row.
    person: { flexGrow: 1 },
    words: { rowGap: 0 },
});

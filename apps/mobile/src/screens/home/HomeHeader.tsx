import { Avatar, Button, Inline, Text } from '@/components/ui';
import { useProfile } from '@/features/account/useProfile';
import { space } from '@/styles/tokens';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

export function HomeHeader(): ReactNode {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const name = useProfile()?.displayName ?? '';
    return (
        <Inline style={styles.header}>
            <Avatar name={name} />
            <Text variant="rowTitle" numberOfLines={1} style={styles.name}>
                {name}
            </Text>
            <Button
                compact
                variant="tinted"
                icon="people"
                label={t('home.share')}
                onPress={() => navigation.navigate('Sharing')}
            />
        </Inline>
    );
}

const styles = StyleSheet.create({
    header: { paddingHorizontal: space.lg, paddingVertical: space.sm },
    name: { flex: 1 },
});

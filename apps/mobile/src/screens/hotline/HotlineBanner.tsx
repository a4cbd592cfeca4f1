import {
    Hero,
    Icon,
    IconTile,
    Inline,
    Stack,
    Text,
    Touchable,
} from '@/components/ui';
import { space } from '@/styles/tokens';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

export function HotlineBanner(): ReactNode {
    const { t } = useTranslation();
    const navigation = useNavigation();
    return (
        <Touchable
            aria-label={t('hotline.title')}
            style={styles.banner}
            onPress={() => navigation.navigate('Hotline')}
        >
            <Hero>
                <Inline>
                    <IconTile icon="call" />
                    <Stack gap="xxs" fill>
                        <Text variant="panelTitle" color="onBrand">
                            {t('hotline.title')}
                        </Text>
                        <Text variant="detail" color="onBrand">
                            {t('hotline.pitch')}
                        </Text>
                    </Stack>
                    <Icon name="chevron-forward" color="onBrand" />
                </Inline>
            </Hero>
        </Touchable>
    );
}

const styles = StyleSheet.create({ banner: { marginTop: space.md } });

import { Button, Hero, Text } from '@/components/ui';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export function InviteBanner(): ReactNode {
    const { t } = useTranslation();
    const navigation = useNavigation();
    return (
        <Hero>
            <Text
                role="heading"
                aria-level={2}
                variant="headline"
                color="onBrand"
            >
                {t('sharing.intro.title')}
            </Text>
            <Text color="onBrand">{t('sharing.intro.message')}</Text>
            <Button
                variant="onBrand"
                icon="person-add"
                label={t('sharing.invite.title')}
                onPress={() => navigation.navigate('Invite')}
            />
        </Hero>
    );
}

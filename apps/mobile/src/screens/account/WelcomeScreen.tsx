import { Button, Inline, Row, RowGroup, Screen, Stack } from '@/components/ui';
import { useLanguage } from '@/i18n';
import { usePreferences } from '@/stores/preferences';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { InviteWaiting } from '../sharedWithMe/InviteWaiting';
import { Brand } from './Brand';
import { SignInAgainNotice } from './SignInAgainNotice';

const FEATURES = [
    { name: 'reminders', icon: 'alarm', tone: 'warning' },
    { name: 'vitals', icon: 'heart', tone: 'danger' },
    { name: 'family', icon: 'people', tone: 'secondary' },
] as const;

export function WelcomeScreen(): ReactNode {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const otherLanguage = useLanguage() === 'en' ? 'zh-TW' : 'en';
    return (
        <Screen
            gutter="xxl"
            footer={
                <>
                    <Button
                        label={t('account.createAccount')}
                        onPress={() => navigation.navigate('SignUp')}
                    />
                    <Button
                        variant="outline"
                        label={t('account.haveAccount')}
                        onPress={() => navigation.navigate('SignIn')}
                    />
                </>
            }
        >
            <Inline style={styles.language}>
                <Button
                    compact
                    variant="plain"
                    icon="globe-outline"
                    label={t('account.otherLanguage')}
                    onPress={() =>
                        usePreferences.setState({ language: otherLanguage })
                    }
                />
            </Inline>
            <SignInAgainNotice />
            <InviteWaiting />
            <Stack style={styles.middle}>
                <Brand
                    orbit
                    lead={t('account.welcome.lead')}
                    accent={t('account.welcome.accent')}
                />
                <RowGroup>
                    {FEATURES.map(({ name, icon, tone }) => (
                        <Row
                            key={name}
                            icon={icon}
                            tone={tone}
                            title={t(`account.welcome.${name}`)}
                            detail={t(`account.welcome.${name}Help`)}
                        />
                    ))}
                </RowGroup>
            </Stack>
        </Screen>
    );
}

const styles = StyleSheet.create({
    language: { justifyContent: 'flex-end' },
    middle: { flexGrow: 1, justifyContent: 'center' },
});

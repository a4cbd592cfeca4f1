import { CodeField } from '@/components/form';
import {
    Button,
    Headline,
    HeroCard,
    IconTile,
    Row,
    Screen,
    Text,
} from '@/components/ui';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { scopeName, scopeTile } from '@/features/sharedByMe/scopes';
import { useJoin, type Joining } from '@/features/sharedWithMe/useJoin';
import {
    INVITE_CODE_LENGTH,
    type ReceivedGrant,
} from '@medication-reminder/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { OpenInApp } from './InviteWaiting';

/** Keeps a Zhuyin keyboard from composing the letters. */
const LATIN_KEYBOARD = Platform.select({
    ios: 'ascii-capable',
    android: 'visible-password',
} as const);

export function JoinScreen(): ReactNode {
    const joining = useJoin();
    return joining.grant ? (
        <Joined grant={joining.grant} />
    ) : (
        <CodeEntry {...joining} />
    );
}

function CodeEntry({ code, error, busy, enter, submit }: Joining): ReactNode {
    const { t } = useTranslation();
    return (
        <Screen
            opensKeyboard
            title={t('family.join.title')}
            footer={
                <Button
                    label={t('family.join.action')}
                    busy={busy}
                    onPress={submit}
                />
            }
        >
            <Headline
                level={2}
                lead={t('family.join.lead')}
                accent={t('family.join.accent')}
                message={t('family.join.help')}
            >
                <IconTile large icon="key" />
            </Headline>
            <CodeField
                label={t('family.join.code')}
                hint={t('family.join.whatTheySee')}
                error={error}
                length={INVITE_CODE_LENGTH}
                value={code}
                autoFocus={!code}
                autoCapitalize="characters"
                autoComplete="off"
                keyboardType={LATIN_KEYBOARD}
                returnKeyType="go"
                onChangeText={enter}
                onSubmitEditing={submit}
            />
            <OpenInApp code={code} />
        </Screen>
    );
}

function Joined({ grant }: { grant: ReceivedGrant }): ReactNode {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { name } = grant.patient;
    const news = t('family.joined.title', { name });
    useAnnouncement(news);
    const openFamily = (): void =>
        navigation.navigate('Tabs', { screen: 'Family' }, { pop: true });
    return (
        <Screen
            title={t('family.join.title')}
            footer={
                <Button label={t('family.joined.open')} onPress={openFamily} />
            }
        >
            <HeroCard
                head={
                    <>
                        <Text role="alert" variant="headline" color="onBrand">
                            {news}
                        </Text>
                        <Text color="onBrand">
                            {t('family.joined.message', { name })}
                        </Text>
                    </>
                }
            >
                {grant.scopes.map((scope) => (
                    <Row
                        key={scope}
                        {...scopeTile(scope)}
                        title={scopeName(scope)}
                        detail={t(`sharing.scopeHelp.${scope}`)}
                    />
                ))}
            </HeroCard>
        </Screen>
    );
}

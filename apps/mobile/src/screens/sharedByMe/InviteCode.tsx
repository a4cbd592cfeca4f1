import { Button, Card, Hero, Inline, Screen, Text } from '@/components/ui';
import {
    copyText,
    linkFor,
    sendInvite,
} from '@/features/sharedByMe/passInvite';
import { scopeList } from '@/features/sharedByMe/scopes';
import { space } from '@/styles/tokens';
import { formatInviteCode, type NewInvite } from '@medication-reminder/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QrCode } from './QrCode';

export function InviteCode({ invite }: { invite: NewInvite }): ReactNode {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const code = formatInviteCode(invite.code);
    const link = linkFor(invite.code);
    const copied = t('sharing.code.copied');
    return (
        <Screen
            title={t('sharing.code.title')}
            footer={
                <Button
                    variant="outline"
                    label={t('common.done')}
                    onPress={navigation.goBack}
                />
            }
        >
            <Hero>
                <Text variant="label" color="brandAccent" center>
                    {t('sharing.code.validity')}
                </Text>
                <Text
                    selectable
                    variant="number"
                    color="onBrand"
                    center
                    style={{ letterSpacing: space.xs }}
                >
                    {code}
                </Text>
                <Text color="onBrand" center>
                    {scopeList(invite.scopes)}
                </Text>
            </Hero>
            <Button
                icon="share-social"
                label={t('sharing.code.send')}
                onPress={() => sendInvite(invite.code)}
            />
            <Inline wrap gap="sm">
                <Button
                    grow
                    variant="outline"
                    label={t('sharing.code.copyCode')}
                    onPress={() => copyText(code, copied)}
                />
                <Button
                    grow
                    variant="outline"
                    label={t('sharing.code.copyLink')}
                    onPress={() => copyText(link, copied)}
                />
            </Inline>
            <Card>
                <QrCode value={link} label={t('sharing.code.qr')} />
                <Text variant="detail" center>
                    {t('sharing.code.scan')}
                </Text>
            </Card>
            <Text variant="detail">{t('sharing.code.shownOnce')}</Text>
        </Screen>
    );
}

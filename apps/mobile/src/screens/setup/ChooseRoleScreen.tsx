import { Button, Card, Row, Screen, Text } from '@/components/ui';
import { forgetAccount } from '@/features/account/session';
import { usePendingInvite } from '@/features/family/pendingInvite';
import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

const ROLES = [
    { role: 'patient', route: 'PatientSetup', icon: 'medkit', tone: 'primary' },
    { role: 'viewer', route: 'ViewerSetup', icon: 'people', tone: 'secondary' },
] as const;

export function ChooseRoleScreen(): ReactNode {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const invited = usePendingInvite((invite) => !!invite.code);
    useEffect(() => {
        if (invited) navigation.navigate('ViewerSetup');
    }, [invited, navigation]);

    return (
        <Screen title="" gutter="xxl">
            <Text role="heading" variant="title">
                {t('account.role.title')}
            </Text>
            <Text color="textSecondary">{t('account.role.help')}</Text>
            {ROLES.map(({ role, route, icon, tone }) => (
                <Card key={role} onPress={() => navigation.navigate(route)}>
                    <Row
                        icon={icon}
                        tone={tone}
                        title={t(`account.role.${role}`)}
                        detail={t(`account.role.${role}Help`)}
                    />
                </Card>
            ))}
            <Button
                variant="plain"
                label={t('account.role.otherAccount')}
                onPress={forgetAccount}
            />
        </Screen>
    );
}

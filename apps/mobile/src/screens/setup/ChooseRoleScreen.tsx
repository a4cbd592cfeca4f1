import {
    Button,
    Card,
    Headline,
    IconTile,
    Screen,
    Text,
} from '@/components/ui';
import { forgetAccount } from '@/features/account/session';
import { usePendingInvite } from '@/features/sharedWithMe/pendingInvite';
import { radius, space } from '@/styles/tokens';
import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

const ROLES = [
    {
        role: 'patient',
        route: 'PatientSetup',
        icon: 'capsule',
        tone: 'primary',
    },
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
            <Headline
                lead={t('account.role.title')}
                message={t('account.role.help')}
            />
            {ROLES.map(({ role, route, icon, tone }) => (
                <Card
                    key={role}
                    style={styles.choice}
                    onPress={() => navigation.navigate(route)}
                >
                    <IconTile large icon={icon} tone={tone} />
                    <Text variant="headline" center>
                        {t(`account.role.${role}`)}
                    </Text>
                    <Text color="textSecondary" center>
                        {t(`account.role.${role}Help`)}
                    </Text>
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

const styles = StyleSheet.create({
    choice: {
        alignItems: 'center',
        gap: space.sm,
        paddingVertical: space.xl,
        borderRadius: radius.group,
    },
});

import { Avatar, HeroCard, Inline, Row, Stack, Text } from '@/components/ui';
import { conditionsQuery, medicinesQuery } from '@/features/catalog/queries';
import { useRetired } from '@/features/catalog/useRetired';
import { useLanguage } from '@/i18n';
import { listText } from '@/i18n/lists';
import { useSession } from '@/stores/session';
import { bagNameOf, nameIn, type Profile } from '@medication-reminder/core';
import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export function ProfileCard({ profile }: { profile: Profile }): ReactNode {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const language = useLanguage();
    const identifier = useSession((session) => session.account?.identifier);
    const medicines = useQuery(medicinesQuery).data;
    const conditions = useQuery(conditionsQuery).data;
    const chosen = [
        [...(medicines ?? []), ...useRetired('medicineIds', medicines)]
            .filter(({ id }) => profile.medicineIds.includes(id))
            .map((medicine) => bagNameOf(medicine, language)),
        [...(conditions ?? []), ...useRetired('conditionIds', conditions)]
            .filter(({ id }) => profile.conditionIds.includes(id))
            .map((condition) => nameIn(language, condition)),
    ].map((names) => listText(names));

    return (
        <HeroCard
            head={
                <Inline>
                    <Avatar onBrand name={profile.displayName} />
                    <Stack gap="xxs" fill>
                        <Text variant="headline" color="onBrand">
                            {profile.displayName}
                        </Text>
                        <Text variant="detail" color="onBrand">
                            {identifier}
                        </Text>
                    </Stack>
                </Inline>
            }
        >
            <Row
                icon="person"
                title={t(`settings.profile.${profile.role}`)}
                detail={chosen.filter(Boolean).join('\n')}
                onPress={() => navigation.navigate('EditProfile', {})}
            />
        </HeroCard>
    );
}

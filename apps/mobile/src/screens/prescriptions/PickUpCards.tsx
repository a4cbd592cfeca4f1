import { Button, Card, Row, Text } from '@/components/ui';
import { useToday } from '@/features/clock/ownerClock';
import { useMedicineName } from '@/features/medications';
import { useCollect } from '@/features/prescriptions/useCollect';
import { pickUpText, usePickUps } from '@/features/prescriptions/usePickUps';
import { listText } from '@/i18n/lists';
import type { PickUp } from '@medication-reminder/core';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

/** Her own pick-ups: those that can be collected, or with `all` the coming ones too. */
export function PickUpCards({ all }: { all?: boolean }): ReactNode {
    return usePickUps()
        .filter(({ state }) => all || state !== 'ahead')
        .map((pickUp) => (
            <PickUpCard key={pickUp.prescription.id} pickUp={pickUp} />
        ));
}

function PickUpCard({ pickUp }: { pickUp: PickUp }): ReactNode {
    const { t } = useTranslation();
    const today = useToday();
    const navigation = useNavigation();
    const { prescription, state } = pickUp;
    const tone = state === 'overdue' ? 'warning' : 'info';
    return (
        <Card
            aria-label={t('pickUps.title')}
            stripe={state === 'ahead' ? undefined : tone}
        >
            <Row
                flush
                icon="bag-add"
                tone={tone}
                title={t(`pickUps.states.${state}`)}
                detail={pickUpText(pickUp, today)}
                onPress={() =>
                    navigation.navigate('Refillable', { id: prescription.id })
                }
            />
            {state !== 'ahead' && <Collect pickUp={pickUp} />}
        </Card>
    );
}

function Collect({ pickUp }: { pickUp: PickUp }): ReactNode {
    const { t } = useTranslation();
    const nameOf = useMedicineName();
    const collect = useCollect();
    const [busy, setBusy] = useState(false);

    async function press(): Promise<void> {
        setBusy(true);
        await collect(pickUp);
        setBusy(false);
    }

    return (
        <>
            <Text variant="detail">
                {listText(pickUp.items.map(({ plan }) => nameOf(plan)))}
            </Text>
            {pickUp.number === pickUp.of && <Text>{t('pickUps.last')}</Text>}
            <Button
                compact
                variant="tinted"
                icon="checkmark"
                label={t('pickUps.collected')}
                busy={busy}
                onPress={press}
            />
        </>
    );
}

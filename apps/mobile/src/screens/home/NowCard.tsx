import { WhenLoaded } from '@/components/state';
import { Button, Card, Stack, Text } from '@/components/ui';
import { groupNamed } from '@/components/ui/groupNamed';
import { useStays } from '@/features/medications';
import {
    useChecklist,
    type Checklist,
} from '@/features/medications/useChecklist';
import { radius, space } from '@/styles/tokens';
import { isOpen } from '@medication-reminder/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { DoseGroups, FEW_DOSES } from '../medications/doses/DoseGroups';
import { StayRow } from '../medications/stays/StayRow';
import { UpdateNotice } from '../sync/UpdateNotice';
import { DangerNote } from './DangerNote';
import { NowGroup } from './NowGroup';
import { NowHead } from './NowHead';
import { VisitSoon } from './VisitSoon';

/** As many rows as a phone's first screen holds: with Skip, and without. */
const ROOMY_ROWS = 3;
const MOST_ROWS = 7;

/** Home's hero: the next thing to do, and everything that is due or overdue. */
export function NowCard(): ReactNode {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const list = useChecklist();
    const { current: stay } = useStays();
    return (
        <Stack {...groupNamed(t('medications.today.title'))}>
            <Card style={styles.card}>
                <NowHead list={list} inHospital={!!stay} />
                <VisitSoon />
                {stay ? (
                    <Stack style={styles.inset}>
                        <StayRow stay={stay} />
                        <Text>{t('stays.medical.held')}</Text>
                        <Button
                            label={t('stays.home.open')}
                            onPress={() => navigation.navigate('ComingHome')}
                        />
                    </Stack>
                ) : (
                    <NowDoses list={list} />
                )}
            </Card>
            <WhenLoaded {...list} advice={t('medications.today.notLoaded')}>
                <UpdateNotice plans={list.plans} />
            </WhenLoaded>
        </Stack>
    );
}

function NowDoses({
    list: { due, late, next, today },
}: {
    list: Checklist;
}): ReactNode {
    const { t } = useTranslation();
    const dosesOf = (groups: Checklist['due']): Checklist['today'] =>
        groups.flatMap(({ doses }) => doses);
    const coming = next ? [next] : [];
    const isOver = !dosesOf([...due, ...late]).some(isOpen);
    const lateFits = dosesOf([...due, ...late, ...coming]).length <= MOST_ROWS;
    // An open list in the place of one that was just marked would look like it.
    const nextWaits =
        due.length + late.length > 0 &&
        isOver &&
        today.length > FEW_DOSES &&
        !dosesOf(coming).some(({ lastTakenAt }) => lastTakenAt);
    const dueIsOpen = dosesOf(due).some(isOpen) || (!isOver && lateFits);
    const open = [
        ...(dueIsOpen ? due : []),
        ...(!isOver && lateFits ? late : []),
        ...(nextWaits ? [] : coming),
    ];
    const rows = dosesOf(open).length;
    const isOnlyDue = dosesOf(due).length === 1;
    const groups = [...due, ...late, ...coming];
    if (groups.length === 0) return null;
    return (
        <Stack gap="xs" style={styles.list}>
            {dosesOf(groups).some(isOpen) && <DangerNote />}
            {groups.map((group) =>
                open.includes(group) ? (
                    <NowGroup
                        key={group.at}
                        time={group.time}
                        doses={group.doses}
                        roomy={rows <= ROOMY_ROWS}
                        large={rows === 1}
                        main={isOnlyDue && due.includes(group)}
                    />
                ) : (
                    <Stack key={group.at} style={styles.folded}>
                        <DoseGroups
                            groups={[group]}
                            dosesOfDay={today.length}
                            unfold="none"
                        />
                    </Stack>
                ),
            )}
            {dosesOf(late).some(isOpen) && (
                <Text variant="detail" style={styles.folded}>
                    {t('medications.today.noCatchingUp')}
                </Text>
            )}
        </Stack>
    );
}

const styles = StyleSheet.create({
    card: { padding: 0, gap: 0, borderRadius: radius.group },
    inset: { padding: space.lg },
    list: { paddingVertical: space.sm },
    folded: { paddingHorizontal: space.md },
});

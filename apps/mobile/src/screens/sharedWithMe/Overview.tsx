import { WhenLoaded } from '@/components/state';
import { Button, Stack, Text } from '@/components/ui';
import { useRecordOwner } from '@/features/records';
import {
    knownText,
    useConcernWords,
} from '@/features/sharedWithMe/concernWords';
import type { SharedPage } from '@/features/sharedWithMe/pages';
import { useSituation } from '@/features/sharedWithMe/useSituation';
import { concernsOf, type Concern } from '@medication-reminder/core';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { UpdateNotice } from '../sync/UpdateNotice';
import { ConcernRow } from './ConcernRow';

export interface OverviewProps {
    /** How many rows show at first. Nothing dangerous is ever folded away, nor a stay or a pause. */
    rows?: number;
    /** Told the level of the most pressing concern, once all has loaded. */
    onLevel?: (level: Concern['level'] | undefined) => void;
    onOpen: (page: SharedPage, concern: Concern) => void;
}

const alwaysShows = ({ level, kind }: Concern): boolean =>
    level === 'danger' || kind === 'stay' || kind === 'paused';

/** The record owner's exceptions, and then what else is known. */
export function Overview({
    rows = Infinity,
    onLevel,
    onOpen,
}: OverviewProps): ReactNode {
    const { t } = useTranslation();
    const { timeZone } = useRecordOwner();
    const { situation, ...load } = useSituation();
    const wordsOf = useConcernWords(situation.plans);
    const [unfolded, setUnfolded] = useState(false);
    const concerns = concernsOf(situation);
    const fits = unfolded || concerns.length <= rows + 1;
    const shown = concerns.filter(
        (concern, index) => fits || index < rows || alwaysShows(concern),
    );
    const known = knownText(situation, concerns, timeZone);

    const isReady = load.status === 'ready';
    const level = concerns[0]?.level;
    useEffect(() => {
        if (isReady) onLevel?.(level);
    }, [isReady, level, onLevel]);

    return (
        <Stack gap="xs">
            {shown.map((concern) => {
                const { page, ...words } = wordsOf(concern);
                return (
                    <ConcernRow
                        key={words.title + words.detail}
                        {...words}
                        level={concern.level}
                        onPress={page && (() => onOpen(page, concern))}
                    />
                );
            })}
            {shown.length < concerns.length && (
                <Button
                    compact
                    variant="plain"
                    label={t('family.concerns.more', {
                        count: concerns.length - shown.length,
                    })}
                    onPress={() => setUnfolded(true)}
                />
            )}
            <UpdateNotice plans={situation.plans} />
            <WhenLoaded brief {...load}>
                {!!known && (
                    <Text variant={concerns.length > 0 ? 'detail' : 'body'}>
                        {known}
                    </Text>
                )}
            </WhenLoaded>
        </Stack>
    );
}

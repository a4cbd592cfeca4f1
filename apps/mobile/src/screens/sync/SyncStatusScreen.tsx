import {
    Button,
    Card,
    Row,
    RowGroup,
    Screen,
    Section,
    Text,
} from '@/components/ui';
import { useMomentText } from '@/features/clock/ownerClock';
import { syncNow, useSyncStatus, type QueuedChange } from '@/features/records';
import { useNow } from '@/lib/useNow';
import { useHasSignInEnded } from '@/stores/session';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SignInAgainNotice } from '../account/SignInAgainNotice';
import { ClockNotice } from './ClockNotice';
import { describeChange } from './describeChange';
import { RefusedCard } from './RefusedCard';

const MOST_SHOWN = 30;

function keyOf({ table, row }: QueuedChange): string {
    return table + row.id;
}

function StatusCard(): ReactNode {
    const { t } = useTranslation();
    const waiting = useSyncStatus('waiting');
    const refused = useSyncStatus('refused');
    const failing = useSyncStatus('failing');
    const lastSyncAt = useSyncStatus('lastSyncAt');
    const hasEnded = useHasSignInEnded();
    const momentText = useMomentText();
    const { mutate, isPending } = useMutation({ mutationFn: syncNow });
    const problem =
        (waiting.length > 0 && t('sync.waiting', { count: waiting.length })) ||
        (refused.length > 0 && t('sync.refused', { count: refused.length })) ||
        (failing && t('sync.unreachable'));
    const when = lastSyncAt && momentText(lastSyncAt);
    return (
        <Card>
            <Row
                flush
                icon={problem ? 'cloud-upload' : 'cloud-done'}
                tone={problem ? 'warning' : 'success'}
                title={problem || t('sync.upToDate')}
                detail={
                    when ? t('sync.lastSync', { when }) : t('sync.neverSynced')
                }
            />
            {failing && !hasEnded && (
                <Text>
                    {t(
                        when
                            ? 'sync.unreachableHelp'
                            : 'reminders.check.waitingHelp',
                    )}
                </Text>
            )}
            {!hasEnded && (
                <Button
                    icon="sync"
                    label={t('sync.syncNow')}
                    busy={isPending}
                    onPress={() => mutate()}
                />
            )}
        </Card>
    );
}

function WaitingList({ changes }: { changes: QueuedChange[] }): ReactNode {
    const { t } = useTranslation();
    const now = useNow();
    const hidden = changes.length - MOST_SHOWN;
    return (
        <Section title={t('sync.waitingList')}>
            <RowGroup>
                {changes
                    .slice(-MOST_SHOWN)
                    .reverse()
                    .map((change) => (
                        <Row
                            key={keyOf(change)}
                            tone="info"
                            {...describeChange(change, now)}
                        />
                    ))}
            </RowGroup>
            {hidden > 0 && (
                <Text variant="detail">
                    {t('sync.more', { count: hidden })}
                </Text>
            )}
        </Section>
    );
}

export function SyncStatusScreen(): ReactNode {
    const { t } = useTranslation();
    const waiting = useSyncStatus('waiting');
    const refused = useSyncStatus('refused');
    return (
        <Screen title={t('sync.title')}>
            <SignInAgainNotice />
            <ClockNotice />
            <StatusCard />
            {refused.length > 0 && (
                <Section title={t('sync.refusedList')}>
                    {refused.slice(0, MOST_SHOWN).map((change) => (
                        <RefusedCard key={keyOf(change)} change={change} />
                    ))}
                </Section>
            )}
            {waiting.length > 0 && <WaitingList changes={waiting} />}
        </Screen>
    );
}

import {
    Button,
    Card,
    confirm,
    Inline,
    Row,
    showError,
    Text,
} from '@/components/ui';
import { resolveRefusal, type QueuedChange } from '@/features/records';
import { useNow } from '@/lib/useNow';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { describeChange } from './describeChange';

const AT_LIMIT = /^too_many_(rows|plans|revisions):/;

function wordsFor(
    refusal = '',
): 'refusedInFuture' | 'refusedAtLimit' | 'refusedOther' {
    if (refusal === 'in_future') return 'refusedInFuture';
    return AT_LIMIT.test(refusal) ? 'refusedAtLimit' : 'refusedOther';
}

export function RefusedCard({ change }: { change: QueuedChange }): ReactNode {
    const { t } = useTranslation();
    const description = describeChange(change, useNow());
    const { mutate, isPending } = useMutation({
        mutationFn: (choice: 'retry' | 'discard') =>
            resolveRefusal(change, choice),
        onError: (error) => showError(error),
    });

    async function discard(): Promise<void> {
        const record = `${description.title} · ${description.detail}`;
        const agreed = await confirm({
            title: t('sync.discardTitle'),
            message: t('sync.discardMessage', { record }),
            confirmLabel: t('sync.discard'),
            destructive: true,
        });
        if (agreed) mutate('discard');
    }

    return (
        <Card>
            <Row flush tone="warning" {...description} />
            <Text>{t(`sync.${wordsFor(change.refusal)}`)}</Text>
            <Inline wrap>
                <Button
                    grow
                    compact
                    variant="outline"
                    label={t('sync.discard')}
                    onPress={discard}
                />
                <Button
                    grow
                    compact
                    label={t('common.retry')}
                    busy={isPending}
                    onPress={() => mutate('retry')}
                />
            </Inline>
        </Card>
    );
}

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
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { describeChange } from './describeChange';
import { RedateSheet } from './RedateSheet';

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
    const [isRedating, setRedating] = useState(false);
    const isAhead = change.refusal === 'in_future';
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
            {isAhead && (
                <Button
                    compact
                    label={t('sync.redate')}
                    onPress={() => setRedating(true)}
                />
            )}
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
                    variant={isAhead ? 'outline' : 'primary'}
                    label={t('common.retry')}
                    busy={isPending}
                    onPress={() => mutate('retry')}
                />
            </Inline>
            {isRedating && (
                <RedateSheet
                    change={change}
                    name={description.title}
                    onClose={() => setRedating(false)}
                />
            )}
        </Card>
    );
}

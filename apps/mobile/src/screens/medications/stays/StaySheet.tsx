import { MomentField } from '@/components/form';
import { Button, Sheet, Text } from '@/components/ui';
import { deleteStay, saveStay } from '@/features/medications/stayActions';
import { usePastMoment } from '@/features/medications/usePastMoment';
import { reasonText } from '@/i18n/reasons';
import type { Stay } from '@medication-reminder/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

interface Props {
    /** Left out, it begins one. */
    stay?: Stay;
    onClose: () => void;
}

export function StaySheet({ stay, onClose }: Props): ReactNode {
    const { t } = useTranslation();
    const from = usePastMoment(stay && new Date(stay.from));
    const to = usePastMoment(stay?.to ? new Date(stay.to) : undefined);
    const save = (): void => {
        const start = from.read();
        if (!start) return;
        const end = stay?.to
            ? to.read((at) => (at > start ? null : 'end_before_start'))
            : null;
        if (stay?.to && !end) return;
        onClose();
        void saveStay(start, end, stay);
    };
    return (
        <Sheet title={t('stays.title')} onClose={onClose}>
            <Text>{t('stays.medical.held')}</Text>
            <Text variant="rowTitle">{t('stays.from')}</Text>
            <MomentField
                {...from.field}
                error={from.problem && reasonText(from.problem, 'stays')}
            />
            {!!stay?.to && (
                <>
                    <Text variant="rowTitle">{t('stays.to')}</Text>
                    <MomentField
                        {...to.field}
                        error={to.problem && reasonText(to.problem, 'stays')}
                    />
                </>
            )}
            <Button
                label={t(stay ? 'common.save' : 'stays.hold')}
                onPress={save}
            />
            {stay && (
                <Button
                    variant="outline"
                    label={t('stays.delete')}
                    onPress={() => {
                        onClose();
                        void deleteStay(stay);
                    }}
                />
            )}
        </Sheet>
    );
}
